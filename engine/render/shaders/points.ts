import {
  FRAGMENT_HEADER,
  INSTANCED_VERTEX_HEADER,
  type ShaderSource,
} from './common';

/** Draws each point of a cloud as a small lit sphere that darkens with depth. */
export const POINTS_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${INSTANCED_VERTEX_HEADER}
    uniform float pointDiameter;
    uniform float viewportHeight;
    in vec3 color;
    out vec3 pointColor;

    void main() {
      vec4 viewPosition = getViewPosition();
      float depthFromCenter = viewPosition.z - viewMatrix[3].z;
      pointColor = color * (0.88 + 0.22 * depthFromCenter);
      gl_Position = projectionMatrix * viewPosition;
      float pixelsPerUnit = projectionMatrix[1][1] * viewportHeight * 0.5 / gl_Position.w;
      gl_PointSize = max(pointDiameter * pixelsPerUnit, 1.5);
    }
  `,
  fragmentShader: /* glsl */ `${FRAGMENT_HEADER}
    uniform vec3 keyDirection;
    in vec3 pointColor;

    void main() {
      vec2 offset = (gl_PointCoord - 0.5) * vec2(2.0, -2.0);
      float squaredRadius = dot(offset, offset);
      if (squaredRadius > 1.0) discard;
      float light = max(dot(vec3(offset, sqrt(1.0 - squaredRadius)), keyDirection), 0.0);
      fragmentColor = vec4(pointColor * mix(0.62, 1.05, light), 1.0);
    }
  `,
};
