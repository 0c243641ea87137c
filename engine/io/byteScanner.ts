import { ModelFormatError } from '../../contracts/analysis';

/** The longest run of bytes that a parser may need to see at once, such as one XML element. */
const MAX_UNCONSUMED_SIZE = 16 * 2 ** 20;
/** Zero bytes after the window, which end every scanning loop and make short lookaheads safe. */
const PADDING_SIZE = 32;

const SPACE = 0x20;
const PLUS = 0x2b;
const COMMA = 0x2c;
const MINUS = 0x2d;
const PERIOD = 0x2e;
const DIGIT_ZERO = 0x30;
const LOWERCASE_E = 0x65;
const LOWERCASE_BIT = 0x20;

const POWERS_OF_TEN = Float64Array.from({ length: 309 }, (_, exponent) =>
  Number(`1e${exponent}`),
);

/** Returns four characters as DataView.getInt32 reads them in little-endian order. */
export function packAscii(text: string): number {
  return new DataView(new TextEncoder().encode(text).buffer).getInt32(0, true);
}

export function isDigit(byte: number): boolean {
  return (byte - DIGIT_ZERO) >>> 0 < 10;
}

/** True for the space and for every control character but 0. */
export function isWhitespace(byte: number): boolean {
  return (byte - 1) >>> 0 < SPACE;
}

/** A cursor in a window of a byte stream. The window is bytes[0, end). */
export class ByteScanner {
  bytes = new Uint8Array(PADDING_SIZE);
  view = new DataView(this.bytes.buffer);
  offset = 0;
  end = 0;
  /** True when no bytes follow the window. */
  isLastWindow = false;

  /**
   * Calls parseWindow as chunks arrive, and once after the last. The bytes from offset onward that
   * parseWindow leaves unconsumed start the next window.
   */
  async scanChunks(
    chunks: AsyncIterable<Uint8Array>,
    parseWindow: () => void,
  ): Promise<void> {
    let unconsumedSize = 0;
    for await (const chunk of chunks) {
      this.appendChunk(chunk);
      // Waiting for the window to double keeps the rescanning of a long token linear.
      if (this.end - this.offset < 2 * unconsumedSize) continue;
      parseWindow();
      unconsumedSize = this.end - this.offset;
      if (unconsumedSize > MAX_UNCONSUMED_SIZE) {
        throw new ModelFormatError(
          'damagedFile',
          `A token is longer than ${MAX_UNCONSUMED_SIZE} bytes`,
        );
      }
    }
    this.isLastWindow = true;
    parseWindow();
  }

  skipWhitespace(): void {
    const { bytes } = this;
    let { offset } = this;
    while (isWhitespace(bytes[offset])) offset++;
    this.offset = offset;
  }

  /** Reads decimal digits, and returns -1 when there are none. */
  readInteger(): number {
    const { bytes, offset: start } = this;
    let offset = start;
    let value = 0;
    for (let byte = bytes[offset]; isDigit(byte); byte = bytes[++offset]) {
      value = value * 10 + (byte - DIGIT_ZERO);
    }
    this.offset = offset;
    return offset === start ? -1 : value;
  }

  /**
   * Reads a decimal number, and returns NaN when there is none. A decimal comma is accepted, since
   * exporters that follow the system's locale write one.
   */
  readNumber(): number {
    const { bytes } = this;
    const sign = this.readSign();
    const start = this.offset;
    let offset = start;
    let mantissa = 0;
    let byte = bytes[offset];
    for (; isDigit(byte); byte = bytes[++offset])
      mantissa = mantissa * 10 + (byte - DIGIT_ZERO);

    let digitCount = offset - start;
    let exponent = 0;
    if (byte === PERIOD || byte === COMMA) {
      const fractionStart = ++offset;
      for (byte = bytes[offset]; isDigit(byte); byte = bytes[++offset])
        mantissa = mantissa * 10 + (byte - DIGIT_ZERO);
      digitCount += offset - fractionStart;
      exponent = fractionStart - offset;
    }
    this.offset = offset;
    if (digitCount === 0) return NaN;

    if ((byte | LOWERCASE_BIT) === LOWERCASE_E) {
      this.offset++;
      const exponentSign = this.readSign();
      const magnitude = this.readInteger();
      if (magnitude < 0) return NaN;
      exponent += exponentSign * magnitude;
    }
    const scale = POWERS_OF_TEN[Math.min(Math.abs(exponent), 308)];
    return sign * (exponent < 0 ? mantissa / scale : mantissa * scale);
  }

  /** Returns the text from start, shortened for an error message. */
  quoteText(start: number): string {
    const bytes = this.bytes.subarray(start, Math.min(start + 60, this.end));
    return JSON.stringify(new TextDecoder().decode(bytes));
  }

  private readSign(): number {
    const byte = this.bytes[this.offset];
    if (byte === MINUS || byte === PLUS) this.offset++;
    return byte === MINUS ? -1 : 1;
  }

  private appendChunk(chunk: Uint8Array): void {
    const unconsumedSize = this.end - this.offset;
    const end = unconsumedSize + chunk.length;
    if (end + PADDING_SIZE > this.bytes.length) {
      const bytes = new Uint8Array(2 * end + PADDING_SIZE);
      bytes.set(this.bytes.subarray(this.offset, this.end));
      this.bytes = bytes;
      this.view = new DataView(bytes.buffer);
    } else if (this.offset > 0) {
      this.bytes.copyWithin(0, this.offset, this.end);
    }
    this.bytes.set(chunk, unconsumedSize);
    this.bytes.fill(0, end, end + PADDING_SIZE);
    this.offset = 0;
    this.end = end;
  }
}
