import {
  BinaryCursor,
  NUMBER_TYPES,
  type NumberType,
} from '../../io/binaryCursor';
import { isWordByte, type TextCursor } from '../../io/textCursor';

/** The values that follow the header, in either encoding. */
export interface PlyBody {
  readonly remainingByteCount: number;
  /** Returns the fewest bytes that a value of this type takes. */
  getMinSize(type: NumberType): number;
  readNumber(type: NumberType): number;
  /** Moves past values that a line of text has beyond the header's properties. */
  finishRow?(): void;
}

class BinaryBody extends BinaryCursor implements PlyBody {
  getMinSize(type: NumberType): number {
    return NUMBER_TYPES[type].BYTES_PER_ELEMENT;
  }
}

/** A digit and a separator. */
const MIN_TEXT_VALUE_SIZE = 2;

class TextBody implements PlyBody {
  constructor(private readonly cursor: TextCursor) {}

  /** Counts a separator after the last value, which may have none. */
  get remainingByteCount(): number {
    return this.cursor.bytes.length - this.cursor.offset + 1;
  }

  getMinSize(): number {
    return MIN_TEXT_VALUE_SIZE;
  }

  readNumber(): number {
    const { cursor } = this;
    cursor.skipWhitespace();
    const start = cursor.offset;
    const value = cursor.readNumber();
    if (!Number.isNaN(value) && !isWordByte(cursor.peekByte())) return value;
    if (/nan|inf/i.test(cursor.readWhile(isWordByte))) return NaN;
    cursor.offset = start;
    throw cursor.createError('a number');
  }

  finishRow(): void {
    this.cursor.skipLine();
  }
}

/** cursor stands at the first byte after the header. */
export function openPlyBody(cursor: TextCursor, encoding: string): PlyBody {
  return encoding === 'ascii'
    ? new TextBody(cursor)
    : new BinaryBody(
        cursor.bytes,
        cursor.offset,
        encoding === 'binary_little_endian',
      );
}
