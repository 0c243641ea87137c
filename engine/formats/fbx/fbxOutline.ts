import { ModelFormatError } from '../../../contracts/analysis';
import {
  BinaryCursor,
  hasSignature,
  type NumberType,
} from '../../io/binaryCursor';
import { END_OF_FILE, isWordByte, TextCursor } from '../../io/textCursor';
import {
  checkCompressionRatio,
  checkInflatedSize,
  checkNestingDepth,
  MAX_BUFFERED_FILE_SIZE,
} from '../../limits';
import {
  ARRAY_TYPES,
  decodeBinaryArray,
  decodeTextArray,
  skipTrivia,
} from './fbxArrays';

export interface FbxRecord {
  name: string;
  values: (number | string | Uint8Array)[];
  /** Present on a record that holds an array, which is decoded only on request. */
  decodeArray?(): ArrayLike<number>;
  children: FbxRecord[];
}

const BINARY_SIGNATURE = 'Kaydara FBX Binary';
const BIG_ENDIAN_FLAG_OFFSET = 22;
const DELIMITERS = [...',:;{}"'].map(character => character.charCodeAt(0));
const MIN_VERSION = 6000;
const WIDE_OFFSET_VERSION = 7500;
/** The size of all arrays together, at eight bytes per value. */
const MAX_ARRAY_SIZE = 2 * MAX_BUFFERED_FILE_SIZE;
const SCALAR_TYPES: Record<string, NumberType | undefined> = {
  B: 'uint8',
  C: 'uint8',
  Z: 'int8',
  Y: 'int16',
  I: 'int32',
  F: 'float32',
  D: 'float64',
};

/** Version 6 identifies objects by name, in any encoding. One character per byte keeps names distinct. */
const stringDecoder = new TextDecoder('latin1');

function createRecord(name: string): FbxRecord {
  return { name, values: [], children: [] };
}

/** Keeps a 64-bit id as text where a number would round it to the id of another object. */
function parseValue(text: string): number | string {
  const value = Number(text);
  return Math.abs(value) > Number.MAX_SAFE_INTEGER ? text : value;
}

function checkVersion(version: number): void {
  if (version < MIN_VERSION) {
    throw new ModelFormatError(
      'unsupportedVariant',
      `FBX version ${version} is older than ${MIN_VERSION}`,
    );
  }
}

function readBinaryRecords(bytes: Uint8Array): FbxRecord[] {
  const isLittleEndian = !bytes[BIG_ENDIAN_FLAG_OFFSET];
  const cursor = new BinaryCursor(
    bytes,
    BIG_ENDIAN_FLAG_OFFSET + 1,
    isLittleEndian,
  );
  const version = cursor.readNumber('uint32');
  checkVersion(version);
  const readSize = () =>
    version < WIDE_OFFSET_VERSION
      ? cursor.readNumber('uint32')
      : cursor.readInt64();
  let arraySize = 0;

  function readValue(record: FbxRecord): void {
    const { values } = record;
    const code = cursor.readText(1);
    const arrayType = ARRAY_TYPES[code];
    const length =
      arrayType || 'SR'.includes(code) ? cursor.readNumber('uint32') : 0;
    const scalarType = SCALAR_TYPES[code];
    if (scalarType) values.push(cursor.readNumber(scalarType));
    else if (code === 'L') values.push(parseValue(String(cursor.readBigInt())));
    else if (code === 'S')
      values.push(stringDecoder.decode(cursor.readBytes(length)));
    else if (code === 'R') values.push(cursor.readBytes(length));
    else if (arrayType) {
      arraySize += length * Float64Array.BYTES_PER_ELEMENT;
      checkInflatedSize(arraySize, MAX_ARRAY_SIZE);
      checkCompressionRatio(arraySize, bytes.length);
      const isCompressed = cursor.readNumber('uint32') !== 0;
      const content = cursor.readBytes(cursor.readNumber('uint32'));
      record.decodeArray = () =>
        decodeBinaryArray(content, arrayType, length, {
          isCompressed,
          isLittleEndian,
        });
      values.push(length);
    } else
      throw new ModelFormatError(
        'unsupportedVariant',
        `Value type "${code}" at offset ${cursor.offset} is unknown`,
      );
  }

  /** A list ends at its parent's end, or at a record of zeros. */
  function readRecords(listEnd: number, depth: number): FbxRecord[] {
    checkNestingDepth(depth);
    const records: FbxRecord[] = [];
    while (cursor.offset < listEnd) {
      const recordEnd = readSize();
      const valueCount = readSize();
      readSize();
      const nameLength = cursor.readNumber('uint8');
      // Some exporters write recordEnd 0 for a record without children.
      if (recordEnd === 0 && nameLength === 0) break;
      const record = createRecord(cursor.readText(nameLength));
      while (record.values.length < valueCount) readValue(record);
      record.children = readRecords(recordEnd, depth + 1);
      records.push(record);
    }
    return records;
  }
  return readRecords(Infinity, 0);
}

function readBytesUntil(cursor: TextCursor, terminator: string): Uint8Array {
  const start = cursor.offset;
  cursor.skipUntil(terminator);
  return cursor.bytes.subarray(start, cursor.offset - terminator.length);
}

/** Returns the values of `{ a: 1,2,3 }` as text, from after its opening brace; null for any other block. */
function readArrayText(cursor: TextCursor): Uint8Array | null {
  skipTrivia(cursor);
  return cursor.skipText('a:') ? readBytesUntil(cursor, '}') : null;
}

function isTextWordByte(byte: number): boolean {
  return isWordByte(byte) && !DELIMITERS.includes(byte);
}

function readTextRecords(cursor: TextCursor, depth: number): FbxRecord[] {
  checkNestingDepth(depth);
  const records: FbxRecord[] = [];
  for (;;) {
    if (skipTrivia(cursor) === END_OF_FILE) {
      if (depth > 0) throw cursor.createError('"}"');
      return records;
    }
    if (cursor.skipText('}')) return records;
    const record = records.at(-1);
    if (cursor.skipText(',')) continue;
    if (record && cursor.skipText('{')) {
      const arrayText = readArrayText(cursor);
      if (arrayText) record.decodeArray = () => decodeTextArray(arrayText);
      else record.children = readTextRecords(cursor, depth + 1);
    } else {
      const isQuoted = cursor.skipText('"');
      const text = isQuoted
        ? stringDecoder.decode(readBytesUntil(cursor, '"'))
        : cursor.readWhile(isTextWordByte);
      if (cursor.skipText(':')) records.push(createRecord(text));
      else if (record && isQuoted) record.values.push(text);
      else if (record && text) record.values.push(parseValue(text));
      else throw cursor.createError('a record name');
    }
  }
}

export function findChild(
  record: FbxRecord | undefined,
  name: string,
): FbxRecord | undefined {
  return record?.children.find(child => child.name === name);
}

/** Returns a record whose children are the file's sections. */
export function readFbxOutline(bytes: Uint8Array): FbxRecord {
  const root = createRecord('');
  if (hasSignature(bytes, BINARY_SIGNATURE))
    return { ...root, children: readBinaryRecords(bytes) };

  const version = /FBXVersion:\s*(\d+)/.exec(
    new TextDecoder().decode(bytes.subarray(0, 8192)),
  )?.[1];
  if (!version)
    throw new ModelFormatError('wrongFormat', 'The file has no FBX header');
  checkVersion(Number(version));
  return { ...root, children: readTextRecords(new TextCursor(bytes), 0) };
}
