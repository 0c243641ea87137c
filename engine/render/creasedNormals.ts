/** Faces that meet at a greater angle keep a hard edge. */
const CREASE_COSINE = Math.cos((32 * Math.PI) / 180);
/** Smoothing costs valence² per vertex, so the center of a large fan keeps its face normals. */
const MAX_VALENCE = 96;
const NO_CORNER = -1;

/** Links the corners that share a position into lists, and returns the lists' heads and links. */
function groupCorners(positions: Float32Array) {
  const cornerCount = positions.length / 3;
  const bits = new Int32Array(
    positions.buffer,
    positions.byteOffset,
    positions.length,
  );
  const slotBitCount = Math.ceil(Math.log2(cornerCount + 1)) + 1;
  const slotMask = 2 ** slotBitCount - 1;
  const firstCorners = new Int32Array(slotMask + 1).fill(NO_CORNER);
  const nextCorners = new Int32Array(cornerCount);

  for (let corner = 0; corner < cornerCount; corner++) {
    const offset = corner * 3;
    let hash = 0;
    for (let axis = 0; axis < 3; axis++) {
      // The shift drops the sign bit, so that -0 hashes as 0.
      hash = Math.imul(hash ^ (bits[offset + axis] << 1), 0x9e3779b1);
      hash ^= hash >>> 15;
    }
    let slot = hash & slotMask;
    while (firstCorners[slot] !== NO_CORNER) {
      const otherOffset = firstCorners[slot] * 3;
      if (
        positions[otherOffset] === positions[offset] &&
        positions[otherOffset + 1] === positions[offset + 1] &&
        positions[otherOffset + 2] === positions[offset + 2]
      ) {
        break;
      }
      slot = (slot + 1) & slotMask;
    }
    nextCorners[corner] = firstCorners[slot];
    firstCorners[slot] = corner;
  }
  return { firstCorners, nextCorners };
}

/** Returns each face's unit normal, and each corner's weight: face area × corner angle. */
function measureFaces(positions: Float32Array) {
  const cornerCount = positions.length / 3;
  const faceNormals = new Float32Array(cornerCount);
  const cornerWeights = new Float32Array(cornerCount);

  for (let corner = 0; corner < cornerCount; corner += 3) {
    const offset = corner * 3;
    const ux = positions[offset + 3] - positions[offset];
    const uy = positions[offset + 4] - positions[offset + 1];
    const uz = positions[offset + 5] - positions[offset + 2];
    const vx = positions[offset + 6] - positions[offset];
    const vy = positions[offset + 7] - positions[offset + 1];
    const vz = positions[offset + 8] - positions[offset + 2];
    const nx = uy * vz - uz * vy;
    const ny = uz * vx - ux * vz;
    const nz = ux * vy - uy * vx;
    const doubleArea = Math.sqrt(nx * nx + ny * ny + nz * nz);
    if (doubleArea === 0) {
      continue;
    }
    faceNormals[corner] = nx / doubleArea;
    faceNormals[corner + 1] = ny / doubleArea;
    faceNormals[corner + 2] = nz / doubleArea;

    const uDotV = ux * vx + uy * vy + uz * vz;
    const uDotU = ux * ux + uy * uy + uz * uz;
    const firstAngle = Math.atan2(doubleArea, uDotV);
    const secondAngle = Math.atan2(doubleArea, uDotU - uDotV);
    cornerWeights[corner] = doubleArea * firstAngle;
    cornerWeights[corner + 1] = doubleArea * secondAngle;
    cornerWeights[corner + 2] =
      doubleArea * (Math.PI - firstAngle - secondAngle);
  }
  return { faceNormals, cornerWeights };
}

/**
 * Returns one normal per corner of unindexed triangles, as three signed 16-bit fractions. Curved
 * surfaces are smooth and creases stay hard. A degenerate triangle gets zero normals.
 */
export function computeCreasedNormals(positions: Float32Array): Int16Array {
  const { firstCorners, nextCorners } = groupCorners(positions);
  const { faceNormals, cornerWeights } = measureFaces(positions);
  const normals = new Int16Array(positions.length);
  const group: number[] = [];

  function writeNormal(corner: number, neighborCount: number): void {
    const face = corner - (corner % 3);
    const faceX = faceNormals[face];
    const faceY = faceNormals[face + 1];
    const faceZ = faceNormals[face + 2];
    let x = neighborCount === 0 ? faceX : 0;
    let y = neighborCount === 0 ? faceY : 0;
    let z = neighborCount === 0 ? faceZ : 0;
    for (let index = 0; index < neighborCount; index++) {
      const neighbor = group[index];
      const neighborFace = neighbor - (neighbor % 3);
      const otherX = faceNormals[neighborFace];
      const otherY = faceNormals[neighborFace + 1];
      const otherZ = faceNormals[neighborFace + 2];
      if (faceX * otherX + faceY * otherY + faceZ * otherZ > CREASE_COSINE) {
        x += otherX * cornerWeights[neighbor];
        y += otherY * cornerWeights[neighbor];
        z += otherZ * cornerWeights[neighbor];
      }
    }
    const scale = 32767 / (Math.sqrt(x * x + y * y + z * z) || 1);
    normals[corner * 3] = x * scale;
    normals[corner * 3 + 1] = y * scale;
    normals[corner * 3 + 2] = z * scale;
  }

  for (let slot = 0; slot < firstCorners.length; slot++) {
    let valence = 0;
    let corner = firstCorners[slot];
    for (; corner !== NO_CORNER; corner = nextCorners[corner]) {
      group[valence++] = corner;
    }
    for (let index = 0; index < valence; index++) {
      writeNormal(group[index], valence > MAX_VALENCE ? 0 : valence);
    }
  }
  return normals;
}
