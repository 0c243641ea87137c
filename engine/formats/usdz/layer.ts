import { getOrCreate } from '../scene/getOrCreate';
import type { ListEdits } from './listEdits';

/** Tuples and numeric arrays are flat. A quaternion is x, y, z, w. Null is a blocked value. */
export type UsdValue =
  null | boolean | number | string | string[] | ArrayLike<number>;

/** The target of a reference, payload, inherit or specialize arc. */
export interface ArcTarget {
  /** Empty for a prim of the same layer stack. */
  assetPath: string;
  /** Empty for the asset's default prim. */
  primPath: string;
}

export type ArcKind = 'inherits' | 'references' | 'payload' | 'specializes';

export interface PropertySpec {
  typeName?: string;
  /** The first time sample, or else the default; undefined when the layer gives neither. */
  value?: UsdValue;
  /** The targets of a relationship or the sources of a connection. */
  targetPaths?: ListEdits<string>;
  interpolation?: string;
}

/** What one layer says about a prim or a variant. */
export interface PrimSpec {
  specifier: 'def' | 'over' | 'class';
  typeName?: string;
  metadata: Map<string, unknown>;
  arcs: Partial<Record<ArcKind, ListEdits<ArcTarget>>>;
  /** The instances that a PointInstancer leaves out. */
  inactiveIds?: ListEdits<number>;
  variantSelections: Map<string, string>;
  variantSets: Map<string, Map<string, PrimSpec>>;
  properties: Map<string, PropertySpec>;
  children: Map<string, PrimSpec>;
}

export function createPrimSpec(): PrimSpec {
  return {
    specifier: 'over',
    metadata: new Map(),
    arcs: {},
    variantSelections: new Map(),
    variantSets: new Map(),
    properties: new Map(),
    children: new Map(),
  };
}

export function getVariant(
  spec: PrimSpec,
  setName: string,
  variantName: string,
): PrimSpec {
  const variants = getOrCreate(
    spec.variantSets,
    setName,
    () => new Map<string, PrimSpec>(),
  );
  return getOrCreate(variants, variantName, createPrimSpec);
}

/** Resolves "." and ".." in a slash-separated path, and returns its names. */
export function splitPath(path: string): string[] {
  const names: string[] = [];
  for (const name of path.split('/')) {
    if (name === '..') names.pop();
    else if (name !== '' && name !== '.') names.push(name);
  }
  return names;
}
