/** Declares getViewPosition(), which transforms a vertex of an instanced geometry to view space. */
export const INSTANCED_VERTEX_HEADER = /* glsl */ `
  uniform mat4 viewMatrix;
  uniform mat4 projectionMatrix;
  in vec3 position;
  in mat4 instanceTransform;

  vec4 getViewPosition() {
    return viewMatrix * (instanceTransform * vec4(position, 1.0));
  }
`;

export const FRAGMENT_HEADER = /* glsl */ `
  precision highp float;
  precision highp sampler2D;
  precision highp sampler2DShadow;
  out vec4 fragmentColor;
`;

export interface ShaderSource {
  vertexShader: string;
  fragmentShader: string;
}
