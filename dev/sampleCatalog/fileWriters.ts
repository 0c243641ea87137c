import { strToU8, zipSync } from 'fflate';
import { Color, Mesh } from 'three';
import { OBJExporter } from 'three/examples/jsm/exporters/OBJExporter.js';
import { STLExporter } from 'three/examples/jsm/exporters/STLExporter.js';
import { mergeVertices } from 'three/examples/jsm/utils/BufferGeometryUtils.js';
import { createRange } from './outlines';
import type { Solid } from './solids';

export interface ColoredPart {
  solid: Solid;
  /** #RRGGBB */
  color: string;
}

export interface SlicedPlate {
  name: string;
  parts: ColoredPart[];
  printTimeSeconds: number;
  weightGrams: number;
}

const CONTENT_TYPES = `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="model" ContentType="application/vnd.ms-package.3dmanufacturing-3dmodel+xml"/>
</Types>`;
const RELATIONSHIPS = `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">
<Relationship Id="model" Target="/3D/3dmodel.model" Type="http://schemas.microsoft.com/3dmanufacturing/2013/01/3dmodel"/>
</Relationships>`;
const MATERIALS_ID = 1;
const FIRST_OBJECT_ID = 2;

function weldSolid(solid: Solid) {
  const { attributes, index } = mergeVertices(solid);
  const vertices = createRange(attributes.position.count, vertex =>
    [0, 1, 2].map(axis =>
      attributes.position.getComponent(vertex, axis).toFixed(4),
    ),
  );
  const triangles = createRange(index!.count / 3, triangle =>
    index!.array.subarray(triangle * 3, triangle * 3 + 3),
  );
  return { vertices, triangles, attributes };
}

export function writeStl(solid: Solid): Uint8Array {
  return new Uint8Array(
    new STLExporter().parse(new Mesh(solid), { binary: true }).buffer,
  );
}

export function writeObj(solid: Solid): Uint8Array {
  return strToU8(new OBJExporter().parse(new Mesh(mergeVertices(solid))));
}

/** Writes a solid that has vertex colors. three's PLYExporter needs requestAnimationFrame. */
export function writePly(solid: Solid): Uint8Array {
  const { vertices, triangles, attributes } = weldSolid(solid);
  const vertexLines = vertices.map((coordinates, index) => {
    const color = new Color()
      .fromBufferAttribute(attributes.color, index)
      .getHex();
    return [...coordinates, color >> 16, (color >> 8) & 255, color & 255].join(
      ' ',
    );
  });
  const lines = [
    'ply',
    'format ascii 1.0',
    `element vertex ${vertices.length}`,
    ...['x', 'y', 'z'].map(name => `property float ${name}`),
    ...['red', 'green', 'blue'].map(name => `property uchar ${name}`),
    `element face ${triangles.length}`,
    'property list uchar int vertex_indices',
    'end_header',
    ...vertexLines,
    ...triangles.map(indices => `3 ${indices.join(' ')}`),
  ];
  return strToU8(`${lines.join('\n')}\n`);
}

function formatObject({ solid }: ColoredPart, partIndex: number): string {
  const welded = weldSolid(solid);
  const vertices = welded.vertices.map(
    ([x, y, z]) => `<vertex x="${x}" y="${y}" z="${z}"/>`,
  );
  const triangles = welded.triangles.map(
    ([v1, v2, v3]) => `<triangle v1="${v1}" v2="${v2}" v3="${v3}"/>`,
  );
  return `<object id="${FIRST_OBJECT_ID + partIndex}" type="model" pid="${MATERIALS_ID}" pindex="${partIndex}">
<mesh><vertices>${vertices.join('')}</vertices><triangles>${triangles.join('')}</triangles></mesh></object>`;
}

/** Writes one build item per part. extraEntries maps further archive paths to their XML. */
export function writeThreeMf(
  parts: ColoredPart[],
  extraEntries: Record<string, string> = {},
): Uint8Array {
  const materials = parts.map(
    ({ color }) => `<base name="${color}" displaycolor="${color}"/>`,
  );
  const items = parts.map(
    (_, index) => `<item objectid="${FIRST_OBJECT_ID + index}"/>`,
  );
  const model = `<model unit="millimeter" xmlns="http://schemas.microsoft.com/3dmanufacturing/core/2015/02">
<metadata name="Designer">Meshfolio samples</metadata><metadata name="License">CC0</metadata>
<resources><basematerials id="${MATERIALS_ID}">${materials.join('')}</basematerials>${parts.map(formatObject).join('')}</resources>
<build>${items.join('')}</build></model>`;
  const entries = {
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': RELATIONSHIPS,
    '3D/3dmodel.model': model,
    ...extraEntries,
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)]),
    ),
    // A fixed time keeps the content hash the same on every run.
    { level: 1, mtime: '2026-01-01T12:00:00' },
  );
}

function formatSettings(settings: Record<string, string | number>): string {
  return Object.entries(settings)
    .map(([key, value]) => `<metadata key="${key}" value="${value}"/>`)
    .join('');
}

/** Writes a 3MF with the plate settings and slice results that Bambu Studio and OrcaSlicer store. */
export function writeSlicerProject(plates: SlicedPlate[]): Uint8Array {
  const parts = plates.flatMap(plate => plate.parts);
  const plateSettings = plates.map((plate, index) => {
    const instances = plate.parts.map(part => {
      const settings = formatSettings({
        object_id: FIRST_OBJECT_ID + parts.indexOf(part),
        instance_id: 0,
      });
      return `<model_instance>${settings}</model_instance>`;
    });
    return `<plate>${formatSettings({ plater_id: index + 1, plater_name: plate.name })}${instances.join('')}</plate>`;
  });
  const sliceResults = plates.map(
    (plate, index) =>
      `<plate>${formatSettings({ index: index + 1, prediction: plate.printTimeSeconds, weight: plate.weightGrams })}</plate>`,
  );
  return writeThreeMf(parts, {
    'Metadata/model_settings.config': `<config>${plateSettings.join('')}</config>`,
    'Metadata/slice_info.config': `<config>${sliceResults.join('')}</config>`,
  });
}
