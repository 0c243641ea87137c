import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { ModelFormatError } from '../../../contracts/analysis';
import { BOX } from '../fixtures/polygons';
import { getErrorCode, measureScene, readScene } from '../fixtures/readScene';
import { formatUsdMesh, writeUsda, writeUsdz } from '../fixtures/sceneFiles';

const MESH = formatUsdMesh(BOX);
const ASSET = writeUsda(`def "Asset" { ${MESH} }`, 'defaultPrim = "Asset"');

function writeStage(body: string, otherFiles = {}) {
  return writeUsdz({ 'root.usda': writeUsda(body), ...otherFiles });
}

function formatTranslation(x: number): string {
  return `double3 xformOp:translate = (${x}, 0, 0); uniform token[] xformOpOrder = ["xformOp:translate"]`;
}

function formatMaterial(colorInput: string, shaders = ''): string {
  return `def Material "Paint" {
    token outputs:surface.connect = <Surface.outputs:surface>
    def Shader "Surface" { color3f inputs:diffuseColor${colorInput} }
    ${shaders}
  }`;
}

function readFixture(fileName: string): Buffer {
  return readFileSync(join(__dirname, '../fixtures', fileName));
}

function writeComposedScene(root: Uint8Array) {
  return writeUsdz({
    'root.usd': root,
    'asset.usda': writeUsda(
      'def Cube "Asset" { double size = 10 }',
      'defaultPrim = "Asset"',
    ),
    'sublayer.usda': writeUsda(
      `def Cube "Lower" { double size = 10; ${formatTranslation(-20)} }`,
    ),
  });
}

describe('units and axes', () => {
  it('reads centimeters and Y up by default', async () => {
    const file = writeUsdz({ 'root.usda': writeUsda(MESH, '') });
    expect((await measureScene('usdz', file)).dimensionsMm).toEqual([
      100, 300, 200,
    ]);
  });

  it('applies transform operations in order, with suffixes and inverses', async () => {
    const operations = `float3 xformOp:scale:a = (2, 1, 1); float xformOp:rotateZ = 90; float3 xformOp:scale:b = (1, 1, 3)
      uniform token[] xformOpOrder = ["xformOp:rotateZ", "xformOp:scale:a", "!invert!xformOp:scale:b"]`;
    const file = writeStage(formatUsdMesh(BOX, 'Shape', operations));
    expect((await measureScene('usdz', file)).dimensionsMm).toEqual([
      20, 20, 10,
    ]);
  });
});

describe('composition', () => {
  it.each(['usda', 'usdc'])(
    'composes references, payloads, variants, inherits and sublayers of a %s layer',
    async extension => {
      const file = writeComposedScene(
        readFixture(`composedScene.${extension}`),
      );
      expect(await measureScene('usdz', file)).toMatchObject({
        dimensionsMm: [70.5, 10, 30],
        volumeCm3: 6,
        partCount: 4,
      });
    },
  );

  it('lets the referencing layer override a referenced prim', async () => {
    const file = writeStage(
      'def "A" (references = @parts/asset.usda@) { over "Shape" (active = false) {} def Cube "Cube" {} }',
      {
        'parts/asset.usda': ASSET,
      },
    );
    expect((await measureScene('usdz', file)).dimensionsMm).toEqual([2, 2, 2]);
  });

  it('follows a reference into a nested package', async () => {
    const file = writeStage('def "A" (references = @inner.usdz@) {}', {
      'inner.usdz': writeUsdz({ 'asset.usda': ASSET }),
    });
    expect((await measureScene('usdz', file)).volumeCm3).toBe(6);
  });

  it('shares one mesh between the references to it', async () => {
    const file = writeStage(
      'def "A" (references = @asset.usda@) {} def "B" (references = @asset.usda@) {}',
      { 'asset.usda': ASSET },
    );
    const { meshes, instances } = await readScene('usdz', file);
    expect([meshes.length, instances.length]).toEqual([1, 2]);
  });

  it('refuses a reference to a layer that the package lacks', async () => {
    expect(
      await getErrorCode(
        'usdz',
        writeStage(`${MESH} def "A" (references = @absent.usda@) {}`),
      ),
    ).toBe('damagedFile');
  });

  it('refuses references that form a cycle', async () => {
    const file = writeStage(
      'def "A" (references = </B>) {} def "B" (references = </A>) {}',
    );
    expect(await getErrorCode('usdz', file)).toBe('componentCycle');
  });

  it('refuses prims that double each other 30 times', async () => {
    const levels = Array.from({ length: 30 }, (_, level) => {
      const reference = `(references = </L${level + 1}>) {}`;
      return `${level === 0 ? 'def' : 'class'} "L${level}" { def "A" ${reference} def "B" ${reference} }`;
    });
    expect(
      await getErrorCode(
        'usdz',
        writeStage(`${levels.join('\n')} class "L30" { def Sphere "Ball" {} }`),
      ),
    ).toBe('tooManyTriangles');
  });
});

describe('geometry', () => {
  it('places the prototypes of a point instancer', async () => {
    const file = writeStage(`def PointInstancer "Row" {
      rel prototypes = </Row/Shape>
      int[] protoIndices = [0, 0, 0]
      point3f[] positions = [(0, 0, 0), (30, 0, 0), (900, 0, 0)]
      int64[] invisibleIds = [2]
      ${MESH}
    }`);
    expect(await measureScene('usdz', file)).toMatchObject({
      dimensionsMm: [40, 20, 30],
      partCount: 2,
    });
  });

  it('adds the prototypes that a stronger layer prepends', async () => {
    const instancer = `def PointInstancer "Row" {
      rel prototypes = </Row/Shape>
      ${MESH}
    }`;
    const file = writeStage(
      `def "A" (references = @row.usda@</Row>) {
        prepend rel prototypes = </A/Cube>
        int[] protoIndices = [0, 1, 1]
        point3f[] positions = [(-50, 0, 0), (0, 0, 0), (50, 0, 0)]
        def Cube "Cube" { double size = 10 }
      }`,
      { 'row.usda': writeUsda(instancer) },
    );
    expect((await measureScene('usdz', file)).volumeCm3).toBe(13);
  });

  it('leaves out the inactiveIds of a point instancer', async () => {
    const file =
      writeStage(`def PointInstancer "Row" (append inactiveIds = [7]) {
      rel prototypes = </Row/Shape>
      int[] protoIndices = [0, 0]
      int64[] ids = [3, 7]
      point3f[] positions = [(0, 0, 0), (900, 0, 0)]
      ${MESH}
    }`);
    expect((await measureScene('usdz', file)).dimensionsMm).toEqual([
      10, 20, 30,
    ]);
  });

  it('leaves out the faces that holeIndices lists', async () => {
    const file = writeStage(
      formatUsdMesh(BOX, 'Shape', 'int[] holeIndices = [0, 1]'),
    );
    expect(await measureScene('usdz', file)).toMatchObject({
      triangleCount: 10,
      isClosed: false,
    });
  });

  it.each([
    ['Sphere', (4 / 3) * Math.PI],
    ['Cylinder', 2 * Math.PI],
    ['Cone', (2 / 3) * Math.PI],
    ['Capsule', Math.PI / 4 + Math.PI / 6],
  ])(
    'tessellates a %s as a closed shape of the right volume',
    async (typeName, expectedVolumeMm3) => {
      const { measurements } = await readScene(
        'usdz',
        writeStage(`def ${typeName} "Shape" {}`),
      );
      expect([
        measurements.isClosed,
        (measurements.volumeCm3 * 1000) / expectedVolumeMm3,
      ]).toEqual([true, expect.closeTo(1, 2)]);
    },
  );

  it.each([
    'token visibility = "invisible"',
    'uniform token purpose = "proxy"',
  ])('leaves out a prim with %s', async statement => {
    const file = writeStage(
      `${MESH} def "Extra" { ${statement}\n def Cube "Cube" {} }`,
    );
    expect((await measureScene('usdz', file)).partCount).toBe(1);
  });
});

describe('materials', () => {
  it('converts the linear color of a referenced asset’s material to sRGB', async () => {
    const asset = `def "Asset" { rel material:binding = </Asset/Paint>\n ${MESH} ${formatMaterial(' = (1, 0.2159, 0)')} }`;
    const file = writeStage('def "A" (references = @asset.usda@</Asset>) {}', {
      'asset.usda': writeUsda(asset),
    });
    expect((await readScene('usdz', file)).meshes[0].color).toBe(0xff8000);
  });

  it('reads a texture from the package', async () => {
    const uvs = `texCoord2f[] primvars:st = [${Array(8).fill('(0.5, 0.25)')}] (interpolation = "vertex")`;
    const mesh = formatUsdMesh(
      BOX,
      'Shape',
      `rel material:binding = </Paint>\n${uvs}`,
    );
    const material = formatMaterial(
      '.connect = </Paint/Image.outputs:rgb>',
      'def Shader "Image" { asset inputs:file = @./wood.png@ }',
    );
    const { meshes } = await readScene(
      'usdz',
      writeStage(mesh + material, { 'wood.png': Uint8Array.of(1, 2, 3) }),
    );
    expect([
      ...meshes[0].texture.imageBytes,
      ...meshes[0].texture.uvs.slice(0, 2),
    ]).toEqual([1, 2, 3, 0.5, 0.25]);
  });

  it('keeps a mesh closed whose subsets have different materials', async () => {
    const subset =
      'def GeomSubset "Lid" { int[] indices = [2, 3]; rel material:binding = </Paint> }';
    const { meshes, measurements } = await readScene(
      'usdz',
      writeStage(
        formatUsdMesh(BOX, 'Shape', subset) + formatMaterial(' = (1, 0, 0)'),
      ),
    );
    expect([meshes.map(mesh => mesh.color), measurements.isClosed]).toEqual([
      [undefined, 0xff0000],
      true,
    ]);
  });
});

it.each(['usda', 'usdc'])(
  'answers a mutated %s layer with a model or a ModelFormatError',
  extension => {
    const original = readFixture(`composedScene.${extension}`);
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    return fc.assert(
      fc.asyncProperty(
        fc.nat(original.length - 1),
        fc.nat(255),
        async (offset, byte) => {
          const root = Buffer.from(original).fill(byte, offset, offset + 1);
          const outcome = await readScene(
            'usdz',
            writeComposedScene(root),
          ).catch(error => error);
          expect(
            outcome instanceof ModelFormatError ||
              Number.isFinite(outcome.measurements.surfaceAreaMm2),
          ).toBe(true);
        },
      ),
      { seed: 4, numRuns: 150 },
    );
  },
);
