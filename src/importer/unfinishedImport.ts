import type { Catalog, Transaction } from '@/catalog/catalog';
import { getStateValue, setStateValue } from '@/catalog/stateValues';
import type { FoundFile } from './foundFiles';

const STATE_KEY = 'hasUnfinishedImport';

/** Records whether nextFile, the first file still to add, is one that a rescan would find. */
export function saveUnfinishedImport(
  tx: Transaction,
  nextFile: FoundFile | undefined,
): Promise<void> {
  const isInDirectory = Boolean(nextFile?.reference.relativePath);
  return setStateValue(tx, STATE_KEY, isInDirectory ? 'true' : null);
}

/** True when the last import left files of a directory unadded, e.g. because the app was closed. */
export async function hasUnfinishedImport(catalog: Catalog): Promise<boolean> {
  return (await catalog.read(db => getStateValue(db, STATE_KEY))) !== null;
}

export function clearUnfinishedImport(catalog: Catalog): Promise<void> {
  return catalog.write(tx => setStateValue(tx, STATE_KEY, null));
}
