import { ModelFormatError } from '../../contracts/analysis';
import { readBytes, type ByteSource } from './byteSource';

// Offsets and signatures are those of PKWARE's APPNOTE.TXT, section 4.3.
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_ENTRY_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const LOCAL_HEADER_SIZE = 30;
const DIRECTORY_ENTRY_SIZE = 46;
const END_RECORD_SIZE = 22;
const ZIP64_LOCATOR_SIZE = 20;
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_SIZE = 0xffff;
const MAX_DIRECTORY_SIZE = 16 * 2 ** 20;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  checksum: number;
  inflatedSize: number;
  compressedSize: number;
  headerOffset: number;
}

async function readView(
  source: ByteSource,
  start: number,
  byteCount: number,
): Promise<DataView> {
  return new DataView(
    (await readBytes(source, start, start + byteCount)).buffer,
  );
}

function getUint64(view: DataView, offset: number): number {
  return Number(view.getBigUint64(offset, true));
}

async function readDirectoryBytes(source: ByteSource): Promise<DataView> {
  const tailSize = Math.min(
    source.fileSize,
    ZIP64_LOCATOR_SIZE + END_RECORD_SIZE + MAX_COMMENT_SIZE,
  );
  const tail = await readView(source, source.fileSize - tailSize, tailSize);
  let recordOffset = tailSize - END_RECORD_SIZE;
  while (
    recordOffset >= 0 &&
    tail.getUint32(recordOffset, true) !== END_RECORD_SIGNATURE
  )
    recordOffset--;
  if (recordOffset < 0) {
    throw new ModelFormatError(
      'truncatedFile',
      'The ZIP archive has no central directory',
    );
  }

  let size = tail.getUint32(recordOffset + 12, true);
  let start = tail.getUint32(recordOffset + 16, true);
  const locatorOffset = recordOffset - ZIP64_LOCATOR_SIZE;
  if (
    locatorOffset >= 0 &&
    tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE
  ) {
    const record = await readView(
      source,
      getUint64(tail, locatorOffset + 8),
      ZIP64_END_RECORD_SIZE,
    );
    size = getUint64(record, 40);
    start = getUint64(record, 48);
  }
  if (size > MAX_DIRECTORY_SIZE || start + size > source.fileSize) {
    throw new ModelFormatError(
      'damagedFile',
      `The ZIP central directory has the invalid range ${start} to ${start + size}`,
    );
  }
  return readView(source, start, size);
}

/** Replaces the fields that hold ZIP64_MARKER with their 64-bit values. */
function applyZip64Fields(
  entry: ZipEntry,
  directory: DataView,
  start: number,
  end: number,
): void {
  for (
    let offset = start;
    offset + 4 <= end;
    offset += 4 + directory.getUint16(offset + 2, true)
  ) {
    if (directory.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) continue;
    let valueOffset = offset + 4;
    for (const field of [
      'inflatedSize',
      'compressedSize',
      'headerOffset',
    ] as const) {
      if (entry[field] !== ZIP64_MARKER) continue;
      entry[field] = getUint64(directory, valueOffset);
      valueOffset += 8;
    }
  }
}

/** Lists the entries from the central directory, which has their sizes even when the local headers do not. */
export async function readZipDirectory(
  source: ByteSource,
): Promise<ZipEntry[]> {
  const [first, second] = await readBytes(source, 0, 2);
  if (String.fromCharCode(first, second) !== 'PK') {
    throw new ModelFormatError('wrongFormat', 'The file is not a ZIP archive');
  }

  const directory = await readDirectoryBytes(source);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (
    offset + DIRECTORY_ENTRY_SIZE <= directory.byteLength &&
    directory.getUint32(offset, true) === DIRECTORY_ENTRY_SIGNATURE
  ) {
    const nameStart = offset + DIRECTORY_ENTRY_SIZE;
    const extraStart = nameStart + directory.getUint16(offset + 28, true);
    const commentStart = extraStart + directory.getUint16(offset + 30, true);
    const entry: ZipEntry = {
      name: decoder.decode(directory.buffer.slice(nameStart, extraStart)),
      isEncrypted: (directory.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: directory.getUint16(offset + 10, true),
      checksum: directory.getUint32(offset + 16, true),
      compressedSize: directory.getUint32(offset + 20, true),
      inflatedSize: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true),
    };
    applyZip64Fields(entry, directory, extraStart, commentStart);
    entries.push(entry);
    offset = commentStart + directory.getUint16(offset + 32, true);
  }
  if (offset !== directory.byteLength) {
    throw new ModelFormatError(
      'damagedFile',
      `The ZIP central directory has no entry at byte ${offset}`,
    );
  }
  return entries;
}

/** Returns the offset in the file of the entry's compressed bytes. */
export async function findEntryData(
  source: ByteSource,
  entry: ZipEntry,
): Promise<number> {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER_SIZE);
  if (
    header.byteLength === LOCAL_HEADER_SIZE &&
    header.getUint32(0, true) === LOCAL_HEADER_SIGNATURE
  ) {
    const start =
      entry.headerOffset +
      LOCAL_HEADER_SIZE +
      header.getUint16(26, true) +
      header.getUint16(28, true);
    if (start + entry.compressedSize <= source.fileSize) return start;
  }
  throw new ModelFormatError(
    'damagedFile',
    `The ZIP entry ${entry.name} is not at byte ${entry.headerOffset}`,
  );
}
