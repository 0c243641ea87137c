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
const RAW_BYTES_CODE = 'R'.charCodeAt(0);
/** A type code and a 32-bit length. */
const RAW_HEADER_SIZE = 5;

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

/** Retypes each binary array as raw bytes, which the loader copies instead of inflating without a limit. */
function maskBinaryArrays(
  view: DataView,
  { arrays, children }: FbxRecord,
): void {
  for (const { start, end } of arrays) {
    view.setUint8(start, RAW_BYTES_CODE);
    view.setUint32(start + 1, end - start - RAW_HEADER_SIZE, true);
  }
  for (const child of children) maskBinaryArrays(view, child);
}

function listMaskOffsets(
  object: FbxRecord,
  document: FbxDocument,
  meshModels: Set<FbxRecord>,
): number[] {
  if (!document.isConnected(object)) return [object.nameOffset];
  if (object.name === 'Material') return [];
  if (object.name === 'Geometry' && isMesh(object)) {
    return object.children.map(child => child.nameOffset);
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
 * records and only places empty meshes. It would otherwise drop corners of polygons, fetch
 * textures, read `window` for cameras, throw on many animations, overwrite the root's rotation for
 * Z up, and apply one instance's geometric transform to all.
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
  else maskBinaryArrays(new DataView(masked.buffer), document.root);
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
