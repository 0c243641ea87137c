import { ModelFormatError } from '../../../contracts/analysis';
import { ArrayBuilder } from '../../io/arrayBuilder';
import {
  END_OF_FILE,
  isLineBreak,
  isWordByte,
  TextCursor,
} from '../../io/textCursor';
import type { Model } from '../../model';
import { normalizeColors } from '../scene/colors';
import { buildSingleMeshModel } from '../scene/sceneBuilder';

const COMMENT = '#'.charCodeAt(0);
const BACKSLASH = '\\'.charCodeAt(0);
const SLASH = '/'.charCodeAt(0);
const UNKNOWN_WORDS = ['nan', '-nan', 'NaN', '-nan(ind)'];
const SIGNATURE_SIZE = 16;

/** Collects vertices and faces. Materials live in a separate file, so their statements are skipped. */
class ObjParser {
  readonly positions = new ArrayBuilder(Float64Array);
  readonly colors = new ArrayBuilder(Float32Array);
  readonly cornerCounts = new ArrayBuilder(Int32Array);
  readonly vertexIndices = new ArrayBuilder(Int32Array);
  objectCount = 0;
  hasLines = false;
  private isObjectEmpty = true;

  constructor(private readonly cursor: TextCursor) {}

  readStatements(): void {
    const { cursor } = this;
    while (cursor.skipWhitespace() !== END_OF_FILE) {
      if (this.skipKeyword('v')) this.readVertex();
      else if (this.skipKeyword('f')) this.readFace();
      else if (this.skipKeyword('o')) this.isObjectEmpty = true;
      else if (this.skipKeyword('l') || this.skipKeyword('curv'))
        this.hasLines = true;
      else if (this.skipKeyword('surf')) {
        throw new ModelFormatError(
          'unsupportedVariant',
          'The file has free-form surfaces instead of faces',
        );
      }
      cursor.skipLine();
    }
  }

  private skipKeyword(keyword: string): boolean {
    const { cursor } = this;
    return (
      !isWordByte(cursor.bytes[cursor.offset + keyword.length]) &&
      cursor.skipText(keyword)
    );
  }

  /** Moves to the statement's next argument, following line continuations. */
  private findArgument(): boolean {
    let byte = this.cursor.skipBlanks();
    while (byte === BACKSLASH) {
      this.cursor.skipLine();
      byte = this.cursor.skipBlanks();
    }
    return byte !== END_OF_FILE && byte !== COMMENT && !isLineBreak(byte);
  }

  private readNumber(): number {
    const { cursor } = this;
    this.findArgument();
    const start = cursor.offset;
    const value = cursor.readNumber();
    const next = cursor.peekByte();
    if (
      Number.isNaN(value) ||
      (isWordByte(next) &&
        next !== SLASH &&
        next !== BACKSLASH &&
        next !== COMMENT)
    ) {
      cursor.offset = start;
      throw cursor.createError('a number');
    }
    return value;
  }

  private readVertex(): void {
    for (let axis = 0; axis < 3; axis++)
      this.positions.push(this.readComponent(NaN));
    if (!this.findArgument()) return;
    // A single further number is a weight, which applies only to free-form geometry.
    const red = this.readComponent(0);
    if (!this.findArgument()) return;
    this.colors.push(red);
    this.colors.push(this.readComponent(0));
    this.colors.push(this.readComponent(0));
  }

  /** Scanners write `nan` for a point without depth, and for a color that no photograph covers. */
  private readComponent(unknownValue: number): number {
    const { cursor } = this;
    this.findArgument();
    const start = cursor.offset;
    const value = cursor.readNumber();
    if (!Number.isNaN(value) && !isWordByte(cursor.peekByte())) return value;
    cursor.offset = start;
    return UNKNOWN_WORDS.some(word => this.skipKeyword(word))
      ? unknownValue
      : this.readNumber();
  }

  private readFace(): void {
    const { cursor } = this;
    let cornerCount = 0;
    for (; this.findArgument(); cornerCount++) {
      const index = this.readNumber();
      if (index !== (index | 0))
        throw cursor.createError('a 32-bit vertex index');
      this.vertexIndices.push(
        index < 0 ? this.positions.length / 3 + index : index - 1,
      );
      while (
        isWordByte(cursor.peekByte()) &&
        cursor.peekByte() !== BACKSLASH &&
        cursor.peekByte() !== COMMENT
      ) {
        cursor.offset++;
      }
    }
    if (cornerCount < 3 && cursor.peekByte() === END_OF_FILE)
      throw cursor.createError('a vertex index');
    this.cornerCounts.push(cornerCount);
    if (this.isObjectEmpty) this.objectCount++;
    this.isObjectEmpty = false;
  }
}

export function readObj(bytes: Uint8Array): Model {
  if (bytes.subarray(0, SIGNATURE_SIZE).includes(0)) {
    throw new ModelFormatError('wrongFormat', 'The file is not UTF-8 text');
  }
  const parser = new ObjParser(new TextCursor(bytes));
  parser.readStatements();
  const { positions, colors, cornerCounts, vertexIndices } = parser;
  if (positions.length === 0)
    throw new ModelFormatError('wrongFormat', 'The file has no "v" statement');
  if (cornerCounts.length === 0 && parser.hasLines) {
    throw new ModelFormatError('noGeometry', 'The file has lines but no faces');
  }
  const model = buildSingleMeshModel({
    positions: positions.finish(),
    cornerCounts: cornerCounts.finish(),
    vertexIndices: vertexIndices.finish(),
    colors:
      colors.length === positions.length
        ? {
            scope: 'vertex',
            values: normalizeColors(colors.finish()),
            stride: 3,
          }
        : undefined,
  });
  return { ...model, partCount: Math.max(parser.objectCount, 1) };
}
