import { Triangle, Vector3 } from 'three';
import { findLocalOrigin } from '../formats/scene/localOrigin';
import { forEachWorldBatch } from '../geometry/worldBatches';
import {
  getInstancedTriangleCount,
  getTriangleCount,
  type Mesh,
  type Model,
} from '../model';
import {
  computeWorldBounds,
  listTriangleInstances,
  OUTPUT_CHUNK_SIZE,
  type WriteStep,
} from './modelWriter';

/** A header that starts with "solid" would make some programs read the file as text. */
const HEADER_TEXT = 'Binary STL in millimeters, written by Meshfolio';
const HEADER_SIZE = 80;
const TRIANGLE_SIZE = 50;
const CHUNK_TRIANGLE_COUNT = OUTPUT_CHUNK_SIZE / TRIANGLE_SIZE;

const triangle = new Triangle();
const normal = new Vector3();

function encodeHeader(triangleCount: number): Uint8Array {
  const header = new Uint8Array(HEADER_SIZE + 4);
  header.set(new TextEncoder().encode(HEADER_TEXT.padEnd(HEADER_SIZE)));
  new DataView(header.buffer).setUint32(HEADER_SIZE, triangleCount, true);
  return header;
}

function sliceTriangles(mesh: Mesh, start: number, count: number): Mesh {
  return mesh.indices
    ? {
        ...mesh,
        indices: mesh.indices.subarray(start * 3, (start + count) * 3),
      }
    : {
        ...mesh,
        positions: mesh.positions.subarray(start * 9, (start + count) * 9),
      };
}

function encodeTriangles(
  mesh: Mesh,
  transform: number[],
  origin: Vector3,
  target: DataView,
): void {
  let offset = 0;
  function writeVector({ x, y, z }: Vector3): void {
    target.setFloat32(offset, x, true);
    target.setFloat32(offset + 4, y, true);
    target.setFloat32(offset + 8, z, true);
    offset += 12;
  }
  forEachWorldBatch(mesh, transform, corners => {
    for (let start = 0; start < corners.length; start += 9) {
      triangle.a.fromArray(corners, start).sub(origin);
      triangle.b.fromArray(corners, start + 3).sub(origin);
      triangle.c.fromArray(corners, start + 6).sub(origin);
      writeVector(triangle.getNormal(normal));
      writeVector(triangle.a);
      writeVector(triangle.b);
      writeVector(triangle.c);
      offset += 2;
    }
  });
}

/** Writes binary STL in millimeters, Z up, with every instance's transform applied. */
export function* writeStl(model: Model): Generator<WriteStep> {
  const totalCount = getInstancedTriangleCount(model);
  const { minimum, maximum } = computeWorldBounds(model);
  const origin = findLocalOrigin([...minimum, ...maximum]);
  yield { fraction: 0, bytes: encodeHeader(totalCount) };

  let writtenCount = 0;
  let chunk = new Uint8Array();
  for (const { meshIndex, transform } of listTriangleInstances(model)) {
    const mesh = model.meshes[meshIndex];
    for (let start = 0; start < getTriangleCount(mesh);) {
      const filledCount = writtenCount % CHUNK_TRIANGLE_COUNT;
      if (filledCount === 0)
        chunk = new Uint8Array(
          Math.min(CHUNK_TRIANGLE_COUNT, totalCount - writtenCount) *
            TRIANGLE_SIZE,
        );
      const count = Math.min(
        getTriangleCount(mesh) - start,
        CHUNK_TRIANGLE_COUNT - filledCount,
      );
      encodeTriangles(
        sliceTriangles(mesh, start, count),
        transform,
        origin,
        new DataView(chunk.buffer, filledCount * TRIANGLE_SIZE),
      );
      start += count;
      writtenCount += count;
      if ((filledCount + count) * TRIANGLE_SIZE === chunk.length)
        yield { fraction: writtenCount / totalCount, bytes: chunk };
    }
  }
}
