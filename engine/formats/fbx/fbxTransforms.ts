import { Matrix4, Vector3 } from 'three';
import { ModelFormatError } from '../../../contracts/analysis';
import {
  createEulerRotation,
  createScaling,
  createTranslation,
  multiplyMatrices,
} from '../scene/transforms';
import type { FbxDocument } from './fbxDocument';
import type { FbxRecord } from './fbxOutline';

/** A node's world transform, with its scale kept apart for children that inherit it differently. */
interface Frame {
  unscaledTransform: Matrix4;
  scale: Vector3;
  /** The factor of scale that comes from the node's ancestors. */
  inheritedScale: Vector3;
}

const ZEROS = [0, 0, 0];
const ONES = [1, 1, 1];
const ROTATION_ORDERS = ['XYZ', 'XZY', 'YZX', 'YXZ', 'ZXY', 'ZYX'];
/** The values of InheritType: how a parent's scale reaches a node. */
const SCALE_ALONG_OWN_AXES = 0;
const SCALE_ALONG_PARENT_AXES = 1;

const ROOT_FRAME: Frame = {
  unscaledTransform: new Matrix4(),
  scale: new Vector3(...ONES),
  inheritedScale: new Vector3(...ONES),
};

function getWorldTransform({ unscaledTransform, scale }: Frame): Matrix4 {
  return unscaledTransform.clone().scale(scale);
}

/** Computes the world transforms of a document's Model records. */
export class FbxTransforms {
  /** Null while a node's ancestors are being resolved. */
  private readonly framesByModel = new Map<FbxRecord, Frame | null>();

  constructor(private readonly document: FbxDocument) {}

  /** Includes the geometric transform, which moves a node's mesh but not its children. */
  getMeshTransform(model: FbxRecord): Matrix4 {
    return multiplyMatrices([
      getWorldTransform(this.getFrame(model)),
      createTranslation(this.getVector(model, 'GeometricTranslation')),
      createEulerRotation(this.getVector(model, 'GeometricRotation'), 'XYZ'),
      createScaling(this.getVector(model, 'GeometricScaling', ONES)),
    ]);
  }

  private getFrame(model: FbxRecord): Frame {
    const knownFrame = this.framesByModel.get(model);
    if (knownFrame) return knownFrame;
    if (knownFrame === null) {
      throw new ModelFormatError(
        'componentCycle',
        `Model ${model.values[0]} contains itself`,
      );
    }
    this.framesByModel.set(model, null);
    const parent = this.document.findParent(model);
    const frame = this.computeFrame(
      model,
      parent ? this.getFrame(parent) : ROOT_FRAME,
    );
    this.framesByModel.set(model, frame);
    return frame;
  }

  private computeFrame(model: FbxRecord, parent: Frame): Frame {
    const rotation = this.computeRotation(model);
    const scale = new Vector3(...this.getVector(model, 'Lcl Scaling', ONES));
    const position = this.computePosition(model, rotation, scale);
    const [inheritType = SCALE_ALONG_PARENT_AXES] =
      this.document.getNumbers(model, 'InheritType') ?? [];

    if (inheritType === SCALE_ALONG_PARENT_AXES) {
      return {
        unscaledTransform: getWorldTransform(parent).multiply(
          rotation.setPosition(position),
        ),
        scale,
        inheritedScale: ROOT_FRAME.scale,
      };
    }
    // The remaining type, which Maya's joints use, skips the parent's own scale.
    const inheritedScale =
      inheritType === SCALE_ALONG_OWN_AXES
        ? parent.scale
        : parent.inheritedScale;
    return {
      unscaledTransform: multiplyMatrices([
        parent.unscaledTransform,
        rotation.setPosition(position.multiply(parent.scale)),
      ]),
      scale: scale.multiply(inheritedScale),
      inheritedScale,
    };
  }

  /** RotationActive switches the rotation order, PreRotation and PostRotation on. */
  private computeRotation(model: FbxRecord): Matrix4 {
    const { document } = this;
    const angles = this.getVector(model, 'Lcl Rotation');
    const [isActive = 1] = document.getNumbers(model, 'RotationActive') ?? [];
    const [isLimitOnly] =
      document.getNumbers(model, 'RotationSpaceForLimitOnly') ?? [];
    if (!isActive || isLimitOnly) return createEulerRotation(angles, 'XYZ');

    const [orderIndex = 0] = document.getNumbers(model, 'RotationOrder') ?? [];
    return multiplyMatrices([
      createEulerRotation(this.getVector(model, 'PreRotation'), 'XYZ'),
      createEulerRotation(angles, ROTATION_ORDERS[orderIndex] ?? 'XYZ'),
      createEulerRotation(
        this.getVector(model, 'PostRotation'),
        'XYZ',
      ).invert(),
    ]);
  }

  /** Returns where the node's origin lands after scaling and rotating about their pivots. */
  private computePosition(
    model: FbxRecord,
    rotation: Matrix4,
    scale: Vector3,
  ): Vector3 {
    const getOffset = (name: string) =>
      new Vector3(...this.getVector(model, name));
    const scalingPivot = getOffset('ScalingPivot');
    const rotationPivot = getOffset('RotationPivot');
    return new Vector3()
      .sub(scalingPivot)
      .multiply(scale)
      .add(scalingPivot)
      .add(getOffset('ScalingOffset'))
      .sub(rotationPivot)
      .applyMatrix4(rotation)
      .add(rotationPivot)
      .add(getOffset('RotationOffset'))
      .add(getOffset('Lcl Translation'));
  }

  private getVector(
    model: FbxRecord,
    name: string,
    defaultValue = ZEROS,
  ): number[] {
    return this.document.getNumbers(model, name) ?? defaultValue;
  }
}
