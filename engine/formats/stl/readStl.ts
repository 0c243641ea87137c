import { ModelFormatError } from '../../../contracts/analysis';
import { readBytes } from '../../io/byteSource';
import type { ModelReader } from '../modelReader';
import { readAsciiStl } from './asciiStl';
import { hasExactBinarySize, readBinaryStl } from './binaryStl';

const HEAD_SIZE = 4096;
const TAB = 0x09;
const UTF16_BYTE_ORDER_MARK = /^(\xff\xfe|\xfe\xff)/;
/** ZIP (a renamed 3MF), gzip, RAR, 7z, PNG, JPEG, PDF, glTF and PLY. */
const OTHER_SIGNATURES = [
  'PK\x03\x04',
  '\x1f\x8b\x08',
  'Rar!',
  '7z\xbc\xaf',
  '\x89PNG',
  '\xff\xd8\xff',
  '%PDF',
  'glTF',
  'ply\n',
];

/** Reads a binary or ASCII STL. The content decides which: many binary headers also start with "solid". */
export const readStl: ModelReader = async (source, { maxKeptCount }) => {
  const head = await readBytes(source, 0, HEAD_SIZE);
  if (hasExactBinarySize(head, source.fileSize))
    return readBinaryStl(source, head, maxKeptCount);

  const text = String.fromCharCode(...head);
  if (OTHER_SIGNATURES.some(signature => text.startsWith(signature))) {
    throw new ModelFormatError(
      'wrongFormat',
      'The file starts with the signature of another format',
    );
  }
  if (UTF16_BYTE_ORDER_MARK.test(text)) {
    throw new ModelFormatError(
      'unsupportedVariant',
      'The file is UTF-16 text, expected ASCII or UTF-8',
    );
  }
  // The high byte of a binary file's triangle count is 0 or 1.
  const isText = head.every(byte => byte >= TAB);
  const hasFacet = /\bouter\s+loop\s+vertex\s/i.test(text);
  if (hasFacet || (isText && /^(\xef\xbb\xbf)?[ \t]*solid/im.test(text)))
    return readAsciiStl(source, maxKeptCount);
  if (isText) {
    throw new ModelFormatError(
      'wrongFormat',
      'The file is text without STL facets',
    );
  }
  return readBinaryStl(source, head, maxKeptCount);
};
