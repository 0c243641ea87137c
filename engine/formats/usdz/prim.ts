import { getOrCreate } from '../scene/getOrCreate';
import {
  listNodes,
  listOpinions,
  type Composer,
  type CompositionNode,
  type Opinion,
} from './composition';
import { splitPath, type PropertySpec, type UsdValue } from './layer';
import { composeList, mapListEdits } from './listEdits';
import type { Layer } from './usdPackage';

const NO_NUMBERS: number[] = [];

/** A prim of the composed stage. A value is the strongest opinion; a list combines all of them. */
export class Prim {
  private readonly opinions: Opinion[];
  private readonly childrenByName = new Map<string, Prim>();

  constructor(
    private readonly composer: Composer,
    private readonly node: CompositionNode,
    readonly parent: Prim | null = null,
  ) {
    this.opinions = listOpinions(node);
  }

  get path(): string {
    return this.node.path;
  }

  get typeName(): string {
    return this.opinions.find(({ spec }) => spec.typeName)?.spec.typeName ?? '';
  }

  /** False for a class and for an override of nothing. A class that the prim only uses does not count. */
  get isDefined(): boolean {
    const specifiers = this.opinions.map(({ spec }) => spec.specifier);
    const isClass =
      this.opinions.find(({ spec }) => spec.specifier !== 'over')?.spec
        .specifier === 'class';
    return specifiers.includes('def') && !isClass;
  }

  listMissingAssetPaths(): string[] {
    return listNodes(this.node).flatMap(node => node.missingAssetPaths);
  }

  getMetadata(name: string): unknown {
    return this.opinions
      .find(({ spec }) => spec.metadata.has(name))
      ?.spec.metadata.get(name);
  }

  listChildren(): Prim[] {
    const names = new Set(
      this.opinions.flatMap(({ spec }) => [...spec.children.keys()]),
    );
    return [...names].map(name => this.getChild(name));
  }

  /** Returns the prim at an absolute path; one that does not exist has no opinions. */
  getPrimAtPath(path: string): Prim {
    if (this.parent) return this.parent.getPrimAtPath(path);
    return splitPath(path).reduce<Prim>(
      (prim, name) => prim.getChild(name),
      this,
    );
  }

  listPropertyNames(): string[] {
    return [
      ...new Set(
        this.opinions.flatMap(({ spec }) => [...spec.properties.keys()]),
      ),
    ];
  }

  getField<Field extends keyof PropertySpec>(
    name: string,
    field: Field,
  ): PropertySpec[Field] {
    return this.findOpinion(name, field)?.spec.properties.get(name)?.[field];
  }

  getValue(name: string): NonNullable<UsdValue> | undefined {
    return this.getField(name, 'value') ?? undefined;
  }

  /** Returns a numeric array, tuple or scalar as an array; empty when there is none. */
  getNumbers(name: string): ArrayLike<number> {
    const value = this.getValue(name);
    if (typeof value === 'number') return [value];
    return typeof value === 'object' && typeof value[0] === 'number'
      ? (value as ArrayLike<number>)
      : NO_NUMBERS;
  }

  getAsset(name: string): { assetPath: string; layer: Layer } | undefined {
    const assetPath = this.getValue(name);
    const layer = this.findOpinion(name, 'value')?.layer;
    return typeof assetPath === 'string' && layer
      ? { assetPath, layer }
      : undefined;
  }

  getTargetPaths(name: string): string[] {
    return composeList(
      this.opinions.map(({ spec, mapPath }) =>
        mapListEdits(spec.properties.get(name)?.targetPaths, mapPath),
      ),
    );
  }

  listInactiveIds(): number[] {
    return composeList(this.opinions.map(({ spec }) => spec.inactiveIds ?? {}));
  }

  private findOpinion(
    name: string,
    field: keyof PropertySpec,
  ): Opinion | undefined {
    return this.opinions.find(
      ({ spec }) => spec.properties.get(name)?.[field] !== undefined,
    );
  }

  private getChild(name: string): Prim {
    const { composer, node } = this;
    return getOrCreate(
      this.childrenByName,
      name,
      () => new Prim(composer, composer.composeChild(node, name), this),
    );
  }
}
