import { ModelFormatError } from '../../../contracts/analysis';
import { ArrayBuilder } from '../../io/arrayBuilder';
import { TextCursor } from '../../io/textCursor';
import type { Model } from '../../model';
import { normalizeColors } from '../scene/colors';
import type { MeshAttribute, PolygonMesh } from '../scene/polygonMesh';
import { buildSingleMeshModel } from '../scene/sceneBuilder';
import { unrollStrip } from '../scene/triangulate';
import { openPlyBody, type PlyBody } from './plyBody';
import { readPlyHeader, type PlyElement } from './plyHeader';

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

/** Returns the index of the property for each name, or none unless all are present. */
function findColumns({ properties }: PlyElement, names: RegExp[]): number[] {
  const columns = names.map(pattern =>
    properties.findIndex(({ name }) => pattern.test(name)),
  );
  return columns.includes(-1) ? [] : columns;
}

/** Makes it safe to allocate for rowCount, which a damaged header may overstate by any amount. */
function checkRowCount(
  { name, rowCount, properties }: PlyElement,
  body: PlyBody,
): void {
  const minRowSize = properties.reduce(
    (size, { type, lengthType }) => size + body.getMinSize(lengthType ?? type),
    0,
  );
  if (rowCount * minRowSize > body.remainingByteCount) {
    throw new ModelFormatError(
      'truncatedFile',
      `Element "${name}" with rowCount ${rowCount} does not fit in the rest of the file`,
    );
  }
}

function readElement(element: PlyElement, body: PlyBody): ElementData {
  checkRowCount(element, body);
  const { properties, rowCount } = element;
  const positionColumns = findColumns(element, POSITION_NAMES);
  const colorColumns = findColumns(element, COLOR_NAMES);
  const indexColumn = properties.findIndex(
    ({ name, lengthType }) => lengthType && INDEX_LIST_NAME.test(name),
  );
  const positions = new Float64Array(rowCount * positionColumns.length);
  const colors = new Float32Array(rowCount * colorColumns.length);
  const listLengths = new Int32Array(indexColumn < 0 ? 0 : rowCount);
  // Most faces are triangles.
  const listIndices = new ArrayBuilder(Int32Array, listLengths.length * 3);

  const row = new Float64Array(properties.length);
  for (let rowIndex = 0; rowIndex < rowCount && row.length > 0; rowIndex++) {
    for (let column = 0; column < properties.length; column++) {
      const { type, lengthType } = properties[column];
      if (!lengthType) {
        row[column] = body.readNumber(type);
        continue;
      }
      const length = body.readNumber(lengthType);
      if (column === indexColumn) listLengths[rowIndex] = length;
      for (let index = 0; index < length; index++) {
        const value = body.readNumber(type);
        if (column === indexColumn) listIndices.push(value);
      }
    }
    body.finishRow?.();
    for (let axis = 0; axis < positionColumns.length; axis++)
      positions[rowIndex * 3 + axis] = row[positionColumns[axis]];
    for (let channel = 0; channel < colorColumns.length; channel++)
      colors[rowIndex * 3 + channel] = row[colorColumns[channel]];
  }
  return { positions, colors, listLengths, listIndices: listIndices.finish() };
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
  const body = openPlyBody(text, encoding);

  const dataByName = new Map<string, ElementData>();
  for (const element of elements) {
    const data = readElement(element, body);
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
