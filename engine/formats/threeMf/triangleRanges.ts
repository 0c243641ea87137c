import { gatherValues, reindexVertices } from '../../geometry/reindexVertices';
import { PROPERTY_STRIDE, type MeshData } from './meshScanner';
import type { SlicerVolume, VolumeRole } from './slicerSettings';

/** The triangles from start up to end. */
export interface TriangleRange {
  start: number;
  end: number;
  role: VolumeRole;
  /** From 1; 0 for the object's extruder. */
  extruder: number;
}

/** Divides a mesh into PrusaSlicer's volumes. Triangles that no volume claims are solid. */
export function listTriangleRanges(
  triangleCount: number,
  volumes: SlicerVolume[],
): TriangleRange[] {
  const ranges: TriangleRange[] = [];
  function extendRanges(
    requestedEnd: number,
    role: VolumeRole,
    extruder: number,
  ): void {
    const start = ranges.at(-1)?.end ?? 0;
    const end = Math.min(Math.floor(requestedEnd), triangleCount);
    if (end > start) ranges.push({ start, end, role, extruder });
  }

  const rangeVolumes = volumes
    .filter(volume => volume.lastTriangle >= volume.firstTriangle)
    .sort((first, second) => first.firstTriangle - second.firstTriangle);
  for (const { firstTriangle, lastTriangle, role, extruder } of rangeVolumes) {
    extendRanges(firstTriangle, 'solid', 0);
    extendRanges(lastTriangle + 1, role, extruder);
  }
  extendRanges(triangleCount, 'solid', 0);
  return ranges;
}

/** Returns the triangles of a range, with only the vertices that they use. */
export function sliceMesh(
  data: MeshData,
  { start, end }: TriangleRange,
): MeshData {
  if (3 * (end - start) === data.indices.length) return data;
  const { indices, sourceVertices } = reindexVertices(
    data.indices.subarray(3 * start, 3 * end),
    data.positions.length / 3,
  );
  return {
    indices,
    positions: gatherValues(data.positions, sourceVertices, 3),
    properties:
      data.properties &&
      data.properties.subarray(PROPERTY_STRIDE * start, PROPERTY_STRIDE * end),
  };
}
