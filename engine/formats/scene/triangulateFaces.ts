import { ModelFormatError } from '../../../contracts/analysis';
import { checkTriangleCount } from '../../limits';
import type { PolygonMesh } from './polygonMesh';
import {
  findQuadDiagonal,
  triangulatePolygon,
  type CornerReader,
} from './triangulate';

export interface Triangulation {
  /** Three corners per triangle, counterclockwise. */
  corners: Uint32Array;
  /** The face of each triangle. */
  faces: Uint32Array;
}

function checkVertices({ positions, vertexIndices }: PolygonMesh): void {
  const vertexCount = Math.floor(positions.length / 3);
  for (let corner = 0; corner < vertexIndices.length; corner++) {
    const vertexIndex = vertexIndices[corner];
    if (!(
      Number.isInteger(vertexIndex) &&
      vertexIndex >= 0 &&
      vertexIndex < vertexCount
    )) {
      throw new ModelFormatError(
        'damagedFile',
        `vertexIndex ${vertexIndex} is outside vertexCount ${vertexCount}`,
      );
    }
    const offset = vertexIndex * 3;
    if (
      !Number.isFinite(
        Math.fround(
          positions[offset] + positions[offset + 1] + positions[offset + 2],
        ),
      )
    ) {
      throw new ModelFormatError(
        'damagedFile',
        `vertexIndex ${vertexIndex} has a coordinate that is not finite`,
      );
    }
  }
}

function countTriangles({ cornerCounts, vertexIndices }: PolygonMesh): number {
  let cornerCount = 0;
  let triangleCount = 0;
  for (let face = 0; face < cornerCounts.length; face++) {
    cornerCount += cornerCounts[face] >= 0 ? cornerCounts[face] : NaN;
    triangleCount += Math.max(cornerCounts[face] - 2, 0);
  }
  if (cornerCount !== vertexIndices.length) {
    throw new ModelFormatError(
      'damagedFile',
      `The faces have cornerCount ${cornerCount}, but indexCount is ${vertexIndices.length}`,
    );
  }
  checkTriangleCount(triangleCount);
  return triangleCount;
}

export function createCornerReader({
  positions,
  vertexIndices,
}: Pick<PolygonMesh, 'positions' | 'vertexIndices'>): CornerReader {
  return (corner, target) =>
    target.fromArray(positions, vertexIndices[corner] * 3);
}

/** Validates the mesh and splits its faces. A face with fewer than three corners has no triangle. */
export function triangulateFaces(mesh: PolygonMesh): Triangulation {
  const { cornerCounts, isClockwise } = mesh;
  const faces = new Uint32Array(countTriangles(mesh));
  const corners = new Uint32Array(faces.length * 3);
  checkVertices(mesh);
  const readCorner = createCornerReader(mesh);
  const holeFaces = mesh.holeFaces && new Set(Array.from(mesh.holeFaces));

  let triangleCount = 0;
  function addTriangle(face: number, a: number, b: number, c: number): void {
    corners[triangleCount * 3] = a;
    corners[triangleCount * 3 + 1] = isClockwise ? c : b;
    corners[triangleCount * 3 + 2] = isClockwise ? b : c;
    faces[triangleCount++] = face;
  }

  for (
    let face = 0, first = 0;
    face < cornerCounts.length;
    first += cornerCounts[face++]
  ) {
    if (holeFaces?.has(face)) continue;
    const cornerCount = cornerCounts[face];
    if (cornerCount === 3) {
      addTriangle(face, first, first + 1, first + 2);
    } else if (cornerCount === 4) {
      const shift = findQuadDiagonal(first, readCorner);
      const start = first + shift;
      addTriangle(face, start, start + 1, start + 2);
      addTriangle(face, start, start + 2, first + ((shift + 3) % 4));
    } else if (cornerCount > 4) {
      const outline = Array.from(
        { length: cornerCount },
        (_, index) => first + index,
      );
      const triangles = triangulatePolygon(outline, [], readCorner);
      for (let index = 0; index < triangles.length; index += 3) {
        addTriangle(
          face,
          triangles[index],
          triangles[index + 1],
          triangles[index + 2],
        );
      }
    }
  }
  return {
    corners: corners.subarray(0, triangleCount * 3),
    faces: faces.subarray(0, triangleCount),
  };
}
