import { FRAGMENT_HEADER, type ShaderSource } from './common';

/** The contact shadow and, with HAS_GRID, a grid with a stronger line every five cells. */
export const GROUND_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `
    uniform mat4 modelViewMatrix;
    uniform mat4 projectionMatrix;
    in vec3 position;
    out vec2 groundPosition;
    out vec4 clipPosition;

    void main() {
      groundPosition = position.xy;
      clipPosition = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
      gl_Position = clipPosition;
    }
  `,
  fragmentShader: /* glsl */ `${FRAGMENT_HEADER}
    uniform sampler2D contactShadow;
    uniform float contactShadowExtent;
    uniform vec3 gridColor;
    uniform vec2 gridOrigin;
    uniform float gridSpacing;
    uniform float gridExtent;
    uniform float pixelRatio;
    in vec2 groundPosition;
    in vec4 clipPosition;

    float getLineCoverage(vec2 cells) {
      vec2 cellsPerPixel = fwidth(cells);
      vec2 pixelsToLine = abs(fract(cells - 0.5) - 0.5) / cellsPerPixel;
      vec2 coverage = 1.0 - smoothstep(0.0, 0.5 + 0.4 * pixelRatio, pixelsToLine);
      // Lines fade out before they are dense enough to alias.
      coverage *= 1.0 - smoothstep(0.08, 0.4, cellsPerPixel);
      return max(coverage.x, coverage.y);
    }

    void main() {
      float shadow = texture(contactShadow, groundPosition / contactShadowExtent * 0.5 + 0.5).r;
      #ifdef HAS_GRID
        vec2 cells = (groundPosition - gridOrigin) / gridSpacing;
        float line = max(0.13 * getLineCoverage(cells), 0.26 * getLineCoverage(cells / 5.0));
        line *= 1.0 - smoothstep(0.25, 1.0, length(groundPosition) / gridExtent);
        fragmentColor = vec4(gridColor * line * (1.0 - shadow), mix(line, 1.0, shadow));
      #else
        // A thumbnail's shadow ends inside the tile.
        vec2 fade = 1.0 - smoothstep(0.8, 0.98, abs(clipPosition.xy / clipPosition.w));
        fragmentColor = vec4(0.0, 0.0, 0.0, shadow * fade.x * fade.y);
      #endif
    }
  `,
};
