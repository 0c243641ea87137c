import { ModelFormatError } from '../../../contracts/analysis';
import { BinaryCursor, hasSignature } from '../../io/binaryCursor';

const FINISHED_FLAG_OFFSET = 5;
const ROOT_POINTER_OFFSET = 8;
const POINTER_SIZE = 8;

/** A node of Alembic's Ogawa container: a list of pointers to groups and byte blocks. */
export class OgawaGroup {
  readonly childCount: number;

  /** An offset of 0 denotes an empty group. */
  constructor(
    private readonly file: Uint8Array,
    readonly offset: number,
  ) {
    this.childCount =
      offset === 0 ? 0 : new BinaryCursor(file, offset).readInt64();
  }

  getGroup(childIndex: number): OgawaGroup {
    return new OgawaGroup(this.file, this.getChildOffset(childIndex));
  }

  getBlock(childIndex: number): Uint8Array {
    const offset = this.getChildOffset(childIndex);
    if (offset === 0) return new Uint8Array();
    const cursor = new BinaryCursor(this.file, offset);
    return cursor.readBytes(cursor.readInt64());
  }

  /** A pointer's top bit distinguishes blocks from groups; callers derive that from the layout. */
  private getChildOffset(childIndex: number): number {
    if (!(childIndex >= 0 && childIndex < this.childCount)) {
      throw new ModelFormatError(
        'damagedFile',
        `childIndex ${childIndex} is outside childCount ${this.childCount}`,
      );
    }
    const pointer = new BinaryCursor(
      this.file,
      this.offset + (childIndex + 1) * POINTER_SIZE,
    ).readBigInt();
    return Number(BigInt.asUintN(63, pointer));
  }
}

export function openOgawaRoot(bytes: Uint8Array): OgawaGroup {
  if (hasSignature(bytes, '\x89HDF')) {
    throw new ModelFormatError(
      'unsupportedVariant',
      'The archive uses HDF5; only Ogawa archives can be read',
    );
  }
  if (!hasSignature(bytes, 'Ogawa')) {
    throw new ModelFormatError(
      'wrongFormat',
      'The file does not start with "Ogawa"',
    );
  }
  if (bytes[FINISHED_FLAG_OFFSET] !== 0xff) {
    throw new ModelFormatError(
      'truncatedFile',
      'The writer did not finish the archive',
    );
  }
  return new OgawaGroup(
    bytes,
    new BinaryCursor(bytes, ROOT_POINTER_OFFSET).readInt64(),
  );
}
