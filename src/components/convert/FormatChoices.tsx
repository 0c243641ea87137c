import Box from 'lucide-react-native/icons/box';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ConversionFormat } from '@contracts/analysis';
import type { CatalogItem } from '@/catalog/types';
import { ListRow, RadioMark, RowGroup } from '@/components/common';
import { isFormatAvailable } from '@/conversion/conversionRules';

const CHOICES = [
  {
    format: 'stl',
    icon: Box,
    purpose: 'For slicing and printing. Shape only.',
  },
  {
    format: 'usdz',
    icon: Rotate3d,
    purpose: 'For viewing in AR. Keeps colors.',
  },
] as const;

interface FormatChoicesProps {
  item: CatalogItem;
  selectedFormat: ConversionFormat;
  onSelect(format: ConversionFormat): void;
}

export function FormatChoices({
  item,
  selectedFormat,
  onSelect,
}: FormatChoicesProps) {
  return (
    <RowGroup footnote="This makes a new file at the same size and full detail. The original stays as it is.">
      {CHOICES.map(({ format, icon, purpose }) => {
        const isAvailable = isFormatAvailable(item, format);
        const isSelected = format === selectedFormat;
        return (
          <ListRow
            key={format}
            role="radio"
            aria-checked={isSelected}
            icon={icon}
            title={format.toUpperCase()}
            isTitleStrong
            subtitle={
              isAvailable
                ? purpose
                : 'This model is too detailed for this format.'
            }
            isDisabled={!isAvailable}
            trailing={<RadioMark isChecked={isSelected} />}
            onPress={() => onSelect(format)}
          />
        );
      })}
    </RowGroup>
  );
}
