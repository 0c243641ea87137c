import { useController, type Control } from 'react-hook-form';
import type { PrintFormValues } from '@contracts/printForm';
import { StarRatingInput } from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { FieldRow } from './FieldRow';

export function QualityField({
  control,
}: {
  control: Control<PrintFormValues>;
}) {
  const { haptics } = useServices();
  const { field, fieldState } = useController({ control, name: 'quality' });

  function setQuality(quality: number) {
    haptics.triggerFeedback('selection');
    field.onChange(quality);
  }

  return (
    <FieldRow label="Quality" error={fieldState.error?.message}>
      <StarRatingInput
        label="Quality"
        rating={field.value}
        onChange={setQuality}
      />
    </FieldRow>
  );
}
