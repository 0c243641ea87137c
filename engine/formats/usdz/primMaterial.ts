import { MathUtils, Matrix3 } from 'three';
import { packLinearColor } from '../scene/colors';
import type { Material } from '../scene/polygonMesh';
import type { Prim } from './prim';
import type { UsdPackage } from './usdPackage';

const BINDING_NAMES = [
  'material:binding:preview',
  'material:binding',
  'material:binding:full',
];
const SURFACE_OUTPUT_NAMES = ['outputs:surface', 'outputs:mtlx:surface'];
const COLOR_INPUT_NAMES = ['inputs:diffuseColor', 'inputs:base_color'];
const MAX_CONNECTION_COUNT = 16;

/** Follows a property's connections, through node graphs and material inputs, to their source. */
function findSource(prim: Prim, name: string): { prim: Prim; name: string } {
  let source = { prim, name };
  for (let count = 0; count < MAX_CONNECTION_COUNT; count++) {
    const [targetPath] = source.prim.getTargetPaths(source.name);
    if (!targetPath) break;
    const [primPath, targetName] = targetPath.split('.');
    source = { prim: prim.getPrimAtPath(primPath), name: targetName };
  }
  return source;
}

function readInput(shader: Prim, name: string): number[] {
  const source = findSource(shader, name);
  return Array.from(source.prim.getNumbers(source.name));
}

/** A binding applies to the prim's descendants too. */
function findBoundMaterial(prim: Prim): Prim | undefined {
  const [path] = BINDING_NAMES.flatMap(name => prim.getTargetPaths(name));
  if (path) return prim.getPrimAtPath(path);
  return prim.parent ? findBoundMaterial(prim.parent) : undefined;
}

function readUvTransform(texture: Prim): Matrix3 | undefined {
  const { prim } = findSource(texture, 'inputs:st');
  if (prim.getValue('info:id') !== 'UsdTransform2d') return undefined;
  const [scaleU = 1, scaleV = 1] = readInput(prim, 'inputs:scale');
  const [offsetU = 0, offsetV = 0] = readInput(prim, 'inputs:translation');
  const [degrees = 0] = readInput(prim, 'inputs:rotation');
  return new Matrix3()
    .makeTranslation(offsetU, offsetV)
    .multiply(new Matrix3().makeRotation(MathUtils.degToRad(degrees)))
    .multiply(new Matrix3().makeScale(scaleU, scaleV));
}

/** Returns the base color or texture of the material that is bound to prim. */
export function readMaterial(prim: Prim, usdPackage: UsdPackage): Material {
  const material = findBoundMaterial(prim);
  const outputName = SURFACE_OUTPUT_NAMES.find(
    name => material?.getTargetPaths(name).length,
  );
  if (!material || !outputName) return {};
  const shader = findSource(material, outputName).prim;
  const inputName = COLOR_INPUT_NAMES.find(name =>
    shader.listPropertyNames().includes(name),
  );
  if (!inputName) return {};

  const color = readInput(shader, inputName);
  if (color.length >= 3) return { color: packLinearColor(color) };
  const texture = findSource(shader, inputName).prim;
  const file = findSource(texture, 'inputs:file');
  const asset = file.prim.getAsset(file.name);
  const imageBytes = asset && usdPackage.findFile(asset.assetPath, asset.layer);
  return imageBytes
    ? { imageBytes, uvTransform: readUvTransform(texture) }
    : {};
}
