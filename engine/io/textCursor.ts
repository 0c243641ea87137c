import { ModelFormatError } from '../../contracts/analysis';
import { hasSignature } from './binaryCursor';
import { isDigit } from './byteScanner';

export const END_OF_FILE = -1;
const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const SPACE = 32;
const PLUS = 43;
const COMMA = 44;
const MINUS = 45;
const PERIOD = 46;
const ZERO = 48;
const LOWERCASE_E = 101;
const LOWERCASE_BIT = 32;

const UTF8_BYTE_ORDER_MARK = '\xef\xbb\xbf';
const POWERS_OF_TEN = Array.from({ length: 23 }, (_, power) =>
  Number(`1e${power}`),
);
const textDecoder = new TextDecoder();

export function isLineBreak(byte: number): boolean {
  return byte === LINE_FEED || byte === CARRIAGE_RETURN;
}

export function isWordByte(byte: number): boolean {
  return byte > SPACE;
}

/**
 * Scans a whole UTF-8 file as bytes, so that it never becomes a string. ByteScanner is the
 * streaming counterpart, whose padded window needs no bounds checks.
 */
export class TextCursor {
  offset: number;
  /** Exporters that follow the system's locale write a decimal comma. */
  protected acceptsDecimalComma = true;

  constructor(readonly bytes: Uint8Array) {
    this.offset = hasSignature(bytes, UTF8_BYTE_ORDER_MARK)
      ? UTF8_BYTE_ORDER_MARK.length
      : 0;
  }

  peekByte(): number {
    return this.offset < this.bytes.length
      ? this.bytes[this.offset]
      : END_OF_FILE;
  }

  /** Moves past text if it comes next. */
  skipText(text: string): boolean {
    for (let index = 0; index < text.length; index++) {
      if (this.bytes[this.offset + index] !== text.charCodeAt(index))
        return false;
    }
    this.offset += text.length;
    return true;
  }

  /** Moves past whitespace on the current line and returns the next byte. */
  skipBlanks(): number {
    let byte = this.peekByte();
    while (byte !== END_OF_FILE && byte <= SPACE && !isLineBreak(byte)) {
      this.offset++;
      byte = this.peekByte();
    }
    return byte;
  }

  /** Moves past whitespace, including line breaks, and returns the next byte. */
  skipWhitespace(): number {
    while (isLineBreak(this.skipBlanks())) this.offset++;
    return this.peekByte();
  }

  /** Moves past the next LF, CR or CRLF. */
  skipLine(): void {
    const { bytes } = this;
    while (this.offset < bytes.length && !isLineBreak(bytes[this.offset]))
      this.offset++;
    if (!this.skipText('\r\n') && this.offset < bytes.length) this.offset++;
  }

  readWhile(isIncluded: (byte: number) => boolean): string {
    const { bytes, offset: start } = this;
    while (this.offset < bytes.length && isIncluded(bytes[this.offset]))
      this.offset++;
    return textDecoder.decode(bytes.subarray(start, this.offset));
  }

  /** Moves past the next occurrence of terminator. */
  skipUntil(terminator: string): void {
    while (!this.skipText(terminator)) {
      if (this.peekByte() === END_OF_FILE) throw this.createError(terminator);
      this.offset++;
    }
  }

  /** Reads the text before terminator, and moves past both. */
  readUntil(terminator: string): string {
    const start = this.offset;
    this.skipUntil(terminator);
    return textDecoder.decode(
      this.bytes.subarray(start, this.offset - terminator.length),
    );
  }

  /** Reads a decimal number. Returns NaN, without moving, if none comes next. */
  readNumber(): number {
    const start = this.offset;
    const sign = this.readSign();
    let digitsStart = this.offset;
    let mantissa = this.readDigits(0);
    let exponent = 0;
    const separator = this.peekByte();
    if (
      separator === PERIOD ||
      (separator === COMMA && this.acceptsDecimalComma)
    ) {
      digitsStart++;
      const fractionStart = ++this.offset;
      mantissa = this.readDigits(mantissa);
      exponent = fractionStart - this.offset;
    }
    if (this.offset === digitsStart) {
      this.offset = start;
      return NaN;
    }
    if ((this.peekByte() | LOWERCASE_BIT) === LOWERCASE_E) {
      this.offset++;
      exponent += this.readSign() * this.readDigits(0);
    }
    const scale = POWERS_OF_TEN[Math.abs(exponent)] ?? 10 ** Math.abs(exponent);
    return sign * (exponent < 0 ? mantissa / scale : mantissa * scale);
  }

  /** Returns the error for text that is not what the grammar expects at this offset. */
  createError(expected: string): ModelFormatError {
    if (this.peekByte() === END_OF_FILE) {
      return new ModelFormatError(
        'truncatedFile',
        `Expected ${expected}, but the file ends`,
      );
    }
    const { bytes, offset } = this;
    const lineNumber = bytes
      .subarray(0, offset)
      .reduce((count, byte) => count + Number(byte === LINE_FEED), 1);
    const [actual] = textDecoder
      .decode(bytes.subarray(offset, offset + 24))
      .split(/[\r\n]/);
    return new ModelFormatError(
      'damagedFile',
      `Expected ${expected} on line ${lineNumber}, but found "${actual}"`,
    );
  }

  private readSign(): number {
    const byte = this.peekByte();
    if (byte === MINUS || byte === PLUS) this.offset++;
    return byte === MINUS ? -1 : 1;
  }

  private readDigits(initialValue: number): number {
    const { bytes } = this;
    let { offset } = this;
    let value = initialValue;
    while (offset < bytes.length && isDigit(bytes[offset])) {
      value = value * 10 + (bytes[offset++] - ZERO);
    }
    this.offset = offset;
    return value;
  }
}
