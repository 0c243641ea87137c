import type { Tag } from '@contracts/records';
import type { ComponentProps } from 'react';
import { ChoiceChip } from '@/components/common';
import { TAG_SWATCHES } from '@/theme';

interface TagChipProps extends Omit<
  ComponentProps<typeof ChoiceChip>,
  'label' | 'dotColor'
> {
  tag: Tag;
}

export function TagChip({ tag, ...chipProps }: TagChipProps) {
  return (
    <ChoiceChip
      {...chipProps}
      label={tag.name}
      dotColor={TAG_SWATCHES[tag.color]}
    />
  );
}
