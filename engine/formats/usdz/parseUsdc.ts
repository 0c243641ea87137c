import { getOrCreate } from '../scene/getOrCreate';
import { CrateParser } from './crateParser';
import {
  createPrimSpec,
  getVariant,
  type ArcTarget,
  type PrimSpec,
  type PropertySpec,
  type UsdValue,
} from './layer';
import { mapListEdits, type ListEdits } from './listEdits';

interface PrimFields {
  specifier?: number;
  typeName?: string;
  references?: ListEdits<ArcTarget>;
  payload?: ListEdits<ArcTarget>;
  inheritPaths?: ListEdits<string>;
  specializes?: ListEdits<string>;
  inactiveIds?: ListEdits<number>;
  variantSelection?: Record<string, string>;
}

interface PropertyFields {
  typeName?: string;
  default?: UsdValue;
  timeSamples?: { values: UsdValue[] };
  targetPaths?: ListEdits<string>;
  connectionPaths?: ListEdits<string>;
  interpolation?: string;
}

const SPECIFIERS = ['def', 'over', 'class'] as const;
const PROPERTY_SPEC_TYPES = [1, 8];
const PRIM_SPEC_TYPES = [6, 7, 10];

/** The parser writes a variant as a path element of its own: /Chair/{color=red}/Seat. */
function getSpec(root: PrimSpec, primPath: string): PrimSpec {
  return primPath
    .split('/')
    .filter(Boolean)
    .reduce((spec, element) => {
      const variant = /^\{(.*)=(.*)\}$/.exec(element);
      return variant
        ? getVariant(spec, variant[1], variant[2])
        : getOrCreate(spec.children, element, createPrimSpec);
    }, root);
}

function toArcEdits(
  primPaths: ListEdits<string> | undefined,
): ListEdits<ArcTarget> {
  return mapListEdits(primPaths, primPath => ({ assetPath: '', primPath }));
}

function applyPrimFields(spec: PrimSpec, fields: PrimFields): void {
  spec.specifier = SPECIFIERS[fields.specifier ?? 1];
  spec.typeName = fields.typeName;
  spec.metadata = new Map(Object.entries(fields));
  spec.variantSelections = new Map(
    Object.entries(fields.variantSelection ?? {}),
  );
  spec.inactiveIds = fields.inactiveIds;
  spec.arcs = {
    references: fields.references,
    payload: fields.payload,
    inherits: toArcEdits(fields.inheritPaths),
    specializes: toArcEdits(fields.specializes),
  };
}

function toPropertySpec(fields: PropertyFields): PropertySpec {
  const samples = fields.timeSamples?.values ?? [];
  return {
    typeName: fields.typeName,
    value: samples.length > 0 ? samples[0] : fields.default,
    targetPaths: fields.targetPaths ?? fields.connectionPaths,
    interpolation: fields.interpolation,
  };
}

/** Returns the root of a binary layer. */
export function parseUsdc(bytes: Uint8Array): PrimSpec {
  // The parser reads a whole ArrayBuffer, and bytes may be a view of part of one.
  const { specsByPath } = new CrateParser().parseData(
    new Uint8Array(bytes).buffer,
  );
  const root = createPrimSpec();
  for (const [path, { specType, fields }] of Object.entries(specsByPath)) {
    if (PRIM_SPEC_TYPES.includes(specType)) {
      applyPrimFields(getSpec(root, path), fields);
    } else if (PROPERTY_SPEC_TYPES.includes(specType)) {
      const dotIndex = path.lastIndexOf('.');
      getSpec(root, path.slice(0, dotIndex)).properties.set(
        path.slice(dotIndex + 1),
        toPropertySpec(fields),
      );
    }
  }
  return root;
}
