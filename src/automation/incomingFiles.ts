import type { ModelFormat } from '@contracts/records';
import type { Catalog } from '@/catalog/catalog';
import { findFilesByLocation } from '@/catalog/itemFiles';
import { getItems } from '@/catalog/items';
import { getFileName, getModelFormat } from '@/catalog/paths';
import type { IncomingFile } from '@/platform/automation';
import type { PickedDocument } from '@/platform/documentPicker';
import type { FileAccess, FileReference } from '@/platform/fileAccess';
import type { ModelSource } from '@/platform/modelEngine';

export interface IncomingModel {
  /** Ends with the format's extension. */
  fileName: string;
  source: ModelSource;
  /** The item that already refers to this file, if any. */
  itemId: string | null;
}

export type IncomingFileState =
  | ({ status: 'model' } & IncomingModel)
  | { status: 'unavailable' | 'unsupported' };

const DEFAULT_NAME = 'Shared model';
/** "PK\x03", the first three bytes of a ZIP archive. */
const ZIP_SIGNATURE_BASE64 = 'UEsD';

/** A name without an extension leaves two candidates, since the system offers only STL and 3MF. */
async function detectFormat(
  fileAccess: FileAccess,
  reference: FileReference,
  name: string,
  mimeType: string | null,
): Promise<ModelFormat | null> {
  const namedFormat = getModelFormat(name);
  const hasModelMimeType = /stl|sla|3mf|3dmodel/.test(mimeType ?? '');
  const hasExtension = /\.[a-z]\w{0,7}$/i.test(name);
  if (namedFormat || (hasExtension && !hasModelMimeType)) {
    return namedFormat;
  }
  const signature = await fileAccess.readChunk(reference, 0, 3);
  return signature === ZIP_SIGNATURE_BASE64 ? '3mf' : 'stl';
}

async function findCatalogedItemId(
  catalog: Catalog,
  locationKey: string,
): Promise<string | null> {
  const files = await catalog.read(db =>
    findFilesByLocation(db, [locationKey]),
  );
  const [liveItem] = await getItems(
    catalog,
    files.map(file => file.itemId),
  );
  return liveItem?.id ?? null;
}

/** Writes nothing, neither to the catalog nor to a file. */
export async function inspectIncomingFile(
  catalog: Catalog,
  fileAccess: FileAccess,
  { bookmark, name: sentName, mimeType }: IncomingFile,
): Promise<IncomingFileState> {
  const reference = { bookmark, relativePath: null };
  const [stat] = await fileAccess.statFiles([reference]);
  if (!stat.isPresent) {
    return { status: 'unavailable' };
  }
  // The sender chooses the name, which must not become a path in a saved copy.
  const name = getFileName(sentName ?? '') || DEFAULT_NAME;
  const format = await detectFormat(fileAccess, reference, name, mimeType);
  if (format === null) {
    return { status: 'unsupported' };
  }
  return {
    status: 'model',
    fileName: getModelFormat(name) ? name : `${name}.${format}`,
    source: { reference, format, fileSize: stat.fileSize },
    itemId: await findCatalogedItemId(catalog, stat.locationKey),
  };
}

/** Copies the model into a picked directory, and returns the copy for the importer. */
export async function saveIncomingCopy(
  fileAccess: FileAccess,
  { source, fileName }: IncomingModel,
  directoryBookmark: string,
): Promise<PickedDocument> {
  const privatePath = await fileAccess.copyToCache(source.reference, fileName);
  const { relativePath } = await fileAccess.copyIntoDirectory(
    privatePath,
    directoryBookmark,
    fileName,
  );
  return { bookmark: directoryBookmark, name: relativePath, relativePath };
}
