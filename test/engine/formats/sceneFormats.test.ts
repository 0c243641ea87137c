import fc from 'fast-check';
import { ModelFormatError } from '../../../contracts/analysis';
import { createAlembicMesh, writeAbc } from '../fixtures/abcFiles';
import {
  createFbxScene,
  writeBinaryFbx,
  writeTextFbx,
} from '../fixtures/fbxFiles';
import { installDom } from '../fixtures/installDom';
import { BOX, CONCAVE_PRISM, createPrism } from '../fixtures/polygons';
import { getErrorCode, measureScene, readScene } from '../fixtures/readScene';
import {
  formatUsdMesh,
  writeDae,
  writeObj,
  writePly,
  writeUsda,
  writeUsdz,
} from '../fixtures/sceneFiles';

const ENCODINGS = [
  { name: 'OBJ', format: 'obj', write: writeObj },
  { name: 'text PLY', format: 'ply', write: polygons => writePly(polygons) },
  {
    name: 'little-endian PLY',
    format: 'ply',
    write: polygons => writePly(polygons, 'binary_little_endian'),
  },
  {
    name: 'big-endian PLY',
    format: 'ply',
    write: polygons => writePly(polygons, 'binary_big_endian'),
  },
  {
    name: 'text FBX',
    format: 'fbx',
    write: polygons => writeTextFbx(createFbxScene(polygons)),
  },
  {
    name: 'binary FBX',
    format: 'fbx',
    write: polygons => writeBinaryFbx(createFbxScene(polygons)),
  },
  { name: 'DAE', format: 'dae', write: polygons => writeDae(polygons) },
  {
    name: 'ABC',
    format: 'abc',
    write: polygons => writeAbc([createAlembicMesh(polygons)]),
  },
  {
    name: 'USDZ',
    format: 'usdz',
    write: polygons =>
      writeUsdz({ 'root.usda': writeUsda(formatUsdMesh(polygons)) }),
  },
];

/** A simple polygon, usually concave, with one corner in each of several even directions. */
const starOutline = fc
  .array(fc.integer({ min: 2, max: 50 }), { minLength: 3, maxLength: 12 })
  .map(radii =>
    radii.map((radius, index) => {
      const angle = (2 * Math.PI * index) / radii.length;
      return [radius * Math.cos(angle), radius * Math.sin(angle)];
    }),
  );

function computeOutlineArea(outline: number[][]): number {
  return outline.reduce((area, [x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length];
    return area + (x * nextY - nextX * y) / 2;
  }, 0);
}

function computePerimeter(outline: number[][]): number {
  return outline.reduce((length, [x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length];
    return length + Math.hypot(nextX - x, nextY - y);
  }, 0);
}

beforeAll(installDom);

describe.each(ENCODINGS)('$name', ({ format, write }) => {
  it('measures a concave prism', async () => {
    expect(await measureScene(format, write(CONCAVE_PRISM))).toMatchObject({
      dimensionsMm: [30, 30, 10],
      surfaceAreaMm2: 3000,
      volumeCm3: 7,
      isClosed: true,
      partCount: 1,
    });
  });

  it('gives any prism its analytic surface area', () =>
    fc.assert(
      fc.asyncProperty(starOutline, async outline => {
        const { measurements } = await readScene(
          format,
          write(createPrism(outline, 5)),
        );
        const expectedArea =
          2 * computeOutlineArea(outline) + 5 * computePerimeter(outline);
        expect(measurements.surfaceAreaMm2 / expectedArea).toBeCloseTo(1, 4);
      }),
      { seed: 1, numRuns: 15 },
    ));

  it('refuses a face whose vertex does not exist', async () => {
    const polygons = { ...BOX, faces: [...BOX.faces, [0, 1, 99]] };
    expect(await getErrorCode(format, write(polygons))).toBe('damagedFile');
  });

  it('refuses a web page', async () => {
    expect(
      await getErrorCode(
        format,
        '<!doctype html>\n<html><body>Sign in to download</body></html>',
      ),
    ).toBe('wrongFormat');
  });

  it('answers mutated bytes with finite numbers or a ModelFormatError', () => {
    const original = Buffer.from(write(CONCAVE_PRISM));
    const mutation = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
    return fc.assert(
      fc.asyncProperty(
        fc.array(mutation, { minLength: 1, maxLength: 3 }),
        async mutations => {
          const bytes = Buffer.from(original);
          for (const [offset, byte] of mutations) bytes[offset] = byte;
          const outcome = await readScene(format, bytes).catch(error => error);
          if (outcome instanceof ModelFormatError) return;
          const { dimensionsMm, surfaceAreaMm2, volumeCm3 } =
            outcome.measurements;
          expect(
            [...dimensionsMm, surfaceAreaMm2 ?? 0, volumeCm3 ?? 0].every(
              Number.isFinite,
            ),
          ).toBe(true);
        },
      ),
      { seed: 2, numRuns: 80 },
    );
  });
});

// OBJ states no counts and has no end marker, so it cannot show a cut between two lines.
describe.each(ENCODINGS.slice(1))(
  'a truncated $name file',
  ({ format, write }) => {
    it('never yields a partial mesh', () => {
      const original = Buffer.from(write(CONCAVE_PRISM));
      return fc.assert(
        fc.asyncProperty(
          fc.integer({ min: 1, max: original.length - 4 }),
          async length => {
            const outcome = await measureScene(
              format,
              original.subarray(0, length),
            ).catch(error => error);
            if (!(outcome instanceof ModelFormatError))
              expect(outcome.surfaceAreaMm2).toBe(3000);
          },
        ),
        { seed: 3, numRuns: 60 },
      );
    });
  },
);
