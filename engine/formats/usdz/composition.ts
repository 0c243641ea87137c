import { ModelFormatError } from '../../../contracts/analysis';
import { checkNestingDepth } from '../../limits';
import {
  splitPath,
  type ArcKind,
  type ArcTarget,
  type PrimSpec,
} from './layer';
import { composeList, mapListEdits } from './listEdits';
import type { Layer, UsdPackage } from './usdPackage';

/** A spec and the layer that anchors its asset paths. */
export interface LayerSpec {
  spec: PrimSpec;
  layer: Layer;
}

export interface Opinion extends LayerSpec {
  /** Maps a path that the spec contains to the composed stage. */
  mapPath(path: string): string;
}

/** One source of opinions about a prim. Its arcs lead to weaker sources, as in OpenUSD's prim index. */
export interface CompositionNode {
  /** A layer and its sublayers, strongest first. */
  layerStack: Layer[];
  path: string;
  specs: LayerSpec[];
  arcs: Arc[];
  selectedVariantSets: Set<string>;
  /** Assets that arcs name but the package lacks. */
  missingAssetPaths: string[];
}

interface Arc {
  kind: ArcKind | 'variant';
  node: CompositionNode;
  /** The prim that the arc was authored on, and the prim that it targets. */
  sourcePath: string;
  targetPath: string;
}

const STRENGTH_ORDER = [
  'inherits',
  'variant',
  'references',
  'payload',
  'specializes',
] as const;
/** Bounds the work for layers that reference each other many times over. */
const MAX_NODE_COUNT = 1_000_000;

function isAtOrBelow(path: string, ancestorPath: string): boolean {
  return (
    path.startsWith(ancestorPath) &&
    /^([/.]|$)/.test(path.slice(ancestorPath.length))
  );
}

/** Sorting is stable, so among arcs of one kind the earlier ones stay stronger. */
function sortArcs(arcs: Arc[]): Arc[] {
  return arcs.sort(
    (a, b) => STRENGTH_ORDER.indexOf(a.kind) - STRENGTH_ORDER.indexOf(b.kind),
  );
}

function listTargets(
  specs: LayerSpec[],
  kind: ArcKind,
): (ArcTarget & { layer: Layer })[] {
  return composeList(
    specs.map(({ spec, layer }) =>
      mapListEdits(spec.arcs[kind], target => ({ ...target, layer })),
    ),
    ({ assetPath, primPath }) => `${assetPath}<${primPath}>`,
  );
}

/** Appends the node and everything that its arcs lead to, strongest first. */
export function listNodes(
  node: CompositionNode,
  nodes: CompositionNode[] = [],
): CompositionNode[] {
  nodes.push(node);
  for (const arc of node.arcs) listNodes(arc.node, nodes);
  return nodes;
}

/** Appends the opinions about a prim, strongest first. */
export function listOpinions(
  node: CompositionNode,
  mapPath = (path: string) => path,
  opinions: Opinion[] = [],
): Opinion[] {
  for (const { spec, layer } of node.specs)
    opinions.push({ spec, layer, mapPath });
  for (const { node: target, sourcePath, targetPath } of node.arcs) {
    const mapArcPath = (path: string) =>
      mapPath(
        isAtOrBelow(path, targetPath)
          ? sourcePath + path.slice(targetPath.length)
          : path,
      );
    listOpinions(target, mapArcPath, opinions);
  }
  return opinions;
}

/** Composes sublayers, references, payloads, variants, inherits and specializes. */
export class Composer {
  private nodeCount = 0;
  private readonly activeTargets: string[] = [];

  constructor(private readonly usdPackage: UsdPackage) {}

  composeRoot(rootLayer: Layer): CompositionNode {
    const layerStack = this.usdPackage.getLayerStack(rootLayer);
    return this.createNode(
      layerStack,
      '',
      layerStack.map(layer => ({ spec: layer.root, layer })),
    );
  }

  composeChild(parent: CompositionNode, name: string): CompositionNode {
    const child = this.descend(parent, name);
    while (this.selectNextVariant(child));
    return child;
  }

  private createNode(
    layerStack: Layer[],
    path: string,
    specs: LayerSpec[],
    inheritedArcs: Arc[] = [],
  ): CompositionNode {
    if (++this.nodeCount > MAX_NODE_COUNT) {
      throw new ModelFormatError(
        'tooManyTriangles',
        `nodeCount exceeds ${MAX_NODE_COUNT}`,
      );
    }
    const node: CompositionNode = {
      layerStack,
      path,
      specs,
      arcs: [],
      selectedVariantSets: new Set(),
      missingAssetPaths: [],
    };
    for (const kind of STRENGTH_ORDER) {
      if (kind === 'variant' || !specs.some(({ spec }) => spec.arcs[kind]))
        continue;
      for (const target of listTargets(specs, kind))
        this.addArc(node, kind, target);
    }
    node.arcs = sortArcs([...node.arcs, ...inheritedArcs]);
    return node;
  }

  /** Returns the child's node with its variants still open, since a stronger node may select them. */
  private descend(parent: CompositionNode, name: string): CompositionNode {
    const specs = parent.specs.flatMap(({ spec, layer }) => {
      const child = spec.children.get(name);
      return child ? [{ spec: child, layer }] : [];
    });
    const inheritedArcs = parent.arcs
      .map(arc => ({ ...arc, node: this.descend(arc.node, name) }))
      .filter(({ node }) => node.specs.length > 0 || node.arcs.length > 0);
    return this.createNode(
      parent.layerStack,
      `${parent.path}/${name}`,
      specs,
      inheritedArcs,
    );
  }

  private addArc(
    node: CompositionNode,
    kind: ArcKind,
    target: ArcTarget & { layer: Layer },
  ): void {
    const rootLayer = target.assetPath
      ? this.usdPackage.findLayer(target.assetPath, target.layer)
      : node.layerStack[0];
    if (!rootLayer) {
      node.missingAssetPaths.push(target.assetPath);
      return;
    }
    const names = splitPath(
      target.primPath ||
        String(rootLayer.root.metadata.get('defaultPrim') ?? ''),
    );
    if (names.length === 0) {
      node.missingAssetPaths.push(`the default prim of ${rootLayer.filePath}`);
      return;
    }
    const targetPath = `/${names.join('/')}`;
    const key = `${rootLayer.filePath}<${targetPath}>`;
    if (
      this.activeTargets.includes(key) ||
      (rootLayer === node.layerStack[0] && isAtOrBelow(node.path, targetPath))
    ) {
      throw new ModelFormatError('componentCycle', `${key} contains itself`);
    }
    checkNestingDepth(this.activeTargets.push(key));
    const parent = names
      .slice(0, -1)
      .reduce(
        (ancestor, name) => this.composeChild(ancestor, name),
        this.composeRoot(rootLayer),
      );
    node.arcs.push({
      kind,
      node: this.descend(parent, names.at(-1)!),
      sourcePath: node.path,
      targetPath,
    });
    this.activeTargets.pop();
  }

  /** Adds the arc of one variant set that has a selection. Returns false when none is left. */
  private selectNextVariant(root: CompositionNode): boolean {
    const nodes = listNodes(root);
    const allSpecs = nodes.flatMap(node => node.specs);
    for (const node of nodes) {
      for (const setName of node.specs.flatMap(({ spec }) => [
        ...spec.variantSets.keys(),
      ])) {
        if (node.selectedVariantSets.has(setName)) continue;
        const selection = allSpecs
          .find(({ spec }) => spec.variantSelections.has(setName))
          ?.spec.variantSelections.get(setName);
        if (selection === undefined) continue;
        const specs = node.specs.flatMap(({ spec, layer }) => {
          const variant = spec.variantSets.get(setName)?.get(selection);
          return variant ? [{ spec: variant, layer }] : [];
        });
        const { layerStack, path } = node;
        const arc: Arc = {
          kind: 'variant',
          node: this.createNode(layerStack, path, specs),
          sourcePath: path,
          targetPath: path,
        };
        node.selectedVariantSets.add(setName);
        node.arcs = sortArcs([...node.arcs, arc]);
        return true;
      }
    }
    return false;
  }
}
