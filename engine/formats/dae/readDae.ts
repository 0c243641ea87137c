import { ModelFormatError } from '../../../contracts/analysis';
import type { Model } from '../../model';
import { getOrCreate } from '../scene/getOrCreate';
import {
  SceneBuilder,
  type SceneGeometry,
  type UpAxis,
} from '../scene/sceneBuilder';
import { readBoundColors } from './colladaColors';
import { ColladaDocument, findChild } from './colladaDocument';
import { hasFaces, readMesh } from './colladaMesh';
import { listPlacements, type Placement } from './colladaPlacements';

const UP_AXES = new Map<string | undefined, UpAxis>([
  ['X_UP', 'X'],
  ['Z_UP', 'Z'],
]);

function createSceneBuilder({ root }: ColladaDocument): SceneBuilder {
  // Some exporters write the unit with the decimal comma of their locale.
  const meters =
    findChild(root, 'asset', 'unit')
      ?.getAttribute('meter')
      ?.replace(',', '.') ?? 1;
  const upAxis = findChild(root, 'asset', 'up_axis')?.textContent?.trim();
  return new SceneBuilder(Number(meters) * 1000, UP_AXES.get(upAxis) ?? 'Y');
}

/** Placements that bind the same colors share their meshes. */
function addPlacements(
  document: ColladaDocument,
  scene: SceneBuilder,
  geometry: Element,
  placements: Placement[],
): void {
  const { materialSymbols, ...mesh } = readMesh(document, geometry);
  const geometriesByColors = new Map<string, SceneGeometry>();
  for (const { instance, transform } of placements) {
    const colorsBySymbol = readBoundColors(document, instance);
    const colors = materialSymbols.map(symbol => colorsBySymbol.get(symbol));
    const sceneGeometry = getOrCreate(geometriesByColors, colors.join(), () =>
      scene.addGeometry({
        ...mesh,
        materials: colors.map(color => ({ color })),
      }),
    );
    scene.addPart([sceneGeometry], transform);
  }
}

/** Needs DOMParser, and so runs in the page. */
export function readDae(bytes: Uint8Array): Model {
  const document = new ColladaDocument(bytes);
  const scene = createSceneBuilder(document);
  const placementsByGeometry = new Map<Element, Placement[]>();
  for (const placement of listPlacements(document)) {
    getOrCreate(placementsByGeometry, placement.geometry, () => []).push(
      placement,
    );
  }
  for (const [geometry, placements] of placementsByGeometry) {
    if (findChild(geometry, 'brep')) {
      throw new ModelFormatError(
        'unsupportedVariant',
        'The scene has a <brep> surface',
      );
    }
    if (hasFaces(geometry))
      addPlacements(document, scene, geometry, placements);
  }
  return scene.buildModel();
}
