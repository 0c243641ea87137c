import { splitIntoBatches } from '@/catalog/bulkSql';
import { waitForNextTask } from '@/utils/tasks';
import { BackupError } from './errors';

// How serializeJson delimits the items. A line break cannot occur inside a JSON string.
const ITEMS_KEY = '\n"items":';
const LIST_START = '[\n';
const LIST_END = '\n]';
const SEPARATOR = ',\n';

/** Returns null unless json has the layout of serializeJson, with one item a line. */
async function parseInBatches(json: string): Promise<object | null> {
  const keyIndex = json.indexOf(ITEMS_KEY + LIST_START);
  const listIndex = keyIndex + ITEMS_KEY.length;
  const endIndex = json.indexOf(LIST_END, listIndex + LIST_START.length);
  if (keyIndex < 0 || endIndex < 0) {
    return null;
  }
  const lines = json
    .slice(listIndex + LIST_START.length, endIndex)
    .split(SEPARATOR);
  const items: unknown[] = [];
  try {
    const root = JSON.parse(
      `${json.slice(0, listIndex)}null${json.slice(endIndex + LIST_END.length)}`,
    );
    for (const batch of splitIntoBatches(lines)) {
      await waitForNextTask();
      items.push(...batch.map(line => JSON.parse(line)));
    }
    return root.items === null ? { ...root, items } : null;
  } catch {
    return null;
  }
}

/** Equals JSON.parse(text). A file as the app wrote it is parsed in short tasks, any other in one. */
export async function parseBackupJson(text: string): Promise<unknown> {
  // trim() also removes a byte order mark.
  const json = text.trim();
  try {
    return (await parseInBatches(json)) ?? JSON.parse(json);
  } catch (error) {
    const isCutOff = json === '' || json.startsWith('{');
    throw new BackupError(
      isCutOff ? 'truncatedFile' : 'notJson',
      String(error),
    );
  }
}
