import { createBox, createCube } from '../engine/fixtures/meshes';
import { writeBinaryStl } from '../engine/fixtures/stlFiles';
import {
  ROOT_PART_PATH,
  writeModelXml,
  writeObjectXml,
  writePackage,
  writeThreeMf,
} from '../engine/fixtures/threeMfFiles';

/** A binary STL box; by default a 20 mm cube. Different sizes give different content hashes. */
export function createBoxStl(sizeX = 20, sizeY = sizeX, sizeZ = sizeX): Buffer {
  return writeBinaryStl(createBox([sizeX, sizeY, sizeZ]));
}

/** A 20 mm cube without two of its triangles. */
export function createOpenBoxStl(): Buffer {
  const { vertices, triangles } = createCube();
  return writeBinaryStl({ vertices, triangles: triangles.slice(2) });
}

export function createTruncatedStl(): Buffer {
  return createBoxStl().subarray(0, 400);
}

/** One 20 mm cube placed twice at 150%, 50 mm apart: 80 × 30 × 30 mm and 54 cm³ in all. */
export function createRepeatedObjectThreeMf(): Buffer {
  return writeThreeMf(createCube(), [
    '1.5 0 0 0 1.5 0 0 0 1.5 0 0 0',
    '1.5 0 0 0 1.5 0 0 0 1.5 50 0 0',
  ]);
}

function writePlateXml(
  metadata: Record<string, string | number>,
  content = '',
): string {
  const entries = Object.entries(metadata).map(
    ([key, value]) => `<metadata key="${key}" value="${value}"/>`,
  );
  return `<plate>${entries.join('')}${content}</plate>`;
}

function writeInstanceXml(objectId: number): string {
  return `<model_instance><metadata key="object_id" value="${objectId}"/><metadata key="instance_id" value="0"/></model_instance>`;
}

/**
 * A Bambu Studio project by "Example Workshop" under CC BY 4.0. Plate 1, "Base", is 60 × 40 × 10 mm,
 * 1 h 30 min and 14.5 g; plate 2, "Lid", is 60 × 40 × 2 mm, 25 min and 5.2 g.
 */
export function createSlicerProjectThreeMf(): Buffer {
  return writePackage({
    [ROOT_PART_PATH]: writeModelXml({
      metadata:
        '<metadata name="Designer">Example Workshop</metadata><metadata name="License">CC BY 4.0</metadata>',
      resources:
        writeObjectXml(1, createBox([60, 40, 10])) +
        writeObjectXml(2, createBox([60, 40, 2], [80, 0, 0])),
      build: '<item objectid="1"/><item objectid="2"/>',
    }),
    'Metadata/model_settings.config': `<config>
      ${writePlateXml({ plater_id: 1, plater_name: 'Base' }, writeInstanceXml(1))}
      ${writePlateXml({ plater_id: 2, plater_name: 'Lid' }, writeInstanceXml(2))}
    </config>`,
    'Metadata/slice_info.config': `<config>
      ${writePlateXml({ index: 1, prediction: 5400, weight: 14.5 })}
      ${writePlateXml({ index: 2, prediction: 1500, weight: 5.2 })}
    </config>`,
  });
}
