import fc from 'fast-check';
import { Euler, Matrix4, Vector3 } from 'three';
import { writeStl } from '../../../engine/convert/writeStl';
import { writeUsdz } from '../../../engine/convert/writeUsdz';
import { measureModel } from '../../../engine/geometry/measureModel';
import { forEachWorldBatch } from '../../../engine/geometry/worldBatches';
import { createSingleMeshModel, type Model } from '../../../engine/model';
import { createBox, createTorus, type TestMesh } from '../fixtures/meshes';
import { toEngineMesh } from '../fixtures/models';
import { readScene } from '../fixtures/readScene';

const BOX = createBox([10, 20, 30]);
const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

function createModel(
  mesh: TestMesh,
  transforms = [new Matrix4()],
  appearance = {},
): Model {
  return {
    ...createSingleMeshModel({ ...toEngineMesh(mesh), ...appearance }),
    instances: transforms.map(({ elements }) => ({
      meshIndex: 0,
      transform: elements,
    })),
  };
}

async function collectSteps(write, model: Model) {
  const steps = [];
  for await (const step of write(model)) steps.push(step);
  return steps;
}

async function writeFile(write, model: Model): Promise<Buffer> {
  return Buffer.concat(
    (await collectSteps(write, model)).flatMap(step => step.bytes ?? []),
  );
}

/** Positive when the triangles face outward. */
function computeSignedVolumeMm3({ meshes, instances }: Model): number {
  let volume = 0;
  for (const { meshIndex, transform } of instances) {
    forEachWorldBatch(meshes[meshIndex], transform, corners => {
      for (let offset = 0; offset < corners.length; offset += 9) {
        const [a, b, c] = [0, 3, 6].map(corner =>
          new Vector3().fromArray(corners, offset + corner),
        );
        volume += a.dot(b.cross(c)) / 6;
      }
    });
  }
  return volume;
}

const arbitraryTransform = fc
  .record({
    angles: fc.tuple(fc.nat(6), fc.nat(6), fc.nat(6)),
    scale: fc.tuple(
      fc.constantFrom(-2, -1, 1, 3),
      fc.constantFrom(0.5, 1),
      fc.constantFrom(-1, 1),
    ),
    offset: fc.tuple(fc.nat(200), fc.nat(200), fc.nat(200)),
  })
  .map(({ angles, scale, offset }) =>
    new Matrix4()
      .makeRotationFromEuler(new Euler(...angles))
      .scale(new Vector3(...scale))
      .setPosition(...offset),
  );

describe.each([
  ['stl', writeStl],
  ['usdz', writeUsdz],
])('%s output', (format, write) => {
  const roundTrip = async (model: Model) =>
    readScene(format, await writeFile(write, model));

  it('measures the same as the input, however its instances are placed', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(arbitraryTransform, { minLength: 1, maxLength: 3 }),
        async transforms => {
          const model = createModel(BOX, transforms);
          const expected = measureModel(model).measurements;
          expect((await roundTrip(model)).measurements).toMatchObject({
            dimensionsMm: expected.dimensionsMm.map(length =>
              expect.closeTo(length, 3),
            ),
            surfaceAreaMm2: expect.closeTo(expected.surfaceAreaMm2, 1),
            volumeCm3: expect.closeTo(expected.volumeCm3, 3),
            isClosed: true,
            triangleCount: expected.triangleCount,
          });
        },
      ),
      { seed: 5, numRuns: 25 },
    ));

  it('keeps a mirrored instance facing outward', async () => {
    const output = await roundTrip(
      createModel(BOX, [new Matrix4().makeScale(-1, 1, 1)]),
    );
    expect(computeSignedVolumeMm3(output)).toBeCloseTo(6000, 1);
  });

  it('keeps the size of a model that lies far from the origin', async () => {
    const output = await roundTrip(
      createModel(createBox([0.1, 0.2, 0.3]), [
        new Matrix4().setPosition(4e6, 4e6, 0),
      ]),
    );
    expect(output.measurements.dimensionsMm).toEqual(
      [0.1, 0.2, 0.3].map(length => expect.closeTo(length, 4)),
    );
  });

  it('keeps every triangle of a model that spans several chunks', async () => {
    const model = createModel(createTorus(150, 50), [
      new Matrix4(),
      new Matrix4().setPosition(200, 0, 0),
    ]);
    expect((await roundTrip(model)).measurements).toMatchObject({
      triangleCount: 30_000,
      isClosed: true,
    });
  });

  it('reports progress that rises to 1', async () => {
    const fractions = (
      await collectSteps(write, createModel(createTorus(220, 50)))
    ).map(step => step.fraction);
    expect(fractions).toEqual([
      ...fractions.slice(0, -1).sort((a, b) => a - b),
      1,
    ]);
  });
});

it('writes each STL facet’s outward normal', async () => {
  const file = await writeFile(writeStl, createModel(BOX));
  // The box's first triangle lies in its bottom face.
  expect([84, 88, 92].map(offset => file.readFloatLE(offset) + 0)).toEqual([
    0, 0, -1,
  ]);
});

describe('a USDZ file', () => {
  const roundTrip = async appearance =>
    (
      await readScene(
        'usdz',
        await writeFile(writeUsdz, createModel(BOX, undefined, appearance)),
      )
    ).meshes[0];
  const texture = {
    imageBytes: PNG_SIGNATURE,
    uvs: new Float32Array(16).fill(0.25),
  };

  it('keeps a mesh’s color', async () => {
    expect((await roundTrip({ color: 0x3fb8af })).color).toBe(0x3fb8af);
  });

  it('keeps vertex colors', async () => {
    const vertexColors = Uint8Array.from(
      BOX.vertices.flatMap(() => [200, 100, 50]),
    );
    expect([
      ...(await roundTrip({ vertexColors })).vertexColors.slice(0, 3),
    ]).toEqual([200, 100, 50]);
  });

  it('keeps a texture', async () => {
    expect((await roundTrip({ texture })).texture).toEqual({
      imageBytes: PNG_SIGNATURE,
      uvs: new Float32Array(72).fill(0.25),
    });
  });

  it('aligns each file’s data to 64 bytes', async () => {
    const file = await writeFile(
      writeUsdz,
      createModel(BOX, undefined, { texture }),
    );
    expect([
      file.indexOf('#usda') % 64,
      file.indexOf(PNG_SIGNATURE) % 64,
    ]).toEqual([0, 0]);
  });
});
