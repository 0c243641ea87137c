import {
  FRAGMENT_HEADER,
  INSTANCED_VERTEX_HEADER,
  type ShaderSource,
} from './common';

export const DEPTH_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${INSTANCED_VERTEX_HEADER}
    void main() {
      gl_Position = projectionMatrix * getViewPosition();
    }
  `,
  fragmentShader: /* glsl */ `${FRAGMENT_HEADER}
    void main() {
      fragmentColor = vec4(1.0);
    }
  `,
};
