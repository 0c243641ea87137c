/** @types/three does not cover the parser behind USDLoader. These are the members that CrateParser uses. */
declare module 'three/addons/loaders/usd/USDCParser.js' {
  export interface ValueRep {
    typeEnum: number;
    isCompressed: boolean;
    isInlined: boolean;
    payload: number;
  }

  export class USDCParser {
    protected reader: {
      seek(offset: number): void;
      readUint8(): number;
      readUint32(): number;
      readUint64(): number;
      readFloat64(): number;
      readBytes(byteCount: number): Uint8Array;
    };
    protected version: { major: number; minor: number };
    protected sections: Record<string, { start: number; size: number }>;
    protected tokens: string[];
    protected strings: number[];
    protected paths: string[];

    parseData(buffer: ArrayBuffer): {
      specsByPath: Record<
        string,
        { specType: number; fields: Record<string, unknown> }
      >;
    };
    protected _readTOC(): void;
    protected _readPaths(): void;
    protected _buildPathsFromCompressed(
      pathIndices: Int32Array,
      tokenIndices: Int32Array,
      jumps: Int32Array,
    ): void;
    protected _readValue(valueRep: ValueRep): unknown;
    protected _readScalarValue(type: number): unknown;
    protected _readArrayValue(valueRep: ValueRep): unknown;
    protected _readCompressedArray(type: number, size: number): Int32Array;
    protected _readHalf(): number;
  }
}
