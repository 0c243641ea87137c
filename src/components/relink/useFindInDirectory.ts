import { readPickResult } from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { openRelinkSheet } from '@/store/relinkSheet';

/** Returns a function that asks for a directory and relinks every missing item found in it. */
export function useFindInDirectory(): () => Promise<void> {
  const { documentPicker } = useServices();
  return async () => {
    const directory = await readPickResult(documentPicker.pickDirectory());
    if (directory) {
      openRelinkSheet(directory);
    }
  };
}
