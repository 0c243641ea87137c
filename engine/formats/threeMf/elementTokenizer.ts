import { ModelFormatError } from '../../../contracts/analysis';
import { isWhitespace, type ByteScanner } from '../../io/byteScanner';

const SPACE = 0x20;
const DOUBLE_QUOTE = 0x22;
const SINGLE_QUOTE = 0x27;
const SLASH = 0x2f;
const COLON = 0x3a;
const LESS_THAN = 0x3c;
const EQUALS = 0x3d;
export const GREATER_THAN = 0x3e;

function hashByte(hash: number, byte: number): number {
  return (Math.imul(hash, 131) + byte) | 0;
}

/** Returns the number by which the tokenizer reports a name without its namespace prefix. */
export function hashName(name: string): number {
  return new TextEncoder().encode(name).reduce(hashByte, 0);
}

function isNameByte(byte: number): boolean {
  return (
    byte > SPACE && byte !== EQUALS && byte !== SLASH && byte !== GREATER_THAN
  );
}

/** Reads childless XML elements with any attribute order, quotes and spacing, and allocates nothing. */
export class ElementTokenizer {
  private elementStart = 0;
  private elementName = 0;
  private quote = 0;

  constructor(private readonly scanner: ByteScanner) {}

  /** Consumes whitespace and then, if it has this name, the start of the next element. */
  openElement(name: number): boolean {
    const { scanner } = this;
    scanner.skipWhitespace();
    this.elementStart = scanner.offset;
    this.elementName = name;
    if (
      scanner.bytes[scanner.offset++] === LESS_THAN &&
      this.readName() === name &&
      scanner.offset < scanner.end
    )
      return true;
    scanner.offset = this.elementStart;
    return false;
  }

  /** Returns the next attribute's name, or 0 when there is none. The caller then reads its value. */
  openAttribute(): number {
    const { scanner } = this;
    scanner.skipWhitespace();
    const name = this.readName();
    if (name === 0 || !this.skipByte(EQUALS)) return 0;
    scanner.skipWhitespace();
    this.quote = scanner.bytes[scanner.offset];
    if (this.quote !== DOUBLE_QUOTE && this.quote !== SINGLE_QUOTE) return 0;
    scanner.offset++;
    return name;
  }

  /** Returns NaN unless the whole value is a number. */
  readNumberValue(): number {
    this.scanner.skipWhitespace();
    const value = this.scanner.readNumber();
    if (this.skipByte(this.quote)) return value;
    this.readBytesValue();
    return NaN;
  }

  /** Returns -1 unless the whole value is a non-negative integer. */
  readIndexValue(): number {
    const value = this.readNumberValue();
    return Number.isInteger(value) && value >= 0 ? value : -1;
  }

  readBytesValue(): Uint8Array {
    const { scanner, quote } = this;
    const { bytes, end, offset: start } = scanner;
    let offset = start;
    while (offset < end && bytes[offset] !== quote) offset++;
    scanner.offset = Math.min(offset + 1, end);
    return bytes.subarray(start, offset);
  }

  /**
   * Consumes `/>`, or `>` and the end tag. Returns false, with the scanner back at the element's
   * start, when the element continues in the next window. Throws when it is malformed or not isValid.
   */
  closeElement(isValid: boolean): boolean {
    const { scanner } = this;
    const isClosed = this.skipByte(SLASH)
      ? this.skipByte(GREATER_THAN)
      : this.skipEndTag();
    if (isClosed && isValid) return true;
    if (!isClosed && scanner.offset >= scanner.end && !scanner.isLastWindow) {
      scanner.offset = this.elementStart;
      return false;
    }
    throw new ModelFormatError(
      'damagedFile',
      `Invalid mesh element ${scanner.quoteText(this.elementStart)}`,
    );
  }

  private skipEndTag(): boolean {
    return (
      this.skipByte(GREATER_THAN) &&
      this.skipByte(LESS_THAN) &&
      this.skipByte(SLASH) &&
      this.readName() === this.elementName &&
      this.skipByte(GREATER_THAN)
    );
  }

  /** Consumes whitespace and then, if it is next, the expected byte. */
  private skipByte(expected: number): boolean {
    const { bytes } = this.scanner;
    let { offset } = this.scanner;
    while (isWhitespace(bytes[offset])) offset++;
    const isFound = bytes[offset] === expected;
    this.scanner.offset = isFound ? offset + 1 : offset;
    return isFound;
  }

  private readName(): number {
    const { bytes } = this.scanner;
    let { offset } = this.scanner;
    let hash = 0;
    for (let byte = bytes[offset]; isNameByte(byte); byte = bytes[++offset]) {
      hash = byte === COLON ? 0 : hashByte(hash, byte);
    }
    this.scanner.offset = offset;
    return hash;
  }
}
