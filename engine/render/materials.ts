import {
  DoubleSide,
  FrontSide,
  GLSL3,
  RawShaderMaterial,
  type ShaderMaterialParameters,
} from 'three';
import type { ShaderSource } from './shaders/common';
import { DEPTH_SHADER } from './shaders/depth';
import { GROUND_SHADER } from './shaders/ground';
import { POINTS_SHADER } from './shaders/points';
import { SURFACE_SHADER } from './shaders/surface';
import { WIREFRAME_SHADER } from './shaders/wireframe';
import type { Uniforms } from './uniforms';

export type Materials = Record<
  | 'depth'
  | 'surface'
  | 'texturedSurface'
  | 'wireframe'
  | 'points'
  | 'ground'
  | 'gridGround',
  RawShaderMaterial
>;

const GROUND_PARAMETERS: ShaderMaterialParameters = {
  side: FrontSide,
  transparent: true,
  premultipliedAlpha: true,
  depthWrite: false,
};

/** Returns every material over one set of uniforms. Each compiles on first use and is then kept. */
export function createMaterials(uniforms: Uniforms): Materials {
  const createMaterial = (
    shader: ShaderSource,
    parameters?: ShaderMaterialParameters,
  ) =>
    new RawShaderMaterial({
      ...shader,
      uniforms,
      glslVersion: GLSL3,
      side: DoubleSide,
      ...parameters,
    });

  return {
    depth: createMaterial(DEPTH_SHADER, { colorWrite: false }),
    surface: createMaterial(SURFACE_SHADER),
    texturedSurface: createMaterial(SURFACE_SHADER, {
      defines: { HAS_TEXTURE: true },
    }),
    wireframe: createMaterial(WIREFRAME_SHADER),
    points: createMaterial(POINTS_SHADER),
    ground: createMaterial(GROUND_SHADER, GROUND_PARAMETERS),
    gridGround: createMaterial(GROUND_SHADER, {
      ...GROUND_PARAMETERS,
      defines: { HAS_GRID: true },
    }),
  };
}
