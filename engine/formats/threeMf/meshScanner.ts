import { ModelFormatError } from '../../../contracts/analysis';
import { ArrayBuilder } from '../../io/arrayBuilder';
import type { ByteScanner } from '../../io/byteScanner';
import { MAX_TRIANGLE_COUNT } from '../../limits';
import { ElementTokenizer, hashName } from './elementTokenizer';
import { getDominantExtruder } from './paintCode';
import { scanPlainTriangles, scanPlainVertices } from './plainElements';

/** Each triangle's properties are its pid, p1, p2 and p3, with -1 where absent. */
export const PROPERTY_STRIDE = 4;
/** The pid of a triangle that a slicer painted; its p1 is then an extruder number. */
export const PAINT_GROUP_ID = -2;

export interface MeshData {
  positions: Float32Array;
  indices: Uint32Array;
  /** Null when no triangle has properties. */
  properties: Int32Array | null;
}

/** A closed mesh has about two. Reserving a little more spares the copies of a growing array. */
const TRIANGLES_PER_VERTEX = 2.1;

const VERTEX = hashName('vertex');
const TRIANGLE = hashName('triangle');
const [X, Y, Z] = ['x', 'y', 'z'].map(hashName);
const [V1, V2, V3] = ['v1', 'v2', 'v3'].map(hashName);
const [PID, P1, P2, P3] = ['pid', 'p1', 'p2', 'p3'].map(hashName);
const [BAMBU_PAINT, PRUSA_PAINT] = ['paint_color', 'mmu_segmentation'].map(
  hashName,
);

/**
 * Reads the vertex and triangle elements of one mesh as bytes. They are nearly all of a 3MF, and
 * an XML library, which makes strings and objects for each, is far slower.
 */
export class MeshScanner {
  private readonly tokenizer: ElementTokenizer;
  private readonly positions = new ArrayBuilder(Float32Array);
  private readonly indices = new ArrayBuilder(Uint32Array);
  private properties: ArrayBuilder<Int32Array> | null = null;
  private maxIndex = -1;

  constructor(private readonly scanner: ByteScanner) {
    this.tokenizer = new ElementTokenizer(scanner);
  }

  get vertexCount(): number {
    return this.positions.length / 3;
  }

  get triangleCount(): number {
    return this.indices.length / 3;
  }

  /** Consumes the vertices at the scanner. Returns false if the last one continues in the next window. */
  scanVertices(): boolean {
    do {
      scanPlainVertices(this.scanner, this.positions);
      if (!this.tokenizer.openElement(VERTEX)) return true;
    } while (this.readVertex());
    return false;
  }

  /** Consumes the triangles at the scanner. Returns false if the last one continues in the next window. */
  scanTriangles(): boolean {
    if (this.triangleCount === 0) {
      const expectedCount = Math.ceil(TRIANGLES_PER_VERTEX * this.vertexCount);
      this.indices.reserve(3 * Math.min(expectedCount, MAX_TRIANGLE_COUNT));
    }
    do {
      scanPlainTriangles(this.scanner, this.indices, this.vertexCount);
      if (!this.tokenizer.openElement(TRIANGLE)) return true;
    } while (this.readTriangle());
    return false;
  }

  finish(): MeshData {
    if (this.maxIndex >= this.vertexCount) {
      throw new ModelFormatError(
        'damagedFile',
        `vertexIndex ${this.maxIndex} exceeds vertexCount ${this.vertexCount}`,
      );
    }
    return {
      positions: this.positions.finish(),
      indices: this.indices.finish(),
      properties: this.properties && this.padProperties().finish(),
    };
  }

  private readVertex(): boolean {
    const { tokenizer, positions } = this;
    let x = NaN,
      y = NaN,
      z = NaN;
    for (
      let name = tokenizer.openAttribute();
      name !== 0;
      name = tokenizer.openAttribute()
    ) {
      if (name === X) x = tokenizer.readNumberValue();
      else if (name === Y) y = tokenizer.readNumberValue();
      else if (name === Z) z = tokenizer.readNumberValue();
      else tokenizer.readBytesValue();
    }
    if (!tokenizer.closeElement(!Number.isNaN(x + y + z))) return false;
    positions.push(x);
    positions.push(y);
    positions.push(z);
    return true;
  }

  private readTriangle(): boolean {
    const { tokenizer, indices } = this;
    let v1 = -1,
      v2 = -1,
      v3 = -1;
    let pid = -1,
      p1 = -1,
      p2 = -1,
      p3 = -1;
    let extruder = 0;
    for (
      let name = tokenizer.openAttribute();
      name !== 0;
      name = tokenizer.openAttribute()
    ) {
      if (name === V1) v1 = tokenizer.readIndexValue();
      else if (name === V2) v2 = tokenizer.readIndexValue();
      else if (name === V3) v3 = tokenizer.readIndexValue();
      else if (name === PID) pid = tokenizer.readIndexValue();
      else if (name === P1) p1 = tokenizer.readIndexValue();
      else if (name === P2) p2 = tokenizer.readIndexValue();
      else if (name === P3) p3 = tokenizer.readIndexValue();
      else if (name === BAMBU_PAINT || name === PRUSA_PAINT)
        extruder = getDominantExtruder(tokenizer.readBytesValue());
      else tokenizer.readBytesValue();
    }
    if (!tokenizer.closeElement(Math.min(v1, v2, v3) >= 0)) return false;

    if (extruder > 0) this.addProperties(PAINT_GROUP_ID, extruder, -1, -1);
    else if (p1 >= 0) this.addProperties(pid, p1, p2, p3);
    this.maxIndex = Math.max(this.maxIndex, v1, v2, v3);
    indices.push(v1);
    indices.push(v2);
    indices.push(v3);
    return true;
  }

  private addProperties(pid: number, p1: number, p2: number, p3: number): void {
    const properties = this.padProperties();
    properties.push(pid);
    properties.push(p1);
    properties.push(p2);
    properties.push(p3);
  }

  /** Marks the properties of the triangles that were read without any as absent. */
  private padProperties(): ArrayBuilder<Int32Array> {
    const properties = (this.properties ??= new ArrayBuilder(Int32Array));
    while (properties.length < this.triangleCount * PROPERTY_STRIDE)
      properties.push(-1);
    return properties;
  }
}
