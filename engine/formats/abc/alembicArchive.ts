import {
  BinaryCursor,
  NUMBER_TYPES,
  type NumberType,
} from '../../io/binaryCursor';
import { openOgawaRoot, type OgawaGroup } from './ogawa';

export type AlembicMetadata = Map<string, string>;

export interface AlembicObject {
  name: string;
  metadata: AlembicMetadata;
  group: OgawaGroup;
}

export interface AlembicProperty {
  isCompound: boolean;
  valueType: NumberType | undefined;
  /** The number of values in one element. */
  extent: number;
  metadata: AlembicMetadata;
  group: OgawaGroup;
}

export type AlembicProperties = Map<string, AlembicProperty>;

const TOP_OBJECT_INDEX = 2;
const SHARED_METADATA_INDEX = 5;
const INLINE_METADATA = 0xff;
const OBJECT_HASHES_SIZE = 32;
const SAMPLE_HASH_SIZE = 16;

// Flags of a property header that announce further fields.
const HAS_TIME_SAMPLING = 0x100;
const HAS_CHANGED_RANGE = 0x200;

const SIZE_TYPES: NumberType[] = ['uint8', 'uint16', 'uint32', 'uint32'];
const VALUE_TYPES: Record<number, NumberType | undefined> = {
  0: 'uint8',
  1: 'uint8',
  2: 'int8',
  3: 'uint16',
  4: 'int16',
  5: 'uint32',
  6: 'int32',
  10: 'float32',
  11: 'float64',
};

function parseMetadata(text: string): AlembicMetadata {
  return new Map(
    text.split(';').map(entry => entry.split('=', 2) as [string, string]),
  );
}

/** A group's last child holds the headers of its other children. */
function getHeaders(group: OgawaGroup): Uint8Array {
  return group.childCount === 0
    ? new Uint8Array()
    : group.getBlock(group.childCount - 1);
}

function getFirstSample({ group }: AlembicProperty): Uint8Array {
  return group.childCount === 0
    ? new Uint8Array()
    : group.getBlock(0).subarray(SAMPLE_HASH_SIZE);
}

/** Returns the first time sample; empty for an absent or non-numeric property. */
export function readNumbers(
  property: AlembicProperty | undefined,
): ArrayLike<number> {
  if (!property?.valueType || property.isCompound) return [];
  const sample = getFirstSample(property);
  const valueCount = Math.floor(
    sample.length / NUMBER_TYPES[property.valueType].BYTES_PER_ELEMENT,
  );
  return new BinaryCursor(sample).readArray(property.valueType, valueCount);
}

export function readString(property: AlembicProperty): string {
  return new TextDecoder().decode(getFirstSample(property)).split('\0')[0];
}

/** The objects and properties of an Alembic archive, read on demand. */
export class AlembicArchive {
  readonly topObject: AlembicObject;
  private readonly sharedMetadata: AlembicMetadata[] = [new Map()];

  constructor(bytes: Uint8Array) {
    const root = openOgawaRoot(bytes);
    const cursor = new BinaryCursor(root.getBlock(SHARED_METADATA_INDEX));
    while (cursor.remainingByteCount > 0) {
      this.sharedMetadata.push(
        parseMetadata(cursor.readText(cursor.readNumber('uint8'))),
      );
    }
    this.topObject = {
      name: '',
      metadata: new Map(),
      group: root.getGroup(TOP_OBJECT_INDEX),
    };
  }

  listChildren({ group }: AlembicObject): AlembicObject[] {
    const cursor = new BinaryCursor(
      getHeaders(group).subarray(0, -OBJECT_HASHES_SIZE),
    );
    const children: AlembicObject[] = [];
    while (cursor.remainingByteCount > 0) {
      children.push({
        name: cursor.readText(cursor.readNumber('uint32')),
        metadata: this.readMetadata(
          cursor,
          cursor.readNumber('uint8'),
          'uint32',
        ),
        group: group.getGroup(children.length + 1),
      });
    }
    return children;
  }

  listObjectProperties({ group }: AlembicObject): AlembicProperties {
    return group.childCount === 0
      ? new Map()
      : this.readProperties(group.getGroup(0));
  }

  /** Returns the members of a compound property; empty for any other. */
  listMembers(property: AlembicProperty | undefined): AlembicProperties {
    return property?.isCompound
      ? this.readProperties(property.group)
      : new Map();
  }

  private readProperties(group: OgawaGroup): AlembicProperties {
    const cursor = new BinaryCursor(getHeaders(group));
    const properties: AlembicProperties = new Map();
    for (let childIndex = 0; cursor.remainingByteCount > 0; childIndex++) {
      const flags = cursor.readNumber('uint32');
      const isCompound = (flags & 3) === 0;
      const sizeType = SIZE_TYPES[(flags >> 2) & 3];
      if (!isCompound) {
        const samplingFieldCount =
          1 +
          (flags & HAS_CHANGED_RANGE ? 2 : 0) +
          (flags & HAS_TIME_SAMPLING ? 1 : 0);
        cursor.skipBytes(
          samplingFieldCount * NUMBER_TYPES[sizeType].BYTES_PER_ELEMENT,
        );
      }
      properties.set(cursor.readText(cursor.readNumber(sizeType)), {
        isCompound,
        valueType: VALUE_TYPES[(flags >> 4) & 0xf],
        extent: (flags >> 12) & 0xff,
        metadata: this.readMetadata(cursor, (flags >> 20) & 0xff, sizeType),
        group: group.getGroup(childIndex),
      });
    }
    return properties;
  }

  private readMetadata(
    cursor: BinaryCursor,
    metadataIndex: number,
    sizeType: NumberType,
  ): AlembicMetadata {
    if (metadataIndex !== INLINE_METADATA)
      return this.sharedMetadata[metadataIndex] ?? new Map();
    return parseMetadata(cursor.readText(cursor.readNumber(sizeType)));
  }
}
