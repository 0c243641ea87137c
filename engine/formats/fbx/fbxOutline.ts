import { ModelFormatError } from '../../../contracts/analysis';
import {
  BinaryCursor,
  hasSignature,
  type NumberType,
} from '../../io/binaryCursor';
import { END_OF_FILE, isLineBreak, TextCursor } from '../../io/textCursor';
import {
  checkInflatedSize,
  checkNestingDepth,
  MAX_BUFFERED_FILE_SIZE,
} from '../../limits';
import {
  ARRAY_TYPES,
  decodeBinaryArray,
  decodeTextArray,
  type FbxArray,
} from './fbxArrays';

export interface FbxRecord {
  name: string;
  nameOffset: number;
  values: (number | string | Uint8Array)[];
  /** Where each value's content starts in the file. */
  valueOffsets: number[];
  arrays: FbxArray[];
  children: FbxRecord[];
}

const BINARY_SIGNATURE = 'Kaydara FBX Binary';
const BIG_ENDIAN_FLAG_OFFSET = 22;
const MIN_VERSION = 7000;
const WIDE_OFFSET_VERSION = 7500;
/** The size of all arrays together, at eight bytes per value. */
const MAX_ARRAY_SIZE = 2 * MAX_BUFFERED_FILE_SIZE;
const SCALAR_TYPES: Record<string, NumberType | undefined> = {
  C: 'uint8',
  Y: 'int16',
  I: 'int32',
  F: 'float32',
  D: 'float64',
};

function createRecord(name: string, nameOffset: number): FbxRecord {
  return {
    name,
    nameOffset,
    values: [],
    valueOffsets: [],
    arrays: [],
    children: [],
  };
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
  const cursor = new BinaryCursor(bytes, BIG_ENDIAN_FLAG_OFFSET);
  if (cursor.readNumber('uint8') !== 0)
    throw new ModelFormatError('unsupportedVariant', 'The file is big-endian');
  const version = cursor.readNumber('uint32');
  checkVersion(version);
  const readSize = () =>
    version < WIDE_OFFSET_VERSION
      ? cursor.readNumber('uint32')
      : cursor.readInt64();
  let arraySize = 0;

  function readValue({ values, valueOffsets, arrays }: FbxRecord): void {
    const start = cursor.offset;
    const code = cursor.readText(1);
    const arrayType = ARRAY_TYPES[code];
    const length =
      arrayType || 'SR'.includes(code) ? cursor.readNumber('uint32') : 0;
    const scalarType = SCALAR_TYPES[code];
    valueOffsets.push(cursor.offset);
    if (scalarType) values.push(cursor.readNumber(scalarType));
    else if (code === 'L') values.push(cursor.readInt64());
    else if (code === 'S') values.push(cursor.readText(length));
    else if (code === 'R') values.push(cursor.readBytes(length));
    else if (arrayType) {
      checkInflatedSize(
        (arraySize += length * Float64Array.BYTES_PER_ELEMENT),
        MAX_ARRAY_SIZE,
      );
      const isCompressed = cursor.readNumber('uint32') !== 0;
      const content = cursor.readBytes(cursor.readNumber('uint32'));
      arrays.push({
        start,
        end: cursor.offset,
        readValues: () =>
          decodeBinaryArray(content, arrayType, length, isCompressed),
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
      if (recordEnd === 0) break;
      const { offset } = cursor;
      const record = createRecord(cursor.readText(nameLength), offset);
      while (record.values.length < valueCount) readValue(record);
      record.children = readRecords(recordEnd, depth + 1);
      records.push(record);
    }
    return records;
  }
  return readRecords(Infinity, 0);
}

/** Reads the values of `{ a: 1,2,3 }`, from after its opening brace. Returns null for any other block. */
function readTextArray(cursor: TextCursor): FbxArray | null {
  cursor.skipWhitespace();
  if (!cursor.skipText('a:')) return null;
  const start = cursor.offset;
  cursor.skipUntil('}');
  const end = cursor.offset - 1;
  return {
    start,
    end,
    readValues: () => decodeTextArray(cursor.bytes.subarray(start, end)),
  };
}

function readTextRecords(cursor: TextCursor, depth: number): FbxRecord[] {
  checkNestingDepth(depth);
  const records: FbxRecord[] = [];
  for (;;) {
    if (cursor.skipWhitespace() === END_OF_FILE) {
      if (depth > 0) throw cursor.createError('"}"');
      return records;
    }
    if (cursor.skipText('}')) return records;
    const record = records.at(-1);
    const { offset } = cursor;
    if (cursor.skipText(';')) cursor.skipLine();
    else if (cursor.skipText(',')) continue;
    else if (record && cursor.skipText('{')) {
      const array = readTextArray(cursor);
      if (array) record.arrays.push(array);
      else record.children = readTextRecords(cursor, depth + 1);
    } else if (record && cursor.skipText('"')) {
      record.valueOffsets.push(cursor.offset);
      record.values.push(cursor.readUntil('"'));
    } else {
      const word = cursor.readWhile(
        byte =>
          !isLineBreak(byte) &&
          !' \t,:;{}"'.includes(String.fromCharCode(byte)),
      );
      if (cursor.skipText(':')) records.push(createRecord(word, offset));
      else if (record && word) {
        record.valueOffsets.push(offset);
        record.values.push(Number(word));
      } else throw cursor.createError('a record name');
    }
  }
}

export function findChild(
  record: FbxRecord | undefined,
  name: string,
): FbxRecord | undefined {
  return record?.children.find(child => child.name === name);
}

export function isBinaryFbx(bytes: Uint8Array): boolean {
  return hasSignature(bytes, BINARY_SIGNATURE);
}

/** Returns a record whose children are the file's sections. */
export function readFbxOutline(bytes: Uint8Array): FbxRecord {
  const root = createRecord('', 0);
  if (isBinaryFbx(bytes))
    return { ...root, children: readBinaryRecords(bytes) };

  const version = /FBXVersion:\s*(\d+)/.exec(
    new TextDecoder().decode(bytes.subarray(0, 8192)),
  )?.[1];
  if (!version)
    throw new ModelFormatError('wrongFormat', 'The file has no FBX header');
  checkVersion(Number(version));
  return { ...root, children: readTextRecords(new TextCursor(bytes), 0) };
}
