import type { Vector3 } from 'three';
import { ModelFormatError } from '../../../contracts/analysis';
import { triangulatePolygon, unrollStrip } from '../scene/triangulate';
import {
  createCornerReader,
  triangulateFaces,
} from '../scene/triangulateFaces';
import {
  findChild,
  listChildren,
  readNumbers,
  type ColladaDocument,
} from './colladaDocument';
import { readPositions, replacePositions } from './colladaPositions';

const FACE_PRIMITIVES = [
  'triangles',
  'polylist',
  'polygons',
  'tristrips',
  'trifans',
];

function findInput(
  parent: Element | undefined,
  semantic: string,
): Element | undefined {
  return listChildren(parent, 'input').find(
    input => input.getAttribute('semantic') === semantic,
  );
}

function getOffset(input: Element | undefined): number {
  return Number(input?.getAttribute('offset') ?? 0);
}

/** Returns three corners per triangle. ringsByElement holds the corners of each <p> and <h>. */
function triangulatePrimitive(
  primitive: Element,
  ringsByElement: Map<Element, number[]>,
  mesh: { positions: Float64Array; vertexIndices: Float64Array },
): ArrayLike<number> {
  const rings = [...ringsByElement.values()];
  const getRings = (parent: Element, name: string) =>
    listChildren(parent, name).map(ring => ringsByElement.get(ring)!);
  switch (primitive.localName) {
    case 'tristrips':
      return rings.flatMap(unrollStrip);
    case 'trifans':
      return rings.flatMap(fan =>
        fan
          .slice(2)
          .flatMap((corner, index) => [fan[0], fan[index + 1], corner]),
      );
    case 'polygons':
      return listChildren(primitive, 'p', 'ph').flatMap(polygon => {
        const [outline = []] =
          polygon.localName === 'p'
            ? [ringsByElement.get(polygon)]
            : getRings(polygon, 'p');
        return outline.length < 3
          ? []
          : triangulatePolygon(
              outline,
              getRings(polygon, 'h'),
              createCornerReader(mesh),
            );
      });
    case 'polylist':
      return triangulateFaces({
        ...mesh,
        cornerCounts: readNumbers(findChild(primitive, 'vcount')),
      }).corners;
    default:
      return triangulateFaces({
        ...mesh,
        cornerCounts: new Uint8Array(mesh.vertexIndices.length / 3).fill(3),
      }).corners;
  }
}

/** Returns a <triangles> element with the primitive's faces, positions and colors. */
function convertPrimitive(
  primitive: Element,
  positions: Float64Array,
): Element {
  const stride =
    Math.max(0, ...listChildren(primitive, 'input').map(getOffset)) + 1;
  const lists = Array.from(primitive.querySelectorAll('p, h'), element => ({
    element,
    indices: readNumbers(element),
  }));
  const indices = new Float64Array(
    lists.reduce((sum, list) => sum + list.indices.length, 0),
  );
  const ringsByElement = new Map<Element, number[]>();
  let cornerCount = 0;
  for (const list of lists) {
    if (list.indices.length % stride !== 0) {
      throw new ModelFormatError(
        'damagedFile',
        `indexCount ${list.indices.length} is not a multiple of stride ${stride}`,
      );
    }
    indices.set(list.indices, cornerCount * stride);
    ringsByElement.set(
      list.element,
      Array.from({ length: list.indices.length / stride }, () => cornerCount++),
    );
  }
  const getIndex = (corner: number, offset: number) =>
    indices[corner * stride + offset];

  const inputs = ['VERTEX', 'COLOR'].flatMap(
    semantic => findInput(primitive, semantic) ?? [],
  );
  const offsets = inputs.map(getOffset);
  const vertexIndices = new Float64Array(cornerCount).map((_, corner) =>
    getIndex(corner, offsets[0]),
  );
  const corners = Array.from(
    triangulatePrimitive(primitive, ringsByElement, {
      positions,
      vertexIndices,
    }),
  );
  const invalidCorner = corners.find(
    corner => positions[vertexIndices[corner] * 3 + 2] === undefined,
  );
  if (invalidCorner !== undefined) {
    throw new ModelFormatError(
      'damagedFile',
      `vertexIndex ${vertexIndices[invalidCorner]} is outside vertexCount ${positions.length / 3}`,
    );
  }

  const createElement = (name: string) =>
    primitive.ownerDocument.createElementNS(primitive.namespaceURI, name);
  const triangles = createElement('triangles');
  triangles.setAttribute('count', String(corners.length / 3));
  triangles.setAttribute(
    'material',
    primitive.getAttribute('material') || 'unbound',
  );
  inputs.forEach((input, offset) =>
    triangles.appendChild(input).setAttribute('offset', String(offset)),
  );
  const outputIndices: number[] = [];
  for (const corner of corners) {
    for (const offset of offsets) outputIndices.push(getIndex(corner, offset));
  }
  triangles.appendChild(createElement('p')).textContent =
    outputIndices.join(' ');
  return triangles;
}

function listFacePrimitives(mesh: Element | undefined): Element[] {
  return listChildren(mesh, ...FACE_PRIMITIVES).filter(primitive =>
    findInput(primitive, 'VERTEX'),
  );
}

/** False for a spline, and for a mesh that is empty or has only lines. */
export function hasFaces(geometry: Element): boolean {
  return listFacePrimitives(findChild(geometry, 'mesh')).some(primitive =>
    primitive.querySelector('p'),
  );
}

/**
 * Rewrites a <mesh> to hold only <triangles> and the sources that they use. ColladaLoader skips
 * strips, fans and polygons with holes, and splits concave quadrilaterals wrongly.
 * Returns the origin that the positions are then relative to.
 */
export function convertToTriangles(
  mesh: Element,
  document: ColladaDocument,
): Vector3 {
  const vertices = findChild(mesh, 'vertices');
  const positionSource = document.getTarget(
    findInput(vertices, 'POSITION'),
    'source',
    'source',
  );
  const positions = readPositions(positionSource);

  const primitives = listFacePrimitives(mesh).map(primitive =>
    convertPrimitive(primitive, positions),
  );
  const vertexInputs = ['POSITION', 'COLOR'].flatMap(
    semantic => findInput(vertices, semantic) ?? [],
  );
  vertices!.replaceChildren(...vertexInputs);
  const sourceUrls = [
    ...vertexInputs,
    ...primitives.flatMap(primitive => listChildren(primitive, 'input')),
  ].map(input => input.getAttribute('source'));
  const sources = listChildren(mesh, 'source').filter(source =>
    sourceUrls.includes(`#${source.getAttribute('id')}`),
  );
  mesh.replaceChildren(...sources, vertices!, ...primitives);
  return replacePositions(positionSource, positions);
}
