import { Matrix4 } from 'three';
import { ModelFormatError } from '../../../contracts/analysis';
import { checkInstanceCount, checkNestingDepth } from '../../limits';
import {
  createAxisRotation,
  createScaling,
  createTranslation,
  multiplyMatrices,
} from '../scene/transforms';
import {
  findChild,
  listChildren,
  readNumbers,
  type ColladaDocument,
} from './colladaDocument';

/** One appearance of a geometry in the scene. */
export interface Placement {
  geometry: Element;
  /** The <instance_geometry> or <instance_controller> that binds its materials. */
  instance: Element;
  transform: Matrix4;
}

function readTransform(element: Element): Matrix4 {
  const values = readNumbers(element);
  switch (element.localName) {
    case 'matrix':
    case 'bind_shape_matrix':
      return new Matrix4().fromArray(values).transpose();
    case 'translate':
      return createTranslation(values);
    case 'scale':
      return createScaling(values);
    case 'rotate':
      return createAxisRotation(values, values[3]);
    default:
      throw new ModelFormatError(
        'unsupportedVariant',
        `A node with geometry uses <${element.localName}>`,
      );
  }
}

/** Flattens the scene's hierarchy, with its instanced nodes. */
export function listPlacements(document: ColladaDocument): Placement[] {
  const placements: Placement[] = [];
  let nodeCount = 0;

  /** A skinned or morphed mesh is placed in its bind pose. */
  function addInstance(instance: Element, transform: Matrix4): void {
    let source = document.getTarget(
      instance,
      'url',
      instance.localName.replace('instance_', ''),
    );
    const matrices = [transform];
    for (let depth = 0; source.localName === 'controller'; depth++) {
      checkNestingDepth(depth);
      const [deformer] = listChildren(source, 'skin', 'morph');
      matrices.push(
        ...listChildren(deformer, 'bind_shape_matrix').map(readTransform),
      );
      source = document.getTarget(deformer, 'source', 'geometry', 'controller');
    }
    checkInstanceCount(
      placements.push({
        geometry: source,
        instance,
        transform: multiplyMatrices(matrices),
      }),
    );
  }

  /** instancedNodes holds the target of each <instance_node> on the way to node. */
  function addNode(
    node: Element,
    parentTransform: Matrix4,
    instancedNodes: Element[],
  ): void {
    checkInstanceCount(++nodeCount);
    const instances = listChildren(
      node,
      'instance_geometry',
      'instance_controller',
    );
    const children = listChildren(node, 'node', 'instance_node');
    if (instances.length + children.length === 0) return;

    const matrices = listChildren(
      node,
      'matrix',
      'translate',
      'rotate',
      'scale',
      'lookat',
      'skew',
    ).map(readTransform);
    const transform = multiplyMatrices([parentTransform, ...matrices]);
    for (const instance of instances) addInstance(instance, transform);
    for (const child of children) {
      if (child.localName === 'node') addNode(child, transform, instancedNodes);
      else addInstancedNode(child, transform, instancedNodes);
    }
  }

  /** Only these count toward the nesting limit; a chain of joints can be much deeper. */
  function addInstancedNode(
    instance: Element,
    transform: Matrix4,
    instancedNodes: Element[],
  ): void {
    const node = document.getTarget(instance, 'url', 'node');
    if (instancedNodes.includes(node)) {
      throw new ModelFormatError(
        'componentCycle',
        `Node "${node.getAttribute('id')}" contains itself`,
      );
    }
    checkNestingDepth(instancedNodes.length);
    addNode(node, transform, [...instancedNodes, node]);
  }

  const { root } = document;
  const visualScene =
    document.findTarget(
      findChild(root, 'scene', 'instance_visual_scene'),
      'url',
      'visual_scene',
    ) ?? findChild(root, 'library_visual_scenes', 'visual_scene');
  if (visualScene) addNode(visualScene, new Matrix4(), []);
  return placements;
}
