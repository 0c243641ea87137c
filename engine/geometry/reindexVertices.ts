import { ArrayBuilder } from '../io/arrayBuilder';

interface ReindexedVertices {
  indices: Uint32Array;
  /** The original index of each new vertex. */
  sourceVertices: Int32Array;
  /** The corner key of each new vertex. */
  vertexKeys: Int32Array;
}

/**
 * Renumbers the vertices that indices uses, leaving out the others. A vertex is duplicated where
 * its corners differ in cornerKeys, such as a color per corner.
 */
export function reindexVertices(
  indices: Uint32Array,
  vertexCount: number,
  cornerKeys?: Int32Array,
): ReindexedVertices {
  const latestCopies = new Int32Array(vertexCount).fill(-1);
  const sourceVertices = new ArrayBuilder(Int32Array);
  const vertexKeys = new ArrayBuilder(Int32Array);
  const newIndices = indices.map((vertex, corner) => {
    const key = cornerKeys ? cornerKeys[corner] : 0;
    const copy = latestCopies[vertex];
    if (copy < 0 || vertexKeys.values[copy] !== key) {
      latestCopies[vertex] = sourceVertices.length;
      sourceVertices.push(vertex);
      vertexKeys.push(key);
    }
    return latestCopies[vertex];
  });
  return {
    indices: newIndices,
    sourceVertices: sourceVertices.finish(),
    vertexKeys: vertexKeys.finish(),
  };
}

/** Returns the tuples of values, each of length stride, that tupleIndices lists. */
export function gatherValues<
  Values extends Float32Array | Int32Array | Uint32Array | Uint8Array,
>(values: Values, tupleIndices: Int32Array, stride: number): Values {
  const ArrayType = values.constructor as new (length: number) => Values;
  const gathered = new ArrayType(tupleIndices.length * stride);
  for (let target = 0; target < tupleIndices.length; target++) {
    for (let component = 0; component < stride; component++) {
      gathered[target * stride + component] =
        values[tupleIndices[target] * stride + component];
    }
  }
  return gathered;
}
