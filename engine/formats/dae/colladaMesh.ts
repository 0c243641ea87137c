import { ModelFormatError } from '../../../contracts/analysis';
import { ArrayBuilder } from '../../io/arrayBuilder';
import type { PolygonMesh } from '../scene/polygonMesh';
import { readVertexColors } from './colladaColors';
import {
  findChild,
  findInput,
  listChildren,
  readNumbers,
  type ColladaDocument,
} from './colladaDocument';
import { listFacePrimitives, readPrimitive } from './colladaPrimitives';

export interface ColladaMesh extends PolygonMesh {
  /** The name by which an instance binds the material of each of materialIndices. */
  materialSymbols: (string | null)[];
}

/** Returns three coordinates per vertex. An accessor can start at an offset, and skips its unnamed <param>s. */
function readPositions(source: Element): Float64Array {
  const values = readNumbers(findChild(source, 'float_array'));
  const accessor = findChild(source, 'technique_common', 'accessor');
  const stride = Number(accessor?.getAttribute('stride') ?? 3);
  const offset = Number(accessor?.getAttribute('offset') ?? 0);
  if (values.length === 0 || (stride === 3 && offset === 0)) return values;

  const columns = listChildren(accessor, 'param').flatMap((param, column) =>
    param.hasAttribute('name') ? [column] : [],
  );
  if (columns.length < 3 || stride < columns.length) {
    throw new ModelFormatError(
      'unsupportedVariant',
      `Positions have ${columns.length} named parameters and stride ${stride}`,
    );
  }
  const vertexCount = Math.ceil((values.length - offset - columns[2]) / stride);
  return new Float64Array(vertexCount * 3).map(
    (_, index) =>
      values[offset + Math.floor(index / 3) * stride + columns[index % 3]],
  );
}

/** False for a spline, and for a mesh that is empty or has only lines. */
export function hasFaces(geometry: Element): boolean {
  return listFacePrimitives(findChild(geometry, 'mesh')).some(primitive =>
    primitive.querySelector('p'),
  );
}

/** Merges the primitives of a <geometry>, which share its vertices. */
export function readMesh(
  document: ColladaDocument,
  geometry: Element,
): ColladaMesh {
  const mesh = findChild(geometry, 'mesh');
  const vertices = findChild(mesh, 'vertices');
  const positions = readPositions(
    document.getTarget(findInput(vertices, 'POSITION'), 'source', 'source'),
  );
  const primitives = listFacePrimitives(mesh).map(element =>
    readPrimitive(element, positions),
  );

  const cornerCounts = new ArrayBuilder(Float64Array, 16);
  const vertexIndices = new ArrayBuilder(Float64Array, 16);
  const materialIndices = new ArrayBuilder(Uint32Array, 16);
  primitives.forEach((primitive, materialIndex) => {
    for (const cornerCount of primitive.cornerCounts) {
      cornerCounts.push(cornerCount);
      materialIndices.push(materialIndex);
    }
    for (const index of primitive.vertexIndices) vertexIndices.push(index);
  });
  return {
    // A mesh without faces is empty, not a point cloud.
    positions: cornerCounts.length > 0 ? positions : [],
    cornerCounts: cornerCounts.finish(),
    vertexIndices: vertexIndices.finish(),
    colors: readVertexColors(document, vertices, primitives),
    materialIndices: materialIndices.finish(),
    materialSymbols: primitives.map(({ element }) =>
      element.getAttribute('material'),
    ),
  };
}
