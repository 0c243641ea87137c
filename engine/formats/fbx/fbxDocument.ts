import { ModelFormatError } from '../../../contracts/analysis';
import { decodeBase64 } from '../../io/base64';
import { concatenateBytes } from '../../io/binaryCursor';
import { getOrCreate } from '../scene/getOrCreate';
import { findChild, readFbxOutline, type FbxRecord } from './fbxOutline';

interface Connection {
  source: FbxRecord;
  /** The property of the destination that source drives, if any. */
  propertyName: string;
}

/** The values of an object are its id, name and type. */
export const OBJECT_TYPE_INDEX = 2;
/** A property's name is followed by its type, label and flags. */
const PROPERTY_HEADER_LENGTH = 4;
const COLOR_PROPERTY = /DiffuseColor$|base_?color|color_map/i;

export function isMesh(object: FbxRecord): boolean {
  return object.values[OBJECT_TYPE_INDEX] === 'Mesh';
}

export function listProperties(record: FbxRecord | undefined): FbxRecord[] {
  return findChild(record, 'Properties70')?.children ?? [];
}

export function getPropertyNumbers(
  record: FbxRecord | undefined,
  name: string,
): number[] | undefined {
  const property = listProperties(record)
    .filter(({ values }) => values[0] === name)
    .at(-1);
  return property?.values.slice(PROPERTY_HEADER_LENGTH).map(Number);
}

function getRelativeFilename(video: FbxRecord): unknown {
  return findChild(video, 'RelativeFilename')?.values[0];
}

/** The text format splits an image into strings that are each base64. A damaged image reads as empty. */
function readContent(video: FbxRecord): Uint8Array {
  const values = findChild(video, 'Content')?.values ?? [];
  if (values[0] instanceof Uint8Array) return values[0].slice();
  const parts = values.map(String);
  if (
    !parts.every(
      part => part.length % 4 === 0 && /^[A-Za-z\d+/]*={0,2}$/.test(part),
    )
  )
    return new Uint8Array();
  return concatenateBytes(parts.map(decodeBase64));
}

/** The parts of an FBX file that FBXLoader does not expose. */
export class FbxDocument {
  readonly root: FbxRecord;
  readonly globalSettings: FbxRecord | undefined;
  readonly objects: FbxRecord[];
  private readonly connectionsByDestination = new Map<unknown, Connection[]>();
  private readonly connectedObjects = new Set<FbxRecord>();
  private readonly imagesByFileName = new Map<unknown, Uint8Array>();

  constructor(bytes: Uint8Array) {
    const root = readFbxOutline(bytes);
    const connections = findChild(root, 'Connections');
    if (!connections)
      throw new ModelFormatError(
        'truncatedFile',
        'The file ends before its Connections section',
      );
    this.root = root;
    this.globalSettings = findChild(root, 'GlobalSettings');
    this.objects = findChild(root, 'Objects')?.children ?? [];

    const objectsById = new Map(
      this.objects.map(object => [object.values[0], object]),
    );
    for (const { values } of connections.children) {
      const [, sourceId, destinationId, propertyName = ''] = values;
      const source = objectsById.get(sourceId);
      if (!source) continue;
      this.connectedObjects.add(source);
      getOrCreate(this.connectionsByDestination, destinationId, () => []).push({
        source,
        propertyName: String(propertyName),
      });
    }
    for (const video of this.objects.filter(({ name }) => name === 'Video')) {
      const imageBytes = readContent(video);
      if (imageBytes.length > 0)
        this.imagesByFileName.set(getRelativeFilename(video), imageBytes);
    }
  }

  get hasImages(): boolean {
    return this.imagesByFileName.size > 0;
  }

  /** False for a leftover object that is no part of the scene. */
  isConnected(object: FbxRecord): boolean {
    return (
      this.connectedObjects.has(object) ||
      this.connectionsByDestination.has(object.values[0])
    );
  }

  /** Returns the objects of one class that are connected to destination, in the file's order. */
  listSources(
    destination: FbxRecord,
    className: string,
    propertyPattern = /^/,
  ): FbxRecord[] {
    return (this.connectionsByDestination.get(destination.values[0]) ?? [])
      .filter(
        ({ source, propertyName }) =>
          source.name === className && propertyPattern.test(propertyName),
      )
      .map(({ source }) => source);
  }

  /** Returns the material's color texture if the file embeds it. */
  findColorImage(material: FbxRecord): Uint8Array | undefined {
    const [texture] = this.listSources(material, 'Texture', COLOR_PROPERTY);
    const [video] = texture ? this.listSources(texture, 'Video') : [];
    return video && this.imagesByFileName.get(getRelativeFilename(video));
  }
}
