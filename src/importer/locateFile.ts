import { loadItems } from '@/catalog/catalogItems';
import { findFilesByLocation, linkFiles } from '@/catalog/itemFiles';
import { getModelFormat } from '@/catalog/paths';
import { getLiveRecord } from '@/catalog/records';
import type { PickedDocument } from '@/platform/documentPicker';
import { FileAccessError } from '@/platform/fileAccess';
import type { ImporterContext } from './context';
import { ensureGrantCapacity, releaseUnusedGrants } from './fileGrants';
import { getDownloadedInfo, toFileReference } from './foundFiles';

export interface LocateRequest {
  itemId: string;
  document: PickedDocument;
  /** Links the file although its content differs; the item is then analyzed again. */
  acceptDifferentContent?: boolean;
}

export interface LocateResult {
  outcome: 'linked' | 'differentContent' | 'wrongFormat' | 'alreadyCataloged';
}

async function linkDocument(
  context: ImporterContext,
  { itemId, document, acceptDifferentContent }: LocateRequest,
): Promise<LocateResult['outcome']> {
  const { catalog, fileAccess, geometryAnalyzer } = context;
  const { format, contentHash } = await catalog.read(db =>
    getLiveRecord(db, 'item', itemId),
  );
  if (getModelFormat(document.name) !== format) {
    return 'wrongFormat';
  }
  const reference = toFileReference(document);
  const info = await getDownloadedInfo(fileAccess, reference);
  if (!info) {
    throw new FileAccessError('notFound', `${document.name} does not exist`);
  }
  const owners = await catalog.read(async db => {
    const files = await findFilesByLocation(db, [info.locationKey]);
    return loadItems(
      db,
      files.map(file => file.itemId),
    );
  });
  if (owners.some(owner => owner.id !== itemId && owner.status !== 'missing')) {
    return 'alreadyCataloged';
  }
  if (contentHash !== null && !acceptDifferentContent) {
    const source = { reference, format, fileSize: info.fileSize };
    if ((await geometryAnalyzer.hashFile(source)) !== contentHash) {
      return 'differentContent';
    }
  }
  await ensureGrantCapacity(context, [document]);
  await catalog.write(tx => linkFiles(tx, [{ itemId, reference, info }]));
  return 'linked';
}

/** Links an item to a picked file. Only device-local state changes. */
export async function locateFile(
  context: ImporterContext,
  request: LocateRequest,
): Promise<LocateResult> {
  let outcome: LocateResult['outcome'] | undefined;
  try {
    outcome = await linkDocument(context, request);
    return { outcome };
  } finally {
    // The user may still accept different content, which needs the grant.
    if (outcome !== 'differentContent') {
      await releaseUnusedGrants(context, [request.document]);
    }
  }
}
