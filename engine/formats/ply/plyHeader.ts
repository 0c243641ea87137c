import { ModelFormatError } from '../../../contracts/analysis';
import { NUMBER_TYPES, type NumberType } from '../../io/binaryCursor';
import { END_OF_FILE, isLineBreak, type TextCursor } from '../../io/textCursor';

export interface PlyProperty {
  name: string;
  type: NumberType;
  /** The type of the length that precedes a list; null for a scalar. */
  lengthType: NumberType | null;
}

export interface PlyElement {
  name: string;
  rowCount: number;
  properties: PlyProperty[];
}

export interface PlyHeader {
  encoding: string;
  elements: PlyElement[];
}

const ENCODINGS = ['ascii', 'binary_little_endian', 'binary_big_endian'];
const TYPES_BY_NAME = new Map<string, NumberType>([
  ['char', 'int8'],
  ['uchar', 'uint8'],
  ['short', 'int16'],
  ['ushort', 'uint16'],
  ['int', 'int32'],
  ['uint', 'uint32'],
  ['float', 'float32'],
  ['double', 'float64'],
  ...Object.keys(NUMBER_TYPES).map(name => [name, name as NumberType] as const),
]);

function parseType(name: string): NumberType {
  const type = TYPES_BY_NAME.get(name);
  if (!type)
    throw new ModelFormatError(
      'unsupportedVariant',
      `Property type "${name}" is unknown`,
    );
  return type;
}

function parseProperty(words: string[]): PlyProperty {
  return words[0] === 'list'
    ? {
        name: words[3],
        type: parseType(words[2]),
        lengthType: parseType(words[1]),
      }
    : { name: words[1], type: parseType(words[0]), lengthType: null };
}

function parseElement([name, rowCount]: string[]): PlyElement {
  if (!/^\d+$/.test(rowCount)) {
    throw new ModelFormatError(
      'damagedFile',
      `Element "${name}" has rowCount "${rowCount}"`,
    );
  }
  return { name, rowCount: Number(rowCount), properties: [] };
}

/** Leaves the cursor at the first byte of the body. */
export function readPlyHeader(cursor: TextCursor): PlyHeader {
  cursor.skipWhitespace();
  if (!cursor.skipText('ply') && !cursor.skipText('PLY')) {
    throw new ModelFormatError(
      'wrongFormat',
      'The file does not start with "ply"',
    );
  }
  const header: PlyHeader = { encoding: '', elements: [] };
  while (cursor.skipWhitespace() !== END_OF_FILE) {
    const [keyword, ...words] = cursor
      .readWhile(byte => !isLineBreak(byte))
      .trim()
      .split(/\s+/);
    cursor.skipLine();
    if (keyword === 'format') header.encoding = words[0];
    else if (keyword === 'element') header.elements.push(parseElement(words));
    else if (keyword === 'property')
      header.elements.at(-1)?.properties.push(parseProperty(words));
    else if (keyword === 'end_header') {
      if (ENCODINGS.includes(header.encoding)) return header;
      throw new ModelFormatError(
        'unsupportedVariant',
        `Encoding "${header.encoding}" is unknown`,
      );
    }
  }
  throw cursor.createError('end_header');
}
