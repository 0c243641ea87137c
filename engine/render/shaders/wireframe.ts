import {
  FRAGMENT_HEADER,
  INSTANCED_VERTEX_HEADER,
  type ShaderSource,
} from './common';

/** Draws each triangle's edges over a plain fill, which hides the edges behind it. */
export const WIREFRAME_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${INSTANCED_VERTEX_HEADER}
    out vec3 viewPosition;
    out vec3 barycentric;

    void main() {
      barycentric = vec3(equal(ivec3(gl_VertexID % 3), ivec3(0, 1, 2)));
      viewPosition = getViewPosition().xyz;
      gl_Position = projectionMatrix * vec4(viewPosition, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `${FRAGMENT_HEADER}
    uniform vec3 edgeColor;
    uniform vec3 fillColor;
    uniform vec3 keyDirection;
    uniform float pixelRatio;
    in vec3 viewPosition;
    in vec3 barycentric;

    void main() {
      vec3 pixelsToEdges = barycentric / max(fwidth(barycentric), 1e-6);
      float pixelsToEdge = min(pixelsToEdges.x, min(pixelsToEdges.y, pixelsToEdges.z));
      float edge = 1.0 - smoothstep(0.0, 0.4 + 0.45 * pixelRatio, pixelsToEdge);

      // Lighting the edges keeps the form readable where they are too dense to tell apart.
      vec3 normal = normalize(cross(dFdx(viewPosition), dFdy(viewPosition)));
      float light = dot(normal, keyDirection) * 0.5 + 0.5;
      vec3 fill = fillColor * mix(0.82, 1.0, light);
      fragmentColor = vec4(mix(fill, edgeColor, edge * mix(0.45, 1.0, light)), 1.0);
    }
  `,
};
