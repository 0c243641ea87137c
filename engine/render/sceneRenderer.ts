import {
  Color,
  DepthTexture,
  LessEqualCompare,
  LinearFilter,
  LinearSRGBColorSpace,
  Matrix4,
  Mesh,
  OrthographicCamera,
  PerspectiveCamera,
  PlaneGeometry,
  Points,
  Scene,
  Vector2,
  Vector3,
  WebGLRenderer,
  WebGLRenderTarget,
  type Camera,
  type Object3D,
  type Texture,
} from 'three';
import {
  addScaled,
  getCameraAxes,
  HALF_FIELD_TANGENT,
  type CameraPose,
} from '../../contracts/camera';
import type { ViewerStyle } from '../../contracts/viewerMessages';
import { CONTACT_SHADOW_EXTENT } from './contactShadow';
import { chooseGridSpacingMm } from './groundGrid';
import { createMaterials } from './materials';
import type { ModelScene, ScenePart } from './modelScene';

export interface Frame {
  pose: CameraPose;
  /** The drawing buffer's size in device pixels. */
  width: number;
  height: number;
  pixelRatio: number;
  /** Null draws a thumbnail: shaded, without the grid. */
  style: ViewerStyle | null;
}

/** In view space, so that the model is lit alike from every side. */
const KEY_DIRECTION = new Vector3(-0.52, 0.62, 0.59).normalize();
const SHADOW_MAP_SIZE = 768;
/** Lengths in scene units. */
const OCCLUSION_RADIUS = 0.2;
const GRID_EXTENT = 3.2;
const GROUND_CLEARANCE = 0.003;
/** Maps clip space (-1 to 1) to texture space (0 to 1). */
const CLIP_TO_TEXTURE = new Matrix4()
  .makeScale(0.5, 0.5, 0.5)
  .setPosition(0.5, 0.5, 0.5);

function createDepthTarget(size: number): WebGLRenderTarget {
  return new WebGLRenderTarget(size, size, {
    depthTexture: new DepthTexture(size, size),
  });
}

/** Draws model scenes into one canvas, synchronously. Creating it is costly; reuse it. */
export class SceneRenderer {
  private readonly renderer = new WebGLRenderer({
    alpha: true,
    antialias: true,
  });
  private readonly camera = new PerspectiveCamera();
  private readonly keyCamera = new OrthographicCamera(
    -1.05,
    1.05,
    1.05,
    -1.05,
    -1.05,
    1.05,
  );
  private readonly shadowTarget = createDepthTarget(SHADOW_MAP_SIZE);
  private readonly depthTarget = createDepthTarget(1);
  private readonly uniforms = {
    keyDirection: { value: KEY_DIRECTION },
    viewToShadow: { value: new Matrix4() },
    shadowMap: { value: this.shadowTarget.depthTexture },
    depthMap: { value: this.depthTarget.depthTexture },
    depthRange: { value: new Vector2() },
    fieldTangents: { value: new Vector2() },
    occlusionRadius: { value: 0 },
    colorMap: { value: null as Texture | null },
    pointDiameter: { value: 0 },
    viewportHeight: { value: 0 },
    pixelRatio: { value: 1 },
    edgeColor: { value: new Color() },
    fillColor: { value: new Color() },
    gridColor: { value: new Color() },
    gridOrigin: { value: new Vector2() },
    gridSpacing: { value: 0 },
    gridExtent: { value: GRID_EXTENT },
    contactShadow: { value: null as Texture | null },
    contactShadowExtent: { value: CONTACT_SHADOW_EXTENT },
  };
  private readonly materials = createMaterials(this.uniforms);
  private readonly shadowPlane = new PlaneGeometry(
    2 * CONTACT_SHADOW_EXTENT,
    2 * CONTACT_SHADOW_EXTENT,
  );
  private readonly gridPlane = new PlaneGeometry(
    2 * GRID_EXTENT,
    2 * GRID_EXTENT,
  );

  constructor() {
    // Sorting would compute a bounding sphere for each geometry.
    this.renderer.sortObjects = false;
    const shadowMap = this.shadowTarget.depthTexture!;
    shadowMap.compareFunction = LessEqualCompare;
    shadowMap.minFilter = LinearFilter;
    shadowMap.magFilter = LinearFilter;
  }

  get canvas(): HTMLCanvasElement {
    return this.renderer.domElement;
  }

  isContextLost(): boolean {
    return this.renderer.getContext().isContextLost();
  }

  drawFrame(scene: ModelScene, frame: Frame): void {
    if (
      this.canvas.width !== frame.width ||
      this.canvas.height !== frame.height
    ) {
      this.renderer.setSize(frame.width, frame.height, false);
    }
    this.placeCameras(frame);
    this.updateUniforms(scene, frame);

    const isWireframe = frame.style?.isWireframe ?? false;
    if (!isWireframe) {
      this.drawDepthMaps(scene, frame);
    }
    const objects = scene.parts.map(part =>
      this.createObject(part, isWireframe),
    );
    this.drawObjects(
      [...objects, this.createGround(scene, frame)],
      this.camera,
      null,
    );
  }

  private placeCameras({ pose, width, height }: Frame): void {
    const { camera, keyCamera, uniforms } = this;
    const { right, up, backward } = getCameraAxes(pose);
    const backwardAxis = new Vector3(...backward);
    camera.position.set(...addScaled(pose.target, backward, pose.distance));
    camera.setRotationFromMatrix(
      new Matrix4().makeBasis(
        new Vector3(...right),
        new Vector3(...up),
        backwardAxis,
      ),
    );

    const tangents = uniforms.fieldTangents.value
      .set(width, height)
      .multiplyScalar(HALF_FIELD_TANGENT / Math.min(width, height));
    const centerDepth = camera.position.dot(backwardAxis);
    camera.near = Math.max(centerDepth - GRID_EXTENT, pose.distance / 50);
    camera.far = Math.max(centerDepth, 0) + GRID_EXTENT;
    camera.aspect = width / height;
    camera.fov = (2 * Math.atan(tangents.y) * 180) / Math.PI;
    camera.updateProjectionMatrix();
    camera.updateMatrixWorld();
    uniforms.depthRange.value.set(camera.near, camera.far);

    keyCamera.up.set(...up);
    keyCamera.lookAt(
      KEY_DIRECTION.clone().applyQuaternion(camera.quaternion).negate(),
    );
    keyCamera.updateMatrixWorld();
    uniforms.viewToShadow.value
      .multiplyMatrices(CLIP_TO_TEXTURE, keyCamera.projectionMatrix)
      .multiply(keyCamera.matrixWorldInverse)
      .multiply(camera.matrixWorld);
  }

  private updateUniforms(
    { layout, parts, contactShadow }: ModelScene,
    frame: Frame,
  ): void {
    const { uniforms } = this;
    const { halfSize, millimetersPerUnit } = layout;
    uniforms.contactShadow.value = contactShadow;
    uniforms.occlusionRadius.value =
      OCCLUSION_RADIUS * Math.min(1, frame.pose.distance / 5);
    uniforms.pixelRatio.value = frame.pixelRatio;
    uniforms.viewportHeight.value = frame.height;
    uniforms.gridOrigin.value.set(-halfSize[0], -halfSize[1]);
    uniforms.gridSpacing.value =
      chooseGridSpacingMm(millimetersPerUnit) / millimetersPerUnit;

    const pointCount = parts
      .filter(part => part.primitive === 'points')
      .reduce(
        (sum, { geometry }) => sum + geometry.attributes.position.count,
        0,
      );
    uniforms.pointDiameter.value = Math.min(0.1, 2.2 / Math.sqrt(pointCount));

    if (frame.style) {
      // The shaders write these colors unchanged, so three must not convert them.
      uniforms.edgeColor.value.setStyle(
        frame.style.edgeColor,
        LinearSRGBColorSpace,
      );
      uniforms.fillColor.value.setStyle(
        frame.style.fillColor,
        LinearSRGBColorSpace,
      );
      uniforms.gridColor.value.setStyle(
        frame.style.gridColor,
        LinearSRGBColorSpace,
      );
    }
  }

  /** Draws the depth from the key light for shadows, and from the camera for ambient occlusion. */
  private drawDepthMaps({ parts }: ModelScene, { width, height }: Frame): void {
    const occluders = parts
      .filter(part => part.primitive === 'triangles')
      .map(part => new Mesh(part.geometry, this.materials.depth));
    this.depthTarget.setSize(Math.ceil(width / 2), Math.ceil(height / 2));
    this.drawObjects(occluders, this.keyCamera, this.shadowTarget);
    this.drawObjects(occluders, this.camera, this.depthTarget);
  }

  private createObject(
    { primitive, geometry, colorMap }: ScenePart,
    isWireframe: boolean,
  ): Object3D {
    const { points, wireframe, surface, texturedSurface } = this.materials;
    if (primitive === 'points') {
      return new Points(geometry, points);
    }
    if (isWireframe || !colorMap) {
      return new Mesh(geometry, isWireframe ? wireframe : surface);
    }
    const mesh = new Mesh(geometry, texturedSurface);
    mesh.onBeforeRender = () => {
      this.uniforms.colorMap.value = colorMap;
      texturedSurface.uniformsNeedUpdate = true;
    };
    return mesh;
  }

  private createGround({ layout }: ModelScene, { style }: Frame): Object3D {
    const ground = style
      ? new Mesh(this.gridPlane, this.materials.gridGround)
      : new Mesh(this.shadowPlane, this.materials.ground);
    ground.position.z = -layout.halfSize[2] - GROUND_CLEARANCE;
    return ground;
  }

  private drawObjects(
    objects: Object3D[],
    camera: Camera,
    target: WebGLRenderTarget | null,
  ): void {
    const scene = new Scene();
    for (const object of objects) {
      // A geometry's bounds do not include its instance transforms.
      object.frustumCulled = false;
      scene.add(object);
    }
    this.renderer.setRenderTarget(target);
    this.renderer.render(scene, camera);
  }
}
