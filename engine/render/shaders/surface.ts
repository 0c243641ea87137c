import {
  FRAGMENT_HEADER,
  INSTANCED_VERTEX_HEADER,
  type ShaderSource,
} from './common';

/** Returns GLSL that sums sampleFunction over points spread evenly on the unit disk. */
function sumOverDisk(sampleFunction: string, sampleCount: number): string {
  const goldenAngle = Math.PI * (3 - Math.sqrt(5));
  return Array.from({ length: sampleCount }, (_, index) => {
    const radius = Math.sqrt((index + 0.5) / sampleCount);
    const x = (radius * Math.cos(index * goldenAngle)).toFixed(4);
    const y = (radius * Math.sin(index * goldenAngle)).toFixed(4);
    return `${sampleFunction}(vec2(${x}, ${y})) / ${sampleCount}.0`;
  }).join(' + ');
}

/**
 * Matte shading in view space: a warm key light with a shadow map, a sky and a fill light with
 * screen-space ambient occlusion, and a cool rim light. Both sides of a face are lit alike, so that
 * open, inverted and mirrored meshes look like any other.
 */
export const SURFACE_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${INSTANCED_VERTEX_HEADER}
    in vec3 normal;
    in vec3 color;
    out vec3 viewPosition;
    out vec3 viewNormal;
    out vec3 surfaceColor;
    #ifdef HAS_TEXTURE
      in vec2 uv;
      out vec2 textureUv;
    #endif

    void main() {
      mat3 basis = mat3(instanceTransform);
      basis /= length(basis[0]);
      mat3 cofactors = mat3(
        cross(basis[1], basis[2]), cross(basis[2], basis[0]), cross(basis[0], basis[1]));
      viewNormal = mat3(viewMatrix) * (cofactors * normal);
      viewPosition = getViewPosition().xyz;
      surfaceColor = color;
      #ifdef HAS_TEXTURE
        textureUv = vec2(uv.x, 1.0 - uv.y);
      #endif
      gl_Position = projectionMatrix * vec4(viewPosition, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `${FRAGMENT_HEADER}
    uniform vec3 keyDirection;
    uniform mat4 viewToShadow;
    uniform sampler2DShadow shadowMap;
    uniform sampler2D depthMap;
    uniform vec2 depthRange;
    uniform vec2 fieldTangents;
    uniform float occlusionRadius;
    in vec3 viewPosition;
    in vec3 viewNormal;
    in vec3 surfaceColor;
    #ifdef HAS_TEXTURE
      uniform sampler2D colorMap;
      in vec2 textureUv;
    #endif

    const vec3 KEY_COLOR = vec3(0.98, 0.94, 0.87);
    const vec3 SKY_COLOR = vec3(0.30, 0.30, 0.31);
    const vec3 GROUND_COLOR = vec3(0.11, 0.08, 0.055);
    const vec3 FILL_COLOR = vec3(0.11, 0.095, 0.075);
    const vec3 FILL_DIRECTION = vec3(0.25, -0.1, 0.963);
    const vec3 RIM_COLOR = vec3(0.26, 0.36, 0.54);
    const vec3 RIM_DIRECTION = vec3(0.68, 0.25, -0.69);
    const float SHADOW_BLUR = 0.0022;
    const float SHADOW_NORMAL_OFFSET = 0.014;

    vec3 normal;
    vec3 faceNormal;
    vec3 shadowPosition;
    mat2 sampleRotation;

    float sampleShadow(vec2 offset) {
      vec2 uv = shadowPosition.xy + offset * SHADOW_BLUR;
      return textureLod(shadowMap, vec3(uv, shadowPosition.z), 0.0);
    }

    float sampleOcclusion(vec2 offset) {
      vec2 viewOffset = sampleRotation * offset * length(offset) * occlusionRadius;
      vec2 uv = (viewPosition.xy + viewOffset) / (-viewPosition.z * fieldTangents) * 0.5 + 0.5;
      vec2 mapSize = vec2(textureSize(depthMap, 0));
      vec2 texel = clamp(floor(uv * mapSize), vec2(0.0), mapSize - 1.0);
      float depth = texelFetch(depthMap, ivec2(texel), 0).r;
      float viewDepth = depthRange.x * depthRange.y / mix(depthRange.y, depthRange.x, depth);
      vec2 ray = ((texel + 0.5) / mapSize * 2.0 - 1.0) * fieldTangents;
      vec3 toOccluder = (vec3(ray, -1.0) * viewDepth - viewPosition) / occlusionRadius;
      float squaredDistance = dot(toOccluder, toOccluder);
      float elevation = dot(toOccluder, faceNormal) * inversesqrt(squaredDistance + 0.004);
      return max(elevation - 0.12, 0.0) / (1.0 + 0.35 * squaredDistance);
    }

    void main() {
      vec3 toCamera = normalize(-viewPosition);
      faceNormal = normalize(cross(dFdx(viewPosition), dFdy(viewPosition)));
      float alignment = dot(viewNormal, faceNormal);
      normal = abs(alignment) > 1e-6 ? normalize(viewNormal) * sign(alignment) : faceNormal;

      shadowPosition =
        (viewToShadow * vec4(viewPosition + normal * SHADOW_NORMAL_OFFSET, 1.0)).xyz;
      float keyVisibility = ${sumOverDisk('sampleShadow', 4)};

      // Each pixel of a 2 × 2 block turns the samples by another quarter, and the derivatives
      // average the block: four times the samples at no cost, and without grain.
      vec2 corner = mod(floor(gl_FragCoord.xy), 2.0) - 0.5;
      sampleRotation = sqrt(2.0) * mat2(corner.x, corner.y, -corner.y, corner.x);
      float occlusion = ${sumOverDisk('sampleOcclusion', 7)};
      occlusion -= dFdx(occlusion) * corner.x;
      occlusion -= dFdy(occlusion) * corner.y;
      float openness = clamp(1.0 - 2.3 * occlusion, 0.0, 1.0);

      #ifdef HAS_TEXTURE
        vec3 srgb = texture(colorMap, textureUv).rgb;
      #else
        vec3 srgb = surfaceColor;
      #endif
      // Pure black and pure white would be invisible on the dark and the light theme.
      vec3 albedo = mix(vec3(0.03), vec3(0.92), pow(clamp(srgb, 0.0, 1.0), vec3(2.2)));

      // The key light weakens with distance, which gives flat faces a gradient.
      float falloff = mix(1.16, 0.72, clamp(shadowPosition.z, 0.0, 1.0));
      float key = max(dot(normal, keyDirection), 0.0) * keyVisibility * falloff;
      vec3 ambient = mix(GROUND_COLOR, SKY_COLOR, normal.y * 0.5 + 0.5)
        + FILL_COLOR * max(dot(normal, FILL_DIRECTION), 0.0);
      // Light that enters a cavity bounces there and takes on the surface's color.
      ambient *= falloff * mix(albedo * 0.25, vec3(1.0), openness);
      float sheen = pow(max(dot(normal, normalize(keyDirection + toCamera)), 0.0), 28.0);
      float rim = smoothstep(0.1, 0.9, dot(normal, RIM_DIRECTION));

      vec3 radiance = albedo * (KEY_COLOR * key * mix(openness, 1.0, 0.5) + ambient)
        + KEY_COLOR * 0.09 * sheen * key
        + RIM_COLOR * rim * openness * (0.15 + albedo);
      fragmentColor = vec4(pow(radiance, vec3(1.0 / 2.2)), 1.0);
    }
  `,
};
