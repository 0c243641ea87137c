import type { MeshData } from './meshScanner';

/** A build item or a component. */
export interface ObjectReference {
  objectId: number;
  /** The part that defines the object; by default the one that holds the reference. */
  partName: string | undefined;
  transform: number[];
}

export interface ModelObject {
  mesh: MeshData | null;
  components: ObjectReference[];
  /** The pid and pindex that apply to triangles without their own; NaN when absent. */
  groupId: number;
  propertyIndex: number;
  metadata: Map<string, string>;
}

export type PropertyGroup =
  | { kind: 'colors'; colors: number[] }
  | { kind: 'texture'; partName: string | undefined; uvs: number[] }
  /** Multi-properties, reduced to their first layer. */
  | { kind: 'layers'; groupId: number; propertyIndices: number[] };

/** The content of one `.model` part. Metadata names are in lower case. */
export interface ModelPart {
  unit: string;
  metadata: Map<string, string>;
  objects: Map<number, ModelObject>;
  propertyGroups: Map<number, PropertyGroup>;
  buildItems: ObjectReference[];
}
