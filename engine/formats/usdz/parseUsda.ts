import { checkNestingDepth } from '../../limits';
import { getOrCreate } from '../scene/getOrCreate';
import {
  createPrimSpec,
  getVariant,
  splitPath,
  type ArcKind,
  type PrimSpec,
  type PropertySpec,
  type UsdValue,
} from './layer';
import { LIST_OPERATIONS, type ListOperation } from './listEdits';
import { UsdaScanner } from './usdaScanner';

const SPECIFIERS = ['def', 'over', 'class'];
const ARC_KINDS = ['inherits', 'references', 'payload', 'specializes'];
const QUALIFIERS = ['custom', 'uniform', 'varying', 'config'];

/** The text format writes a quaternion's real part first. */
function moveRealPartsLast(values: ArrayLike<number>): number[] {
  return Array.from(
    values,
    (_, index) => values[index - (index % 4) + ((index + 1) % 4)],
  );
}

class UsdaParser {
  constructor(private readonly scanner: UsdaScanner) {}

  readLayer(): PrimSpec {
    const root = createPrimSpec();
    this.readMetadata(root);
    while (this.scanner.peekCharacter() !== '') this.readStatement(root, '', 0);
    return root;
  }

  /** Reads a name and the list operation, such as "prepend", that may precede it. */
  private readKey(): { operation: ListOperation | 'reorder'; name: string } {
    const name = this.scanner.readName();
    const operation = [...LIST_OPERATIONS, 'reorder' as const].find(
      candidate => candidate === name,
    );
    return operation
      ? { operation, name: this.scanner.readName() }
      : { operation: 'explicit', name };
  }

  private readMetadata(spec: PrimSpec): void {
    const { scanner } = this;
    if (!scanner.skipToken('(')) return;
    while (!scanner.skipToken(')')) {
      if (scanner.isAtString()) {
        scanner.readString();
        continue;
      }
      const { operation, name } = this.readKey();
      scanner.expectToken('=');
      if (ARC_KINDS.includes(name) && operation !== 'reorder') {
        (spec.arcs[name as ArcKind] ??= {})[operation] = scanner.readList(() =>
          scanner.readArcTarget(),
        );
      } else if (name === 'inactiveIds' && operation !== 'reorder') {
        (spec.inactiveIds ??= {})[operation] = scanner.readList(() =>
          Number(scanner.readValue()),
        );
      } else if (name === 'subLayers') {
        spec.metadata.set(
          name,
          scanner.readList(() => scanner.readArcTarget().assetPath),
        );
      } else if (name === 'variants') {
        this.readVariantSelections(spec);
      } else {
        spec.metadata.set(name, scanner.readValue());
      }
    }
  }

  private readVariantSelections(spec: PrimSpec): void {
    const { scanner } = this;
    scanner.expectToken('{');
    while (!scanner.skipToken('}')) {
      scanner.expectToken('string');
      const setName = scanner.isAtString()
        ? scanner.readString()
        : scanner.readName();
      scanner.expectToken('=');
      spec.variantSelections.set(setName, scanner.readString());
    }
  }

  private readBody(spec: PrimSpec, primPath: string, depth: number): void {
    checkNestingDepth(depth);
    this.readMetadata(spec);
    this.scanner.expectToken('{');
    while (!this.scanner.skipToken('}'))
      this.readStatement(spec, primPath, depth);
  }

  private readStatement(spec: PrimSpec, primPath: string, depth: number): void {
    const { scanner } = this;
    const { operation, name: keyword } = this.readKey();
    if (SPECIFIERS.includes(keyword)) {
      const typeName = scanner.isAtString() ? undefined : scanner.readName();
      const name = scanner.readString();
      const child = {
        ...createPrimSpec(),
        specifier: keyword as PrimSpec['specifier'],
        typeName,
      };
      spec.children.set(name, child);
      this.readBody(child, `${primPath}/${name}`, depth + 1);
    } else if (keyword === 'variantSet') {
      const setName = scanner.readString();
      scanner.expectToken('=');
      scanner.expectToken('{');
      while (!scanner.skipToken('}'))
        this.readBody(
          getVariant(spec, setName, scanner.readString()),
          primPath,
          depth + 1,
        );
    } else if (operation !== 'reorder') {
      this.readProperty(spec, primPath, keyword, operation);
    } else if (scanner.skipToken('=')) {
      scanner.readValue();
    } else {
      // The order of a property's targets is read into a spec that is discarded.
      this.readProperty(createPrimSpec(), primPath, keyword, 'explicit');
    }
  }

  private readProperty(
    spec: PrimSpec,
    primPath: string,
    firstWord: string,
    operation: ListOperation,
  ): void {
    const { scanner } = this;
    let typeName = firstWord;
    while (QUALIFIERS.includes(typeName)) typeName = scanner.readName();
    const [name, field] = scanner.readName().split('.');
    const property = getOrCreate(spec.properties, name, (): PropertySpec => ({
      typeName,
    }));

    if (scanner.skipToken('=')) {
      if (typeName === 'rel' || field === 'connect') {
        (property.targetPaths ??= {})[operation] = scanner
          .readList(() => scanner.readPrimPath())
          .map(
            path =>
              `/${splitPath(path.startsWith('/') ? path : `${primPath}/${path}`).join('/')}`,
          );
      } else if (field === 'timeSamples') {
        property.value = this.readFirstSample(typeName) ?? property.value;
      } else {
        const value = this.readTypedValue(typeName);
        if (field === undefined && property.value === undefined)
          property.value = value;
      }
    }
    if (scanner.peekCharacter() === '(') {
      const metadataHolder = createPrimSpec();
      this.readMetadata(metadataHolder);
      property.interpolation = metadataHolder.metadata.get('interpolation') as
        string | undefined;
    }
  }

  private readTypedValue(typeName: string): UsdValue {
    const value = this.scanner.readValue();
    return typeName.startsWith('quat') && value instanceof Float64Array
      ? moveRealPartsLast(value)
      : value;
  }

  private readFirstSample(typeName: string): UsdValue | undefined {
    const { scanner } = this;
    let first: { time: number; value?: UsdValue } = { time: Infinity };
    scanner.expectToken('{');
    while (!scanner.skipToken('}')) {
      const time = scanner.readNumber();
      scanner.expectToken(':');
      const value = this.readTypedValue(typeName);
      if (time < first.time) first = { time, value };
    }
    return first.value;
  }
}

/** Returns the root of a text layer. */
export function parseUsda(bytes: Uint8Array): PrimSpec {
  const scanner = new UsdaScanner(bytes);
  scanner.skipWhitespace();
  if (!scanner.skipText('#usda')) throw scanner.createError('"#usda"');
  scanner.skipLine();
  return new UsdaParser(scanner).readLayer();
}
