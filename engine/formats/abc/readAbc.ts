import { Matrix4 } from 'three';
import { ModelFormatError } from '../../../contracts/analysis';
import { checkNestingDepth } from '../../limits';
import type { Model } from '../../model';
import { convertLinearColors } from '../scene/colors';
import { getOrCreate } from '../scene/getOrCreate';
import type { MeshAttribute } from '../scene/polygonMesh';
import { SceneBuilder, type SceneGeometry } from '../scene/sceneBuilder';
import {
  createAxisRotation,
  createScaling,
  createTranslation,
  multiplyMatrices,
} from '../scene/transforms';
import {
  AlembicArchive,
  readNumbers,
  readString,
  type AlembicObject,
  type AlembicProperties,
} from './alembicArchive';

const GEOMETRY_SCHEMA = /^AbcGeom_(PolyMesh|SubD|Points)_/;
const NURBS_SCHEMA = /^AbcGeom_NuPatch_/;
const HIDDEN = 0;
const SCOPES = new Map<string | undefined, MeshAttribute['scope']>([
  ['con', 'mesh'],
  ['uni', 'face'],
  ['var', 'vertex'],
  ['vtx', 'vertex'],
  ['fvr', 'corner'],
]);

/** Indexed by the upper four bits of an operation's code. */
const OPERATIONS: {
  valueCount: number;
  createMatrix(values: number[]): Matrix4;
}[] = [
  { valueCount: 3, createMatrix: createScaling },
  { valueCount: 3, createMatrix: createTranslation },
  {
    valueCount: 4,
    createMatrix: values => createAxisRotation(values, values[3]),
  },
  { valueCount: 16, createMatrix: values => new Matrix4().fromArray(values) },
  {
    valueCount: 1,
    createMatrix: ([degrees]) => createAxisRotation([1, 0, 0], degrees),
  },
  {
    valueCount: 1,
    createMatrix: ([degrees]) => createAxisRotation([0, 1, 0], degrees),
  },
  {
    valueCount: 1,
    createMatrix: ([degrees]) => createAxisRotation([0, 0, 1], degrees),
  },
];

function computeWorldTransform(
  xform: AlembicProperties,
  parentTransform: Matrix4,
): Matrix4 {
  const values = Array.from(readNumbers(xform.get('.vals')));
  const matrices = Array.from(readNumbers(xform.get('.ops')), code => {
    const operation = OPERATIONS[code >> 4];
    if (!operation)
      throw new ModelFormatError(
        'damagedFile',
        `Transform operation ${code} is unknown`,
      );
    return operation.createMatrix(values.splice(0, operation.valueCount));
  });
  const isInherited = readNumbers(xform.get('.inherits'))[0] !== 0;
  return multiplyMatrices(
    isInherited ? [parentTransform, ...matrices] : matrices,
  );
}

function readColors(
  archive: AlembicArchive,
  geometry: AlembicProperties,
): MeshAttribute | undefined {
  for (const parameter of archive
    .listMembers(geometry.get('.arbGeomParams'))
    .values()) {
    const scope = SCOPES.get(parameter.metadata.get('geoScope'));
    if (!scope || !parameter.metadata.get('interpretation')?.startsWith('rgb'))
      continue;
    const members = archive.listMembers(parameter);
    const values = members.get('.vals') ?? parameter;
    if (values.extent < 3) continue;
    return convertLinearColors({
      scope,
      values: readNumbers(values),
      stride: values.extent,
      indices: members.has('.indices')
        ? readNumbers(members.get('.indices'))
        : undefined,
    });
  }
  return undefined;
}

class AlembicSceneReader {
  readonly scene = new SceneBuilder();
  private readonly geometriesByOffset = new Map<number, SceneGeometry>();

  constructor(private readonly archive: AlembicArchive) {}

  /** ancestorOffsets identifies the objects on the path to this one. */
  addObject(
    object: AlembicObject,
    parentTransform: Matrix4,
    ancestorOffsets: number[],
  ): void {
    const { archive, scene } = this;
    const { offset } = object.group;
    if (ancestorOffsets.includes(offset)) {
      throw new ModelFormatError(
        'componentCycle',
        `Object "${object.name}" contains itself`,
      );
    }
    checkNestingDepth(ancestorOffsets.length);
    scene.countNode();
    const offsets = [...ancestorOffsets, offset];

    const properties = archive.listObjectProperties(object);
    const instanceSource = properties.get('.instanceSource');
    if (instanceSource) {
      this.addObject(
        this.findObject(readString(instanceSource)),
        parentTransform,
        offsets,
      );
      return;
    }
    if (readNumbers(properties.get('visible'))[0] === HIDDEN) return;

    const schema = object.metadata.get('schema') ?? '';
    if (NURBS_SCHEMA.test(schema)) {
      throw new ModelFormatError(
        'unsupportedVariant',
        `Object "${object.name}" is a NURBS surface`,
      );
    }
    const transform = computeWorldTransform(
      archive.listMembers(properties.get('.xform')),
      parentTransform,
    );
    if (GEOMETRY_SCHEMA.test(schema))
      scene.addPart([this.getGeometry(offset, properties)], transform);
    for (const child of archive.listChildren(object))
      this.addObject(child, transform, offsets);
  }

  private findObject(path: string): AlembicObject {
    return path
      .split('/')
      .filter(Boolean)
      .reduce((parent, name) => {
        const child = this.archive
          .listChildren(parent)
          .find(object => object.name === name);
        if (!child)
          throw new ModelFormatError(
            'damagedFile',
            `instanceSource "${path}" does not exist`,
          );
        return child;
      }, this.archive.topObject);
  }

  private getGeometry(
    offset: number,
    properties: AlembicProperties,
  ): SceneGeometry {
    return getOrCreate(this.geometriesByOffset, offset, () => {
      const members = this.archive.listMembers(properties.get('.geom'));
      return this.scene.addGeometry({
        positions: readNumbers(members.get('P')),
        cornerCounts: readNumbers(members.get('.faceCounts')),
        vertexIndices: readNumbers(members.get('.faceIndices')),
        holeFaces: readNumbers(members.get('.holes')),
        isClockwise: true,
        colors: readColors(this.archive, members),
      });
    });
  }
}

export function readAbc(bytes: Uint8Array): Model {
  const archive = new AlembicArchive(bytes);
  const reader = new AlembicSceneReader(archive);
  reader.addObject(archive.topObject, new Matrix4(), []);
  return reader.scene.buildModel();
}
