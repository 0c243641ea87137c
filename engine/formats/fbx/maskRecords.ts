import {
  isMesh,
  listProperties,
  OBJECT_TYPE_INDEX,
  type FbxDocument,
} from './fbxDocument';
import { findChild, isBinaryFbx, type FbxRecord } from './fbxOutline';

const MASK_BYTE = '_'.charCodeAt(0);
const QUOTE = '"'.charCodeAt(0);
const LINE_FEED = '\n'.charCodeAt(0);
/** The loader rejects a text file that has certain letters among its first 200, so blank lines precede it. */
const TEXT_PADDING_SIZE = 256;
const LAYER_INDEX_NAMES = new Map([
  ['LayerElementColor', 'ColorIndex'],
  ['LayerElementUV', 'UVIndex'],
]);

/** The loader's text parser takes a brace or a line break in a string for structure. */
function maskAmbiguousStrings(
  bytes: Uint8Array,
  { values, valueOffsets, children }: FbxRecord,
): void {
  values.forEach((value, index) => {
    if (typeof value !== 'string' || !/[{\r\n]/.test(value)) return;
    bytes.fill(
      MASK_BYTE,
      valueOffsets[index],
      bytes.indexOf(QUOTE, valueOffsets[index]),
    );
  });
  for (const child of children) maskAmbiguousStrings(bytes, child);
}

function isLayerUnusable(layer: FbxRecord, hasImages: boolean): boolean {
  if (
    layer.name === 'LayerElementNormal' ||
    (layer.name === 'LayerElementUV' && !hasImages)
  )
    return true;
  const indexName = LAYER_INDEX_NAMES.get(layer.name);
  const isIndexed =
    findChild(layer, 'ReferenceInformationType')?.values[0] === 'IndexToDirect';
  return indexName !== undefined && isIndexed && !findChild(layer, indexName);
}

function listMaskOffsets(
  object: FbxRecord,
  document: FbxDocument,
  meshModels: Set<FbxRecord>,
): number[] {
  if (!document.isConnected(object)) return [object.nameOffset];
  if (object.name === 'Material') return [];
  if (object.name === 'Geometry' && isMesh(object)) {
    return object.children
      .filter(layer => isLayerUnusable(layer, document.hasImages))
      .map(layer => layer.nameOffset);
  }
  if (object.name !== 'Model') return [object.nameOffset];

  const offsets = listProperties(object)
    .filter(({ values }) => String(values[0]).startsWith('Geometric'))
    .map(({ valueOffsets }) => valueOffsets[0]);
  // A model of an unknown type becomes a plain group.
  const hasOtherType =
    !meshModels.has(object) && object.values[OBJECT_TYPE_INDEX];
  return hasOtherType
    ? [...offsets, object.valueOffsets[OBJECT_TYPE_INDEX]]
    : offsets;
}

/**
 * Returns a copy of the file in which some names start with "_", so that FBXLoader skips those
 * records. It would otherwise fetch textures, read `window` for cameras, throw on many animations,
 * overwrite the root's rotation for Z up, and apply one instance's geometric transform to all.
 */
export function maskRecords(
  bytes: Uint8Array,
  document: FbxDocument,
  meshModels: Set<FbxRecord>,
): ArrayBuffer {
  const isText = !isBinaryFbx(bytes);
  const paddingSize = isText ? TEXT_PADDING_SIZE : 0;
  const masked = new Uint8Array(paddingSize + bytes.length)
    .fill(LINE_FEED, 0, paddingSize)
    .subarray(paddingSize);
  masked.set(bytes);
  if (isText) maskAmbiguousStrings(masked, document.root);
  if (document.globalSettings)
    masked[document.globalSettings.nameOffset] = MASK_BYTE;
  for (const object of document.objects) {
    for (const offset of listMaskOffsets(object, document, meshModels))
      masked[offset] = MASK_BYTE;
  }
  // The loader would take a link to a property, such as a light's target, for a parent.
  for (const { values, nameOffset } of findChild(document.root, 'Connections')!
    .children) {
    if (values[0] !== 'OO') masked[nameOffset] = MASK_BYTE;
  }
  return masked.buffer;
}
