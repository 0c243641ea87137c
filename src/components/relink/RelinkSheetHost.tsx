import { useRelinkSheetStore } from '@/store/relinkSheet';
import { RelinkSheet } from './RelinkSheet';

export function RelinkSheetHost() {
  const directory = useRelinkSheetStore(state => state.directory);
  return directory && <RelinkSheet directory={directory} />;
}
