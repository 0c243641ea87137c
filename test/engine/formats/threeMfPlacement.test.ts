import {
  analyzeModelXml,
  analyzeThreeMf,
  CUBE_MEASUREMENTS,
} from '../fixtures/analyzeBytes';
import { createCube } from '../fixtures/meshes';
import {
  writeModelXml,
  writeObjectXml,
  writeThreeMf,
} from '../fixtures/threeMfFiles';

const cubeObject = writeObjectXml(1, createCube());
const cubeXml = writeModelXml({ resources: cubeObject });

function writeGroup(id, componentIds) {
  const components = componentIds.map(
    objectId => `<component objectid="${objectId}"/>`,
  );
  return `<object id="${id}"><components>${components.join('')}</components></object>`;
}

/** Each level holds copyCount copies of the level below it, and the lowest is the cube. */
function writeNestedModel(levelCount, copyCount) {
  const groups = Array.from({ length: levelCount }, (_, level) =>
    writeGroup(level + 2, Array(copyCount).fill(level + 1)),
  );
  return writeModelXml({
    resources: cubeObject + groups.join(''),
    build: `<item objectid="${levelCount + 1}"/>`,
  });
}

it.each([
  ['micron', 0.02],
  ['centimeter', 200],
  ['inch', 508],
  ['foot', 6096],
  ['meter', 20_000],
])('converts the unit %s', async (unit, sizeMm) => {
  const { measurements } = await analyzeModelXml(
    writeModelXml({ resources: cubeObject, unit }),
  );
  expect(measurements.dimensionsMm[0]).toBeCloseTo(sizeMm);
});

it('counts and scales each copy of an object', async () => {
  const transforms = [0, 40].map(x => `1.5 0 0 0 1.5 0 0 0 1.5 ${x} 0 0`);
  const { measurements } = await analyzeThreeMf(
    writeThreeMf(createCube(), transforms),
  );
  expect(measurements).toMatchObject({
    dimensionsMm: [70, 30, 30],
    volumeCm3: 54,
    partCount: 2,
  });
});

it('adds the volume of a mirrored copy', async () => {
  const transforms = ['1 0 0 0 1 0 0 0 1 0 0 0', '-1 0 0 0 1 0 0 0 1 -10 0 0'];
  const { measurements } = await analyzeThreeMf(
    writeThreeMf(createCube(), transforms),
  );
  expect(measurements.volumeCm3).toBe(16);
});

it("applies a component's transform before its item's", async () => {
  const group = `<object id="2"><components><component objectid="1"/><component objectid="1" transform="1 0 0 0 1 0 0 0 1 30 0 0"/></components></object>`;
  const build = '<item objectid="2" transform="0 2 0 -1 0 0 0 0 1 0 0 0"/>';
  const { measurements } = await analyzeModelXml(
    writeModelXml({ resources: cubeObject + group, build }),
  );
  expect(measurements).toMatchObject({
    dimensionsMm: [20, 100, 20],
    partCount: 1,
  });
});

it('resolves an object by part and id', async () => {
  const build = '<item objectid="1" p:path="/3D/Objects/other.model"/>';
  const rootXml = writeModelXml({
    resources: writeObjectXml(1, createCube(99)),
    build,
  });
  const { measurements } = await analyzeModelXml(rootXml, {
    '3D/Objects/other.model': cubeXml,
  });
  expect(measurements).toEqual(CUBE_MEASUREMENTS);
});

it('refuses a reference to an absent part', async () => {
  const build =
    '<item objectid="1"/><item objectid="1" p:path="/3D/absent.model"/>';
  await expect(
    analyzeModelXml(writeModelXml({ resources: cubeObject, build })),
  ).rejects.toMatchObject({ code: 'damagedFile' });
});

it('refuses components that contain each other', async () => {
  const resources = writeGroup(1, [2]) + writeGroup(2, [1]);
  await expect(
    analyzeModelXml(writeModelXml({ resources })),
  ).rejects.toMatchObject({ code: 'componentCycle' });
});

it('reads components nested 64 deep', async () => {
  expect((await analyzeModelXml(writeNestedModel(64, 1))).measurements).toEqual(
    CUBE_MEASUREMENTS,
  );
});

it('refuses components nested 65 deep', async () => {
  await expect(analyzeModelXml(writeNestedModel(65, 1))).rejects.toMatchObject({
    code: 'nestingTooDeep',
  });
});

it('refuses a small file with 10¹² instances', async () => {
  await expect(analyzeModelXml(writeNestedModel(12, 10))).rejects.toMatchObject(
    { code: 'tooManyTriangles' },
  );
});
