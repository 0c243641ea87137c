import { readBinaryStl } from '../../../engine/formats/stl/binaryStl';
import { decimateModel } from '../../../engine/geometry/decimateModel';
import { measureModel } from '../../../engine/geometry/measureModel';
import { createMemorySource } from '../../../engine/io/byteSource';
import { getInstancedTriangleCount } from '../../../engine/model';
import { analyzeStl, analyzeThreeMf } from '../fixtures/analyzeBytes';
import { createTorus } from '../fixtures/meshes';
import { writeBinaryStl } from '../fixtures/stlFiles';
import { writeThreeMf } from '../fixtures/threeMfFiles';

const MAX_TRIANGLE_COUNT = 20_000;
const torus = createTorus(250, 100);
const torusBytes = writeBinaryStl(torus);

function readDecimated(bytes) {
  return readBinaryStl(createMemorySource(bytes), bytes, MAX_TRIANGLE_COUNT);
}

async function expectTorusShape(model) {
  const expected = (await analyzeStl(torusBytes)).measurements;
  const { volumeCm3, isClosed } = measureModel(model).measurements;
  expect(volumeCm3 / expected.volumeCm3).toBeCloseTo(1, 1);
  expect(isClosed).toBe(true);
}

describe('decimateModel', () => {
  it('returns a model within the limit unchanged', async () => {
    const model = await analyzeStl(torusBytes);
    expect(await decimateModel(model, torus.triangles.length)).toBe(model);
  });

  it('counts each instance toward the limit', async () => {
    const model = await analyzeStl(torusBytes);
    const decimated = await decimateModel(
      { ...model, instances: Array(4).fill(model.instances[0]) },
      MAX_TRIANGLE_COUNT,
    );
    expect(getInstancedTriangleCount(decimated)).toBeLessThanOrEqual(
      MAX_TRIANGLE_COUNT,
    );
  });

  it('keeps the shape of an unindexed mesh', async () => {
    await expectTorusShape(
      await decimateModel(await analyzeStl(torusBytes), MAX_TRIANGLE_COUNT),
    );
  });

  it('keeps the shape of an indexed mesh', async () => {
    await expectTorusShape(
      await decimateModel(
        await analyzeThreeMf(writeThreeMf(torus)),
        MAX_TRIANGLE_COUNT,
      ),
    );
  });

  it('keeps a color for each remaining vertex', async () => {
    const model = await analyzeStl(
      writeBinaryStl(torus, { getAttribute: index => 0x8000 | (index % 2) }),
    );
    const [mesh] = (await decimateModel(model, MAX_TRIANGLE_COUNT)).meshes;
    expect(mesh.vertexColors).toHaveLength(mesh.positions.length);
  });
});

it('measures an STL in full when maxKeptCount is 0', async () => {
  const source = createMemorySource(torusBytes);
  expect((await readBinaryStl(source, torusBytes, 0)).measurements).toEqual(
    (await analyzeStl(torusBytes)).measurements,
  );
});

describe('an STL above the preview limit', () => {
  it('is measured in full', async () => {
    expect((await readDecimated(torusBytes)).measurements).toEqual(
      (await analyzeStl(torusBytes)).measurements,
    );
  });

  it('keeps at most a quarter of the limit', async () => {
    expect(
      getInstancedTriangleCount(await readDecimated(torusBytes)),
    ).toBeLessThanOrEqual(MAX_TRIANGLE_COUNT / 4);
  });

  it('keeps its shape when the triangles come in scattered order', async () => {
    const triangles = torus.triangles.map(
      (_, index) => torus.triangles[(index * 7919) % torus.triangles.length],
    );
    await expectTorusShape(
      await readDecimated(writeBinaryStl({ ...torus, triangles })),
    );
  });

  it('is read when it repeats one triangle', async () => {
    const triangles = Array(3 * MAX_TRIANGLE_COUNT).fill(torus.triangles[0]);
    const { measurements } = await readDecimated(
      writeBinaryStl({ ...torus, triangles }),
    );
    expect(measurements.triangleCount).toBe(triangles.length);
  });
});
