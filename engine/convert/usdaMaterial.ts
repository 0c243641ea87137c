import { Color } from 'three';

/** Exactly one source of a surface's color. */
export type ColorSource =
  { color: number } | { imagePath: string } | 'displayColor';

const ROUGHNESS = 0.7;

function formatShader(name: string, shaderId: string, lines: string[]): string {
  const body = [`uniform token info:id = "${shaderId}"`, ...lines]
    .map(line => `      ${line}\n`)
    .join('');
  return `    def Shader "${name}"\n    {\n${body}    }\n`;
}

function formatColorNetwork(
  path: string,
  source: ColorSource,
): { input: string; shaders: string[] } {
  if (source === 'displayColor') {
    return {
      input: `color3f inputs:diffuseColor.connect = <${path}/Colors.outputs:result>`,
      shaders: [
        formatShader('Colors', 'UsdPrimvarReader_float3', [
          'string inputs:varname = "displayColor"',
          'float3 outputs:result',
        ]),
      ],
    };
  }
  if ('color' in source) {
    const linearComponents = new Color(source.color)
      .toArray()
      .map(component => component.toFixed(5));
    return {
      input: `color3f inputs:diffuseColor = (${linearComponents.join(', ')})`,
      shaders: [],
    };
  }
  return {
    input: `color3f inputs:diffuseColor.connect = <${path}/Texture.outputs:rgb>`,
    shaders: [
      formatShader('Coordinates', 'UsdPrimvarReader_float2', [
        'string inputs:varname = "st"',
        'float2 outputs:result',
      ]),
      formatShader('Texture', 'UsdUVTexture', [
        `asset inputs:file = @${source.imagePath}@`,
        `float2 inputs:st.connect = <${path}/Coordinates.outputs:result>`,
        'token inputs:wrapS = "repeat"',
        'token inputs:wrapT = "repeat"',
        'float3 outputs:rgb',
      ]),
    ],
  };
}

/** Returns the definition of a matte UsdPreviewSurface material at path. */
export function formatMaterial(path: string, source: ColorSource): string {
  const { input, shaders } = formatColorNetwork(path, source);
  const surface = formatShader('Surface', 'UsdPreviewSurface', [
    input,
    `float inputs:roughness = ${ROUGHNESS}`,
    'token outputs:surface',
  ]);
  return `  def Material "${path.split('/').at(-1)}"
  {
    token outputs:surface.connect = <${path}/Surface.outputs:surface>
${[surface, ...shaders].join('')}  }
`;
}
