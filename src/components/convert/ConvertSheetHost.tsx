import { Sheet } from '@/components/common';
import { closeConvertSheet, useConvertSheetStore } from '@/store/convertSheet';
import { ConvertContent } from './ConvertContent';

/** Shows the sheet that openConvertSheet requests. */
export function ConvertSheetHost() {
  const request = useConvertSheetStore(state => state.request);
  return (
    request && (
      <Sheet key={request.itemId} title="Convert" onClose={closeConvertSheet}>
        <ConvertContent {...request} />
      </Sheet>
    )
  );
}
