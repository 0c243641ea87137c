import { ModelFormatError } from '../../../contracts/analysis';
import { BinaryCursor, type NumberType } from '../../io/binaryCursor';
import { ArrayBuilder } from '../../io/arrayBuilder';
import { isWordByte, TextCursor } from '../../io/textCursor';
import type { Model } from '../../model';
import { normalizeColors } from '../scene/colors';
import type { MeshAttribute, PolygonMesh } from '../scene/polygonMesh';
import { buildSingleMeshModel } from '../scene/sceneBuilder';
import { unrollStrip } from '../scene/triangulate';
import { readPlyHeader, type PlyElement } from './plyHeader';

type ValueReader = (type: NumberType) => number;

/** The properties of one element that a model needs. */
interface ElementData {
  positions: Float64Array;
  colors: Float32Array;
  listLengths: Int32Array;
  listIndices: Int32Array;
}

const POSITION_NAMES = [/^x$/, /^y$/, /^z$/];
const COLOR_NAMES = [
  /^(diffuse_)?r(ed)?$/,
  /^(diffuse_)?g(reen)?$/,
  /^(diffuse_)?b(lue)?$/,
];
const INDEX_LIST_NAME = /^vertex_ind(ex|ices)$/;
const STRIP_SEPARATOR = -1;

function createTextReader(cursor: TextCursor): ValueReader {
  return () => {
    cursor.skipWhitespace();
    const start = cursor.offset;
    const value = cursor.readNumber();
    if (!Number.isNaN(value) && !isWordByte(cursor.peekByte())) return value;
    if (/nan|inf/i.test(cursor.readWhile(isWordByte))) return NaN;
    cursor.offset = start;
    throw cursor.createError('a number');
  };
}

/** Returns the index of the property for each name, or none unless all are present. */
function findColumns({ properties }: PlyElement, names: RegExp[]): number[] {
  const columns = names.map(pattern =>
    properties.findIndex(({ name }) => pattern.test(name)),
  );
  return columns.includes(-1) ? [] : columns;
}

function readElement(element: PlyElement, readValue: ValueReader): ElementData {
  const { properties, rowCount } = element;
  const positionColumns = findColumns(element, POSITION_NAMES);
  const colorColumns = findColumns(element, COLOR_NAMES);
  const [indexColumn] = findColumns(element, [INDEX_LIST_NAME]);
  // The lists grow with the data, since rowCount may be wrong by any amount.
  const positions = new ArrayBuilder(Float64Array);
  const colors = new ArrayBuilder(Float32Array);
  const listLengths = new ArrayBuilder(Int32Array);
  const listIndices = new ArrayBuilder(Int32Array);

  const row = new Float64Array(properties.length);
  for (let rowIndex = 0; rowIndex < rowCount && row.length > 0; rowIndex++) {
    for (let column = 0; column < properties.length; column++) {
      const { type, lengthType } = properties[column];
      row[column] = readValue(lengthType ?? type);
      if (!lengthType) continue;
      if (column === indexColumn) listLengths.push(row[column]);
      for (let index = 0; index < row[column]; index++) {
        const value = readValue(type);
        if (column === indexColumn) listIndices.push(value);
      }
    }
    for (const column of positionColumns) positions.push(row[column]);
    for (const column of colorColumns) colors.push(row[column]);
  }
  return {
    positions: positions.finish(),
    colors: colors.finish(),
    listLengths: listLengths.finish(),
    listIndices: listIndices.finish(),
  };
}

function getColors(
  data: ElementData | undefined,
  scope: 'vertex' | 'face',
): MeshAttribute | undefined {
  if (!data?.colors.length) return undefined;
  return { scope, values: normalizeColors(data.colors), stride: 3 };
}

function getStripFaces({
  listLengths,
  listIndices,
}: ElementData): Pick<PolygonMesh, 'cornerCounts' | 'vertexIndices'> {
  const strips: number[][] = [];
  let offset = 0;
  for (const length of listLengths) {
    strips.push([]);
    for (const index of listIndices.subarray(offset, (offset += length))) {
      if (index === STRIP_SEPARATOR) strips.push([]);
      else strips.at(-1)!.push(index);
    }
  }
  const vertexIndices = strips.flatMap(unrollStrip);
  return {
    vertexIndices,
    cornerCounts: new Uint8Array(vertexIndices.length / 3).fill(3),
  };
}

export function readPly(bytes: Uint8Array): Model {
  const text = new TextCursor(bytes);
  const { encoding, elements } = readPlyHeader(text);
  const binary = new BinaryCursor(
    bytes,
    text.offset,
    encoding === 'binary_little_endian',
  );
  const readValue: ValueReader =
    encoding === 'ascii'
      ? createTextReader(text)
      : type => binary.readNumber(type);

  const dataByName = new Map<string, ElementData>();
  for (const element of elements) {
    const data = readElement(element, readValue);
    if (
      element.name === 'face' &&
      data.listLengths.length !== element.rowCount
    ) {
      throw new ModelFormatError(
        'unsupportedVariant',
        'Element "face" has no vertex_indices list',
      );
    }
    dataByName.set(element.name, data);
  }

  const vertices = dataByName.get('vertex');
  const faces = dataByName.get('face');
  const strips = dataByName.get('tristrips');
  return buildSingleMeshModel({
    positions: vertices?.positions ?? [],
    cornerCounts: faces?.listLengths ?? [],
    vertexIndices: faces?.listIndices ?? [],
    ...(strips && !faces?.listLengths.length && getStripFaces(strips)),
    colors: getColors(vertices, 'vertex') ?? getColors(faces, 'face'),
  });
}
