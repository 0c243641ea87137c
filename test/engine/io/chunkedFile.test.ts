import { xxhash128 } from 'hash-wasm';
import { readBytes } from '../../../engine/io/byteSource';
import { CHUNK_SIZE, ChunkedFile } from '../../../engine/io/chunkedFile';

const bytes = Buffer.alloc(6.5 * CHUNK_SIZE, 'a pattern of 23 bytes. ');

function openFile(fileSize = bytes.length) {
  const fetchRange = jest.fn(async (offset, byteCount) =>
    bytes.subarray(offset, offset + byteCount),
  );
  return { file: new ChunkedFile(fileSize, fetchRange), fetchRange };
}

it('reads a range that spans two chunks', async () => {
  const [start, end] = [CHUNK_SIZE - 5, CHUNK_SIZE + 5];
  expect(Buffer.from(await readBytes(openFile().file, start, end))).toEqual(
    bytes.subarray(start, end),
  );
});

it('hashes the whole file after reads out of order', async () => {
  const { file } = openFile();
  await readBytes(file, bytes.length - 10);
  await readBytes(file, 0, 2 * CHUNK_SIZE);
  expect(await file.computeHash()).toBe(await xxhash128(bytes));
});

it('fetches each chunk once to read and to hash', async () => {
  const { file, fetchRange } = openFile();
  await readBytes(file, bytes.length - 10);
  await readBytes(file);
  await file.computeHash();
  expect(fetchRange).toHaveBeenCalledTimes(7);
});

it('fetches only three chunks ahead of the reader', async () => {
  const { file, fetchRange } = openFile();
  await file.readChunks(0, bytes.length)[Symbol.asyncIterator]().next();
  expect(fetchRange).toHaveBeenCalledTimes(4);
});

it('refuses a file that is shorter than its fileSize', async () => {
  await expect(
    readBytes(openFile(bytes.length + 1).file),
  ).rejects.toMatchObject({ code: 'truncatedFile' });
});
