import { v4 as createUuid } from 'uuid';
import { BATCH_SIZE } from '@/catalog/bulkSql';
import type { Catalog } from '@/catalog/catalog';
import type { PrivateStorage } from '@/platform/privateStorage';
import { toCalendarDate } from '@/utils/calendarDate';
import { serializeCsv } from './csvExport';
import { BackupError } from './errors';
import { serializeJson } from './jsonExport';
import { scaleProgress, type ProgressListener } from './progress';
import { takeSnapshot } from './snapshot';

const SERIALIZERS = { json: serializeJson, csv: serializeCsv };
export type ExportFormat = keyof typeof SERIALIZERS;

export interface ExportFile {
  privatePath: string;
  fileName: string;
  itemCount: number;
}

/** Writes the catalog into the app's cache. Rejects with `emptyCatalog` when it has no record. */
export async function writeExportFile(
  {
    catalog,
    privateStorage,
  }: { catalog: Catalog; privateStorage: PrivateStorage },
  format: ExportFormat,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const snapshot = await takeSnapshot(
    catalog,
    scaleProgress(onProgress, 0, 0.5),
  );
  const itemCount = snapshot.items.length;
  if (itemCount + snapshot.libraries.length + snapshot.tags.length === 0) {
    throw new BackupError('emptyCatalog', 'the snapshot has no records');
  }

  const fileName = `Meshfolio catalog ${toCalendarDate(snapshot.takenAtMs)}.${format}`;
  const privatePath = `cache/${createUuid()}/${fileName}`;
  const reportWriting = scaleProgress(onProgress, 0.5, 1);
  let chunkCount = 0;
  try {
    for (const chunk of SERIALIZERS[format](snapshot)) {
      await privateStorage.appendFile(privatePath, chunk, 'utf8');
      reportWriting(Math.min(1, (++chunkCount * BATCH_SIZE) / itemCount));
    }
  } catch (error) {
    // The partial file would hold the last free space until the next launch.
    await privateStorage.deletePath(privatePath);
    throw error;
  }
  return { privatePath, fileName, itemCount };
}
