import { unzlibSync } from 'fflate';
import {
  BinaryCursor,
  NUMBER_TYPES,
  type NumberType,
} from '../../io/binaryCursor';
import { END_OF_FILE, TextCursor } from '../../io/textCursor';

const COMMENT = ';'.charCodeAt(0);

export const ARRAY_TYPES: Record<string, NumberType | undefined> = {
  b: 'uint8',
  c: 'uint8',
  i: 'int32',
  // Only animation times are 64-bit integers. They are never decoded, so only the size matters.
  l: 'float64',
  f: 'float32',
  d: 'float64',
};

class CommaSeparatedCursor extends TextCursor {
  protected override acceptsDecimalComma = false;
}

export function decodeBinaryArray(
  content: Uint8Array,
  type: NumberType,
  valueCount: number,
  {
    isCompressed,
    isLittleEndian,
  }: { isCompressed: boolean; isLittleEndian: boolean },
): ArrayLike<number> {
  const size = valueCount * NUMBER_TYPES[type].BYTES_PER_ELEMENT;
  const bytes = isCompressed
    ? unzlibSync(content, { out: new Uint8Array(size) })
    : content;
  return new BinaryCursor(bytes, 0, isLittleEndian).readArray(type, valueCount);
}

/** Moves past whitespace and comments, and returns the next byte. */
export function skipTrivia(cursor: TextCursor): number {
  while (cursor.skipWhitespace() === COMMENT) cursor.skipLine();
  return cursor.peekByte();
}

export function decodeTextArray(content: Uint8Array): number[] {
  const cursor = new CommaSeparatedCursor(content);
  const values: number[] = [];
  while (skipTrivia(cursor) !== END_OF_FILE) {
    values.push(cursor.readNumber());
    if (skipTrivia(cursor) !== END_OF_FILE && !cursor.skipText(','))
      throw cursor.createError('a comma in an array');
  }
  return values;
}
