import { Zip, ZipDeflate, zipSync } from 'fflate';
import { createMemorySource } from '../../../engine/io/byteSource';
import { openZipArchive } from '../../../engine/io/zipArchive';

const SMALL_CONTENT = Buffer.from('solid cube');
const LARGE_CONTENT = Buffer.from([...Array(50_000).keys()].join(' '));
const END_RECORD_SIZE = 22;

function zipContent(content, level = 6) {
  return Buffer.from(zipSync({ entry: content }, { level }));
}

async function unzipContent(bytes) {
  const archive = await openZipArchive(createMemorySource(bytes));
  return Buffer.from(await archive.readEntry(archive.entries[0]));
}

function findDirectory(bytes) {
  return bytes.lastIndexOf('PK\x01\x02');
}

/** Overwrites a 32-bit field of the central directory's entry. */
function setEntryField(bytes, fieldOffset, value) {
  bytes.writeUInt32LE(value, findDirectory(bytes) + fieldOffset);
  return bytes;
}

function packUint64(...values) {
  return Buffer.from(BigUint64Array.from(values, BigInt).buffer);
}

function convertToZip64(bytes) {
  const start = findDirectory(bytes);
  const entry = Buffer.from(bytes.subarray(start, -END_RECORD_SIZE));
  const extraField = Buffer.concat([
    Buffer.of(1, 0, 24, 0),
    packUint64(entry.readUInt32LE(24), entry.readUInt32LE(20), 0),
  ]);
  entry
    .fill(0xff, 20, 28)
    .fill(0xff, 42, 46)
    .writeUInt16LE(extraField.length, 30);
  const size = entry.length + extraField.length;
  return Buffer.concat([
    bytes.subarray(0, start),
    entry,
    extraField,
    Buffer.concat([
      Buffer.from('PK\x06\x06'),
      packUint64(44),
      Buffer.alloc(12),
      packUint64(1, 1, size, start),
    ]),
    Buffer.concat([
      Buffer.from('PK\x06\x07'),
      Buffer.alloc(4),
      packUint64(start + size),
      Buffer.of(1, 0, 0, 0),
    ]),
    Buffer.from(bytes.subarray(-END_RECORD_SIZE)).fill(0xff, 8, 20),
  ]);
}

describe.each([
  ['a stored', LARGE_CONTENT, 0],
  ['a small deflated', SMALL_CONTENT, 6],
  ['a large deflated', LARGE_CONTENT, 6],
])('%s entry', (_, content, level) => {
  it('is read', async () => {
    expect(
      (await unzipContent(zipContent(content, level))).equals(content),
    ).toBe(true);
  });

  it('is refused with a wrong checksum', async () => {
    await expect(
      unzipContent(setEntryField(zipContent(content, level), 16, 1)),
    ).rejects.toMatchObject({ code: 'damagedFile' });
  });
});

it('reads ZIP64 records', async () => {
  expect(await unzipContent(convertToZip64(zipContent(SMALL_CONTENT)))).toEqual(
    SMALL_CONTENT,
  );
});

it('reads an entry whose sizes follow its data', async () => {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('entry');
  zip.add(entry);
  entry.push(SMALL_CONTENT, true);
  zip.end();
  expect(await unzipContent(Buffer.concat(chunks))).toEqual(SMALL_CONTENT);
});

it('reads an archive with trailing bytes', async () => {
  expect(
    await unzipContent(
      Buffer.concat([zipContent(SMALL_CONTENT), Buffer.alloc(1000)]),
    ),
  ).toEqual(SMALL_CONTENT);
});

it.each([
  [
    'truncatedFile',
    'is cut short',
    zipContent(LARGE_CONTENT).subarray(0, 1000),
  ],
  [
    'unsupportedVariant',
    'is encrypted',
    setEntryField(zipContent(SMALL_CONTENT), 8, 1),
  ],
  [
    'unsupportedVariant',
    'uses LZMA',
    setEntryField(zipContent(SMALL_CONTENT), 10, 14),
  ],
  [
    'inflatedTooLarge',
    'declares a thousandfold inflation',
    setEntryField(zipContent(LARGE_CONTENT), 24, 200e6),
  ],
  [
    'inflatedTooLarge',
    'inflates beyond its declared size',
    setEntryField(zipContent(LARGE_CONTENT), 24, 100),
  ],
])('reports %s for an archive that %s', async (code, _, bytes) => {
  await expect(unzipContent(bytes)).rejects.toMatchObject({ code });
});
