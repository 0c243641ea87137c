import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { ConversionFormat } from '@contracts/analysis';
import type { CatalogItem } from '@/catalog/types';
import { ActionButton, NoticeBanner, RowGroup } from '@/components/common';
import { ItemSummaryRow } from '@/components/detail/ItemSummaryRow';
import {
  findConversionObstacle,
  getInitialFormat,
} from '@/conversion/conversionRules';
import { useConversion } from '@/hooks/useConversion';
import { ConversionProgress } from './ConversionProgress';
import { ConvertedFileActions } from './ConvertedFileActions';
import { FormatChoices } from './FormatChoices';
import { ObstacleNotice } from './ObstacleNotice';

interface ConvertStepsProps {
  item: CatalogItem;
  requestedFormat?: ConversionFormat;
}

export function ConvertSteps({ item, requestedFormat }: ConvertStepsProps) {
  const [format, setFormat] = useState(() =>
    getInitialFormat(item, requestedFormat),
  );
  const { state, startConversion, cancelConversion } = useConversion(item);
  const obstacle = findConversionObstacle(item);
  if (state.phase === 'done')
    return <ConvertedFileActions item={item} file={state.file} />;

  return (
    <>
      <RowGroup>
        <ItemSummaryRow item={item} />
      </RowGroup>
      {state.phase === 'converting' && (
        <ConversionProgress
          format={format}
          fraction={state.fraction}
          onCancel={cancelConversion}
        />
      )}
      {state.phase === 'idle' && obstacle && (
        <ObstacleNotice item={item} obstacle={obstacle} />
      )}
      {state.phase === 'idle' && !obstacle && (
        <>
          <FormatChoices
            item={item}
            selectedFormat={format}
            onSelect={setFormat}
          />
          {state.errorMessage !== undefined && (
            <NoticeBanner
              icon={TriangleAlert}
              color="danger"
              title="Couldn’t convert this model"
              message={state.errorMessage}
            />
          )}
          <ActionButton
            label={`Convert to ${format.toUpperCase()}`}
            onPress={() => startConversion(format)}
          />
        </>
      )}
    </>
  );
}
