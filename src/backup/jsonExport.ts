import { splitIntoBatches } from '@/catalog/bulkSql';
import { BACKUP_VERSION, encodeFileBookmark } from './backupFormat';
import type { Snapshot } from './snapshot';

function* serializeList<Value>(
  key: string,
  values: Value[],
  toRecord: (value: Value) => unknown = value => value,
): Generator<string> {
  yield `,\n"${key}":[`;
  for (const [index, batch] of splitIntoBatches(values).entries()) {
    const lines = batch.map(value => `\n${JSON.stringify(toRecord(value))}`);
    yield (index > 0 ? ',' : '') + lines.join(',');
  }
  yield '\n]';
}

/** Yields the backup file in chunks, with one record a line, which parseBackupJson is fastest on. */
export function* serializeJson(snapshot: Snapshot): Generator<string> {
  const exportedAt = new Date(snapshot.takenAtMs).toISOString();
  yield `{"version":${BACKUP_VERSION},"exportedAt":"${exportedAt}"`;
  yield* serializeList('libraries', snapshot.libraries);
  yield* serializeList(
    'items',
    snapshot.items,
    ({ file, isPrinted, isAnalysisPending, ...item }) => ({
      ...item,
      fileBookmark: encodeFileBookmark(file),
      thumbnailPath: file.thumbnailPath,
    }),
  );
  yield* serializeList('tags', snapshot.tags);
  yield* serializeList('prints', snapshot.prints);
  yield '}\n';
}
