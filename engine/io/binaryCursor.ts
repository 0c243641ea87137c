import { ModelFormatError } from '../../contracts/analysis';

export const NUMBER_TYPES = {
  int8: Int8Array,
  uint8: Uint8Array,
  int16: Int16Array,
  uint16: Uint16Array,
  int32: Int32Array,
  uint32: Uint32Array,
  float32: Float32Array,
  float64: Float64Array,
};
export type NumberType = keyof typeof NUMBER_TYPES;

const textDecoder = new TextDecoder();

/** Reads consecutive values from a buffer. A read past its end throws truncatedFile. */
export class BinaryCursor {
  private readonly view: DataView;

  constructor(
    readonly bytes: Uint8Array,
    public offset = 0,
    readonly isLittleEndian = true,
  ) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  get remainingByteCount(): number {
    return this.bytes.length - this.offset;
  }

  /** Moves past byteCount bytes and returns their offset. */
  skipBytes(byteCount: number): number {
    const start = this.offset;
    if (!(
      start >= 0 &&
      byteCount >= 0 &&
      byteCount <= this.remainingByteCount
    )) {
      throw new ModelFormatError(
        'truncatedFile',
        `byteCount ${byteCount} at offset ${start} exceeds size ${this.bytes.length}`,
      );
    }
    this.offset += byteCount;
    return start;
  }

  readBytes(byteCount: number): Uint8Array {
    return this.bytes.subarray(this.skipBytes(byteCount), this.offset);
  }

  readText(byteCount: number): string {
    return textDecoder.decode(this.readBytes(byteCount));
  }

  readNumber(type: NumberType): number {
    const { view, isLittleEndian } = this;
    switch (type) {
      case 'int8':
        return view.getInt8(this.skipBytes(1));
      case 'uint8':
        return view.getUint8(this.skipBytes(1));
      case 'int16':
        return view.getInt16(this.skipBytes(2), isLittleEndian);
      case 'uint16':
        return view.getUint16(this.skipBytes(2), isLittleEndian);
      case 'int32':
        return view.getInt32(this.skipBytes(4), isLittleEndian);
      case 'uint32':
        return view.getUint32(this.skipBytes(4), isLittleEndian);
      case 'float32':
        return view.getFloat32(this.skipBytes(4), isLittleEndian);
      case 'float64':
        return view.getFloat64(this.skipBytes(8), isLittleEndian);
    }
  }

  readBigInt(): bigint {
    return this.view.getBigInt64(this.skipBytes(8), this.isLittleEndian);
  }

  /** Reads a 64-bit size or offset. */
  readInt64(): number {
    return Number(this.readBigInt());
  }

  /** Copies valueCount values, so that the result is aligned and outlives the buffer. */
  readArray(type: NumberType, valueCount: number): ArrayLike<number> {
    const ArrayType = NUMBER_TYPES[type];
    const size = ArrayType.BYTES_PER_ELEMENT;
    const copy = new Uint8Array(this.readBytes(valueCount * size));
    if (!this.isLittleEndian) {
      for (let offset = 0; offset < copy.length; offset += size) {
        copy.subarray(offset, offset + size).reverse();
      }
    }
    return new ArrayType(copy.buffer);
  }
}

export function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return [...signature].every(
    (character, index) => bytes[index] === character.charCodeAt(0),
  );
}

export function concatenateBytes(
  chunks: Uint8Array[],
): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(
    chunks.reduce((size, chunk) => size + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
