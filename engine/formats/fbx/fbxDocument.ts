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

/** A property's values follow its name, type, flags and, from version 7, a label. */
const PROPERTY_HEADER_LENGTHS: Record<string, number> = { P: 4, Property: 3 };

/** An object's values start with its id, which in version 6 is its name, and end with its type. */
export function getObjectType(object: FbxRecord): string {
  return String(object.values.at(-1));
}

export function listProperties(record: FbxRecord | undefined): FbxRecord[] {
  const properties =
    findChild(record, 'Properties70') ?? findChild(record, 'Properties60');
  return properties?.children ?? [];
}

function findProperty(
  record: FbxRecord | undefined,
  name: string,
): FbxRecord | undefined {
  return listProperties(record)
    .filter(({ values }) => values[0] === name)
    .at(-1);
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

/** The objects of an FBX file, with their properties and connections. */
export class FbxDocument {
  readonly globalSettings: FbxRecord | undefined;
  readonly objects: FbxRecord[];
  private readonly templatesByClass: Map<unknown, FbxRecord | undefined>;
  private readonly connectionsByDestination = new Map<unknown, Connection[]>();
  private readonly parentsByModel = new Map<FbxRecord, FbxRecord>();
  private readonly imagesByFileName = new Map<unknown, Uint8Array>();

  constructor(bytes: Uint8Array) {
    const root = readFbxOutline(bytes);
    const connections = findChild(root, 'Connections');
    if (!connections)
      throw new ModelFormatError(
        'truncatedFile',
        'The file ends before its Connections section',
      );
    const objects = findChild(root, 'Objects');
    this.objects = objects?.children ?? [];
    // Version 6 lists the settings among the objects.
    this.globalSettings =
      findChild(root, 'GlobalSettings') ?? findChild(objects, 'GlobalSettings');
    this.templatesByClass = new Map(
      findChild(root, 'Definitions')?.children.map(definition => [
        definition.values[0],
        findChild(definition, 'PropertyTemplate'),
      ]),
    );

    const objectsById = new Map(
      this.objects.map(object => [object.values[0], object]),
    );
    for (const { values } of connections.children) {
      const [, sourceId, destinationId, propertyName = ''] = values;
      const source = objectsById.get(sourceId);
      if (!source) continue;
      getOrCreate(this.connectionsByDestination, destinationId, () => []).push({
        source,
        propertyName: String(propertyName),
      });
    }
    for (const model of this.listObjects('Model')) {
      for (const child of this.listChildren(model))
        this.parentsByModel.set(child, model);
    }
    for (const video of this.listObjects('Video')) {
      const imageBytes = readContent(video);
      if (imageBytes.length > 0)
        this.imagesByFileName.set(getRelativeFilename(video), imageBytes);
    }
  }

  get hasImages(): boolean {
    return this.imagesByFileName.size > 0;
  }

  listObjects(className: string): FbxRecord[] {
    return this.objects.filter(({ name }) => name === className);
  }

  /** Returns a property's values, or else the default that the file declares for the object's class. */
  getNumbers(
    object: FbxRecord | undefined,
    name: string,
  ): number[] | undefined {
    const property =
      findProperty(object, name) ??
      findProperty(this.templatesByClass.get(object?.name), name);
    return property?.values
      .slice(PROPERTY_HEADER_LENGTHS[property.name])
      .map(Number);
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

  /** A model that is connected to a property, such as a light's target, is no child. */
  listChildren(model: FbxRecord): FbxRecord[] {
    return [...new Set(this.listSources(model, 'Model', /^$/))];
  }

  findParent(model: FbxRecord): FbxRecord | undefined {
    return this.parentsByModel.get(model);
  }

  /** Returns the record that holds the model's polygons; in version 6 it can be the model itself. */
  findMesh(model: FbxRecord): FbxRecord | undefined {
    if (findChild(model, 'PolygonVertexIndex')) return model;
    return this.listSources(model, 'Geometry')
      .filter(geometry => getObjectType(geometry) === 'Mesh')
      .at(-1);
  }

  /** Returns the texture's image if the file embeds it. */
  findImage(texture: FbxRecord): Uint8Array | undefined {
    const [video] = this.listSources(texture, 'Video');
    return video && this.imagesByFileName.get(getRelativeFilename(video));
  }
}
