import {
  DepthTexture,
  LessEqualCompare,
  LinearFilter,
  Matrix4,
  Mesh,
  OrthographicCamera,
  PerspectiveCamera,
  PlaneGeometry,
  Points,
  Scene,
  Vector3,
  WebGLRenderer,
  WebGLRenderTarget,
  type Camera,
  type Object3D,
} from 'three';
import {
  addScaled,
  getCameraAxes,
  HALF_FIELD_TANGENT,
} from '../../contracts/camera';
import { CONTACT_SHADOW_EXTENT } from './contactShadow';
import type { Frame } from './frame';
import { GRID_EXTENT } from './groundGrid';
import { createMaterials } from './materials';
import type { ModelScene, ScenePart } from './modelScene';
import { createUniforms, KEY_DIRECTION, updateUniforms } from './uniforms';

const SHADOW_MAP_SIZE = 768;
/** In scene units. */
const GROUND_CLEARANCE = 0.003;

function createDepthTarget(size: number): WebGLRenderTarget {
  return new WebGLRenderTarget(size, size, {
    depthTexture: new DepthTexture(size, size),
  });
}

/** Maps clip space (-1 to 1) to texture space (0 to 1). */
const CLIP_TO_TEXTURE = new Matrix4()
  .makeScale(0.5, 0.5, 0.5)
  .setPosition(0.5, 0.5, 0.5);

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
  private readonly uniforms = createUniforms(
    this.shadowTarget.depthTexture!,
    this.depthTarget.depthTexture!,
  );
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
    updateUniforms(this.uniforms, scene, frame);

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

  private placeCameras({ pose, width, height, tileSize }: Frame): void {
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
      .multiplyScalar(HALF_FIELD_TANGENT / tileSize);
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
