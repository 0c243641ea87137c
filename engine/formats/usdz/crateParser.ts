import { DataUtils } from 'three';
import {
  USDCParser,
  type ValueRep,
} from 'three/addons/loaders/usd/USDCParser.js';
import { ModelFormatError } from '../../../contracts/analysis';
import type { ArcTarget } from './layer';
import type { ListEdits, ListOperation } from './listEdits';

/** Value types of OpenUSD's crate format. */
const TYPE = {
  int: 3,
  int64: 5,
  half: 7,
  quath: 18,
  vec3d: 23,
  vec3h: 25,
  dictionary: 31,
  pathListOp: 34,
  referenceListOp: 35,
  int64ListOp: 37,
  payload: 47,
  layerOffsetVector: 49,
  stringVector: 50,
  valueBlock: 51,
  payloadListOp: 55,
};

/** A value block means no value, and the other two never affect geometry. */
const NULL_TYPES = [TYPE.valueBlock, TYPE.dictionary, TYPE.layerOffsetVector];

/** The flag of each list in a list operation's header, in the order of the lists. */
const LIST_FLAGS: [ListOperation, number][] = [
  ['explicit', 0x02],
  ['add', 0x04],
  ['prepend', 0x20],
  ['append', 0x40],
  ['delete', 0x08],
];
const IS_EXPLICIT_FLAG = 0x01;
const LAYER_OFFSET_SIZE = 16;
const VALUE_REP_SIZE = 8;
/** LZ4 expands at most 255 times, and a compressed integer takes at least two bits. */
const MAX_ENTRIES_PER_BYTE = 255 * 4;

/**
 * three's USDC parser, extended with the values that composition and instancing need and that it
 * skips or flattens: list edits, sublayers, value blocks and half-precision transforms.
 */
export class CrateParser extends USDCParser {
  protected override _readTOC(): void {
    super._readTOC();
    const { major, minor } = this.version;
    if (major !== 0 || minor < 4) {
      throw new ModelFormatError(
        'unsupportedVariant',
        `USDC version ${major}.${minor} is outside 0.4 to 0.x`,
      );
    }
    for (const [name, { start, size }] of Object.entries(this.sections)) {
      this.reader.seek(start);
      this.reader.readBytes(size);
      this.reader.seek(start);
      const entryCount = this.reader.readUint64();
      if (entryCount > size * MAX_ENTRIES_PER_BYTE) {
        throw new ModelFormatError(
          'damagedFile',
          `Section ${name} of ${size} bytes has entryCount ${entryCount}`,
        );
      }
    }
  }

  /** three assumes that every path is encoded, but the empty path of a reference is not. */
  protected override _readPaths(): void {
    this.reader.seek(this.sections.PATHS.start);
    const pathCount = this.reader.readUint64();
    const encodedCount = Math.min(this.reader.readUint64(), pathCount);
    const readIntegers = () =>
      this._readCompressedArray(TYPE.int, encodedCount);
    this.paths = [];
    this._buildPathsFromCompressed(
      readIntegers(),
      readIntegers(),
      readIntegers(),
    );
  }

  protected override _readValue(valueRep: ValueRep): unknown {
    const { typeEnum, isInlined, payload } = valueRep;
    if (NULL_TYPES.includes(typeEnum)) return null;
    if (typeEnum === TYPE.half && isInlined)
      return DataUtils.fromHalfFloat(payload % 0x10000);
    return super._readValue(valueRep);
  }

  protected override _readScalarValue(type: number): unknown {
    switch (type) {
      case TYPE.vec3h:
        return this.readValues(3, () => this._readHalf());
      case TYPE.quath:
        return this.readValues(4, () => this._readHalf());
      case TYPE.stringVector:
        return this.readValues(this.reader.readUint64(), () =>
          this.readString(),
        );
      case TYPE.pathListOp:
        return this.readListEdits(() => this.readPath());
      case TYPE.int64ListOp:
        return this.readListEdits(() => this.reader.readUint64());
      case TYPE.referenceListOp:
        return this.readListEdits(() => this.readReference());
      case TYPE.payloadListOp:
        return this.readListEdits(() => this.readPayload());
      case TYPE.payload:
        return { explicit: [this.readPayload()] };
      default:
        return super._readScalarValue(type);
    }
  }

  protected override _readArrayValue(valueRep: ValueRep): unknown {
    // Before version 0.5, an array starts with its rank.
    if (this.version.minor < 5) this.reader.readUint32();
    if (valueRep.typeEnum === TYPE.vec3d) {
      return this.readValues(this.readArraySize() * 3, () =>
        this.reader.readFloat64(),
      );
    }
    if (valueRep.typeEnum === TYPE.int64) {
      // Only instance ids have this type. NaN stands for compressed ones, which are not decoded.
      return valueRep.isCompressed
        ? [NaN]
        : this.readValues(this.readArraySize(), () => this.reader.readUint64());
    }
    return super._readArrayValue(valueRep);
  }

  private readArraySize(): number {
    return this.version.minor < 7
      ? this.reader.readUint32()
      : this.reader.readUint64();
  }

  private readValues<Value>(
    valueCount: number,
    readValue: () => Value,
  ): Value[] {
    const values: Value[] = [];
    while (values.length < valueCount) values.push(readValue());
    return values;
  }

  private readString(): string {
    return this.tokens[this.strings[this.reader.readUint32()]];
  }

  private readPath(): string {
    return this.paths[this.reader.readUint32()] ?? '';
  }

  private readArcTarget(): ArcTarget {
    return {
      assetPath: this.readString(),
      primPath: this.readPath(),
    };
  }

  private readPayload(): ArcTarget {
    const target = this.readArcTarget();
    if (this.version.minor >= 8) this.reader.readBytes(LAYER_OFFSET_SIZE);
    return target;
  }

  private readReference(): ArcTarget {
    const target = this.readArcTarget();
    this.reader.readBytes(LAYER_OFFSET_SIZE);
    // Each customData entry is a key, then the distance from that field to a value.
    for (
      let entryCount = this.reader.readUint64();
      entryCount > 0;
      entryCount--
    ) {
      this.reader.readUint32();
      this.reader.readBytes(this.reader.readUint64() - 8 + VALUE_REP_SIZE);
    }
    return target;
  }

  private readListEdits<Item>(readItem: () => Item): ListEdits<Item> {
    const flags = this.reader.readUint8();
    const edits: ListEdits<Item> =
      flags & IS_EXPLICIT_FLAG ? { explicit: [] } : {};
    for (const [operation, flag] of LIST_FLAGS) {
      if (flags & flag)
        edits[operation] = this.readValues(this.reader.readUint64(), readItem);
    }
    return edits;
  }
}
