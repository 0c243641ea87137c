import { parseHexColor } from '../../colors';
import { checkInstanceCount } from '../../limits';
import type { OpcPackage } from './opcPackage';

export type VolumeRole = 'solid' | 'negative' | 'modifier';

/** A part of a slicer's object: one of its components (Bambu), or a range of its triangles (Prusa). */
export interface SlicerVolume {
  role: VolumeRole;
  /** From 1; 0 for the object's extruder. */
  extruder: number;
  componentObjectId: number;
  /** Inclusive; NaN for a component. */
  firstTriangle: number;
  lastTriangle: number;
}

export interface SlicerObject {
  extruder: number;
  volumes: SlicerVolume[];
}

export interface SlicerPlate {
  plateNumber: number;
  name: string | null;
  printTimeSeconds: number | null;
  slicedWeightGrams: number | null;
}

/** What PrusaSlicer, Bambu Studio, OrcaSlicer and their forks store beside the model. */
export interface SlicerSettings {
  objects: Map<number, SlicerObject>;
  plates: SlicerPlate[];
  slicedPlates: SlicerPlate[];
  /** Keyed by getInstanceKey. */
  plateNumbers: Map<string, number>;
  /** Indexed by extruder − 1. */
  filamentColors: (number | undefined)[];
}

/** An element of a settings part, with its `<metadata key value>` children as values. */
interface SettingsNode {
  name: string;
  attributes: Partial<Record<string, string>>;
  values: Map<string, string>;
  children: SettingsNode[];
}

const SOLID_TYPES = ['normal_part', 'ModelPart'];
const NEGATIVE_TYPES = ['negative_part', 'NegativeVolume'];

/** instanceIndex counts the build items of one object. */
export function getInstanceKey(
  objectId: number,
  instanceIndex: number,
): string {
  return `${objectId}/${instanceIndex}`;
}

/** Returns the children of the part's root element. */
async function readSettingsNodes(
  opcPackage: OpcPackage,
  partName: string,
): Promise<SettingsNode[]> {
  const document: SettingsNode = {
    name: '',
    attributes: {},
    values: new Map(),
    children: [],
  };
  const openNodes = [document];
  let nodeCount = 0;
  await opcPackage.parseXml(partName, {
    onOpen({ name, attributes }) {
      const parent = openNodes[openNodes.length - 1];
      const node: SettingsNode = {
        name,
        attributes,
        values: new Map(),
        children: [],
      };
      if (name === 'metadata') {
        parent.values.set(attributes.key ?? '', attributes.value ?? '');
      } else {
        checkInstanceCount(++nodeCount);
        parent.children.push(node);
      }
      openNodes.push(node);
    },
    onClose: () => openNodes.pop(),
  });
  return document.children[0]?.children ?? [];
}

function filterNodes(
  nodes: SettingsNode[],
  ...names: string[]
): SettingsNode[] {
  return nodes.filter(node => names.includes(node.name));
}

function getPositiveNumber(
  { values }: SettingsNode,
  key: string,
): number | null {
  const value = Number(values.get(key)?.replace(',', '.'));
  return Number.isFinite(value) && value > 0 ? value : null;
}

function getRole({ attributes, values }: SettingsNode): VolumeRole {
  const type = attributes.subtype ?? values.get('volume_type');
  // Before volume_type, PrusaSlicer wrote only this flag.
  if (!type) return values.get('modifier') === '1' ? 'modifier' : 'solid';
  if (SOLID_TYPES.includes(type)) return 'solid';
  return NEGATIVE_TYPES.includes(type) ? 'negative' : 'modifier';
}

function readObject(node: SettingsNode): SlicerObject {
  const volumes = filterNodes(node.children, 'part', 'volume').map(volume => ({
    role: getRole(volume),
    extruder: getPositiveNumber(volume, 'extruder') ?? 0,
    componentObjectId: Number(volume.attributes.id),
    firstTriangle: Number(volume.attributes.firstid),
    lastTriangle: Number(volume.attributes.lastid),
  }));
  return { extruder: getPositiveNumber(node, 'extruder') ?? 0, volumes };
}

function readPlate(node: SettingsNode, index: number): SlicerPlate {
  const plateNumber =
    getPositiveNumber(node, 'plater_id') ?? getPositiveNumber(node, 'index');
  return {
    plateNumber:
      plateNumber !== null && Number.isSafeInteger(plateNumber)
        ? plateNumber
        : index + 1,
    name: node.values.get('plater_name')?.trim() || null,
    printTimeSeconds: getPositiveNumber(node, 'prediction'),
    slicedWeightGrams: getPositiveNumber(node, 'weight'),
  };
}

function mapPlateNumbers(plateNodes: SettingsNode[]): Map<string, number> {
  const plateNumbers = new Map<string, number>();
  plateNodes.forEach((node, index) => {
    const { plateNumber } = readPlate(node, index);
    for (const { values } of filterNodes(node.children, 'model_instance')) {
      const key = getInstanceKey(
        Number(values.get('object_id')),
        Number(values.get('instance_id') ?? 0),
      );
      plateNumbers.set(key, plateNumber);
    }
  });
  return plateNumbers;
}

function parseColorList(
  text: string,
  pattern: RegExp,
  separator: string,
): (number | undefined)[] {
  return text.match(pattern)?.[1].split(separator).map(parseHexColor) ?? [];
}

async function readFilamentColors(
  opcPackage: OpcPackage,
): Promise<(number | undefined)[]> {
  const bambuSettings = await opcPackage.readText(
    'Metadata/project_settings.config',
  );
  if (bambuSettings)
    return parseColorList(
      bambuSettings,
      /"filament_colour"\s*:\s*\[([^[\]]*)/,
      ',',
    );

  const prusaSettings = await opcPackage.readText('Metadata/Slic3r_PE.config');
  const extruderColors = parseColorList(
    prusaSettings,
    /^; extruder_colour = (.*)/m,
    ';',
  );
  const filamentColors = parseColorList(
    prusaSettings,
    /^; filament_colour = (.*)/m,
    ';',
  );
  return filamentColors.map((color, index) => extruderColors[index] ?? color);
}

export async function readSlicerSettings(
  opcPackage: OpcPackage,
): Promise<SlicerSettings> {
  const nodes = [
    ...(await readSettingsNodes(opcPackage, 'Metadata/Slic3r_PE_model.config')),
    ...(await readSettingsNodes(opcPackage, 'Metadata/model_settings.config')),
  ];
  const plateNodes = filterNodes(nodes, 'plate');
  const sliceNodes = await readSettingsNodes(
    opcPackage,
    'Metadata/slice_info.config',
  );
  return {
    objects: new Map(
      filterNodes(nodes, 'object').map(node => [
        Number(node.attributes.id),
        readObject(node),
      ]),
    ),
    plates: plateNodes.map(readPlate),
    slicedPlates: filterNodes(sliceNodes, 'plate').map(readPlate),
    plateNumbers: mapPlateNumbers(plateNodes),
    filamentColors: await readFilamentColors(opcPackage),
  };
}
