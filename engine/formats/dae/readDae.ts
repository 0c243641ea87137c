import { Matrix4, Mesh as LoaderMesh } from 'three';
import { ColladaLoader } from 'three/addons/loaders/ColladaLoader.js';
import { ModelFormatError } from '../../../contracts/analysis';
import type { Model } from '../../model';
import { getOrCreate } from '../scene/getOrCreate';
import { convertLoaderMesh } from '../scene/loaderMesh';
import { SceneBuilder, type UpAxis } from '../scene/sceneBuilder';
import { ColladaDocument, findChild, listChildren } from './colladaDocument';
import { listPlacements, type Placement } from './colladaPlacements';
import { convertToTriangles, hasFaces } from './colladaPrimitives';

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

/** Returns the color element that a material binding leads to. Textures are separate files. */
function findDiffuseColor(
  document: ColladaDocument,
  binding: Element,
): Element | undefined {
  const material = document.findTarget(binding, 'target', 'material');
  const effect = document.findTarget(
    findChild(material, 'instance_effect'),
    'url',
    'effect',
  );
  return effect?.querySelector('diffuse > color') ?? undefined;
}

/**
 * Returns a document with one untransformed node per placement and nothing that ColladaLoader
 * would fetch or could fail on: no images, animations, skins, cameras or lights.
 */
function normalizeDocument(
  document: ColladaDocument,
  placements: Placement[],
): string {
  const serializer = new XMLSerializer();
  const idsByGeometry = new Map<Element, string>();
  const idsByColor = new Map<Element, string>();

  const nodes = placements.map(({ geometry, instance }) => {
    const bindings = listChildren(
      findChild(instance, 'bind_material', 'technique_common'),
      'instance_material',
    );
    const boundMaterials = bindings.flatMap(binding => {
      const color = findDiffuseColor(document, binding);
      if (!color) return [];
      const copy = binding.cloneNode() as Element;
      copy.setAttribute(
        'target',
        `#${getOrCreate(idsByColor, color, () => `color${idsByColor.size}`)}`,
      );
      return serializer.serializeToString(copy);
    });
    const geometryId = getOrCreate(
      idsByGeometry,
      geometry,
      () => `geometry${idsByGeometry.size}`,
    );
    return `<node><instance_geometry url="#${geometryId}"><bind_material>${boundMaterials.join('')}</bind_material></instance_geometry></node>`;
  });
  const geometries = [...idsByGeometry].map(([geometry, id]) => {
    const mesh = findChild(geometry, 'mesh')!;
    return `<geometry id="${id}">${serializer.serializeToString(mesh)}</geometry>`;
  });
  const effects = [...idsByColor].map(
    ([color, id]) =>
      `<effect id="${id}"><profile_COMMON><technique><lambert><diffuse>${serializer.serializeToString(color)}</diffuse></lambert></technique></profile_COMMON></effect>`,
  );
  const materials = [...idsByColor.values()].map(
    id => `<material id="${id}"><instance_effect url="#${id}"/></material>`,
  );

  return `<COLLADA><asset/>
    <library_effects>${effects.join('')}</library_effects>
    <library_materials>${materials.join('')}</library_materials>
    <library_geometries>${geometries.join('')}</library_geometries>
    <library_visual_scenes><visual_scene id="scene">${nodes.join('')}</visual_scene></library_visual_scenes>
    <scene><instance_visual_scene url="#scene"/></scene>
  </COLLADA>`;
}

/** Needs DOMParser, and so runs in the page. */
export function readDae(bytes: Uint8Array): Model {
  const document = new ColladaDocument(bytes);
  const scene = createSceneBuilder(document);
  const allPlacements = listPlacements(document);
  if (allPlacements.some(({ geometry }) => findChild(geometry, 'brep'))) {
    throw new ModelFormatError(
      'unsupportedVariant',
      'The scene has a <brep> surface',
    );
  }
  const placements = allPlacements.filter(({ geometry }) => hasFaces(geometry));
  const distinctPlacements = [
    ...new Map(
      placements.map(placement => [placement.instance, placement]),
    ).values(),
  ];

  const offsetsByGeometry = new Map<Element, Matrix4>();
  for (const geometry of new Set(
    placements.map(placement => placement.geometry),
  )) {
    const origin = convertToTriangles(findChild(geometry, 'mesh')!, document);
    offsetsByGeometry.set(geometry, new Matrix4().setPosition(origin));
  }

  const nodes = new ColladaLoader().parse(
    normalizeDocument(document, distinctPlacements),
    '',
  )!.scene.children;
  const geometriesByInstance = new Map(
    distinctPlacements.map(({ instance }, index) => {
      const node = nodes[index];
      return [
        instance,
        node instanceof LoaderMesh
          ? [scene.addGeometry(convertLoaderMesh(node))]
          : [],
      ];
    }),
  );
  for (const { geometry, instance, transform } of placements) {
    scene.addPart(
      geometriesByInstance.get(instance)!,
      transform.multiply(offsetsByGeometry.get(geometry)!),
    );
  }
  return scene.buildModel();
}
