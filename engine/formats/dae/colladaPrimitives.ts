import { ModelFormatError } from '../../../contracts/analysis';
import { ArrayBuilder } from '../../io/arrayBuilder';
import { triangulatePolygon, unrollStrip } from '../scene/triangulate';
import { createCornerReader } from '../scene/triangulateFaces';
import {
  findChild,
  findInput,
  listChildren,
  readNumbers,
} from './colladaDocument';

/** The faces of one child of a <mesh>, such as a <polylist>. */
export interface Primitive {
  element: Element;
  cornerCounts: Iterable<number>;
  /** The vertex of each corner. */
  vertexIndices: Float64Array;
  /** The color of each corner, if the primitive has its own COLOR input. */
  colorIndices?: Float64Array;
}

/** The number of corners in each <p> and <h>, in the file's order. */
type RingSizes = Map<Element, number>;

const FACE_PRIMITIVES = [
  'triangles',
  'polylist',
  'polygons',
  'tristrips',
  'trifans',
];

export function listFacePrimitives(mesh: Element | undefined): Element[] {
  return listChildren(mesh, ...FACE_PRIMITIVES).filter(primitive =>
    findInput(primitive, 'VERTEX'),
  );
}

function getOffset(input: Element | undefined): number {
  return Number(input?.getAttribute('offset') ?? 0);
}

/** Separates the VERTEX and COLOR indices, which a primitive interleaves with those of its other inputs. */
function readCorners(element: Element) {
  const stride =
    Math.max(0, ...listChildren(element, 'input').map(getOffset)) + 1;
  const vertexOffset = getOffset(findInput(element, 'VERTEX'));
  const colorInput = findInput(element, 'COLOR');
  const colorOffset = getOffset(colorInput);
  const vertexIndices = new ArrayBuilder(Float64Array, 16);
  const colorIndices = colorInput && new ArrayBuilder(Float64Array, 16);
  const ringSizes: RingSizes = new Map();
  for (const ring of Array.from(element.querySelectorAll('p, h'))) {
    const indices = readNumbers(ring);
    if (indices.length % stride !== 0) {
      throw new ModelFormatError(
        'damagedFile',
        `indexCount ${indices.length} is not a multiple of stride ${stride}`,
      );
    }
    ringSizes.set(ring, indices.length / stride);
    for (let start = 0; start < indices.length; start += stride) {
      vertexIndices.push(indices[start + vertexOffset]);
      colorIndices?.push(indices[start + colorOffset]);
    }
  }
  return {
    ringSizes,
    vertexIndices: vertexIndices.finish(),
    colorIndices: colorIndices?.finish(),
  };
}

function unrollFan(fan: number[]): number[] {
  return fan
    .slice(2)
    .flatMap((corner, index) => [fan[0], fan[index + 1], corner]);
}

/** Returns three corners per triangle of a <tristrips>, <trifans> or <polygons>. */
function triangulateRings(
  element: Element,
  ringSizes: RingSizes,
  mesh: { positions: Float64Array; vertexIndices: Float64Array },
): number[] {
  let cornerCount = 0;
  const cornersByRing = new Map(
    Array.from(ringSizes, ([ring, length]) => [
      ring,
      Array.from({ length }, () => cornerCount++),
    ]),
  );
  const getRings = (parent: Element, name: string) =>
    listChildren(parent, name).map(ring => cornersByRing.get(ring)!);
  if (element.localName === 'tristrips')
    return getRings(element, 'p').flatMap(unrollStrip);
  if (element.localName === 'trifans')
    return getRings(element, 'p').flatMap(unrollFan);

  const readCorner = createCornerReader(mesh);
  return listChildren(element, 'p', 'ph').flatMap(polygon => {
    const [outline = []] =
      polygon.localName === 'p'
        ? [cornersByRing.get(polygon)]
        : getRings(polygon, 'p');
    return outline.length < 3
      ? []
      : triangulatePolygon(outline, getRings(polygon, 'h'), readCorner);
  });
}

function createTriangleCounts(cornerCount: number): Uint8Array {
  return new Uint8Array(cornerCount / 3).fill(3);
}

export function readPrimitive(
  element: Element,
  positions: Float64Array,
): Primitive {
  const { ringSizes, vertexIndices, colorIndices } = readCorners(element);
  if (['triangles', 'polylist'].includes(element.localName)) {
    const cornerCounts =
      element.localName === 'polylist'
        ? readNumbers(findChild(element, 'vcount'))
        : createTriangleCounts(vertexIndices.length);
    return { element, cornerCounts, vertexIndices, colorIndices };
  }

  const corners = Float64Array.from(
    triangulateRings(element, ringSizes, { positions, vertexIndices }),
  );
  return {
    element,
    cornerCounts: createTriangleCounts(corners.length),
    vertexIndices: corners.map(corner => vertexIndices[corner]),
    colorIndices: colorIndices && corners.map(corner => colorIndices[corner]),
  };
}
