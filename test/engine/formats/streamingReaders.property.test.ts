import fc from 'fast-check';
import { Euler, Matrix4, Vector3 } from 'three';
import { ModelFormatError } from '@contracts/analysis';
import {
  analyzeModelXml,
  analyzeStl,
  analyzeThreeMf,
} from '../fixtures/analyzeBytes';
import { createTorus } from '../fixtures/meshes';
import { writeAsciiStl, writeBinaryStl } from '../fixtures/stlFiles';
import {
  ROOT_PART_PATH,
  writeModelXml,
  writeObjectXml,
  writePackage,
  writeThreeMf,
} from '../fixtures/threeMfFiles';

const OPTIONS = { seed: 20_270_110, numRuns: 40 };

const torus = createTorus(6, 4);
const modelXml = writeModelXml({
  resources: writeObjectXml(1, torus),
  metadata: '<metadata name="Designer">Zoë &amp; 立方体</metadata>',
});
const unusualXml = modelXml.replace(
  /<(vertex|triangle) (.*?)\/>/g,
  "<$1 note='>' $2 ></$1 ><!-- > -->",
);

/** Stored, so that the chunks of the file are the chunks of the XML. */
function writeStoredThreeMf(xml) {
  return writePackage({ [ROOT_PART_PATH]: xml }, { level: 0 });
}

const FILES = [
  ['binary STL', analyzeStl, writeBinaryStl(torus)],
  ['ASCII STL', analyzeStl, Buffer.from(writeAsciiStl(torus))],
  ['3MF', analyzeThreeMf, writeThreeMf(torus)],
  ['stored 3MF', analyzeThreeMf, writeStoredThreeMf(modelXml)],
  [
    'stored 3MF with unusual markup',
    analyzeThreeMf,
    writeStoredThreeMf(unusualXml),
  ],
];

const mutations = fc.array(
  fc.tuple(fc.nat(), fc.integer({ min: 0, max: 255 })),
  { minLength: 1, maxLength: 4 },
);

function mutateBytes(bytes, changes) {
  const mutated = Buffer.from(bytes);
  for (const [offset, value] of changes) mutated[offset % bytes.length] = value;
  return mutated;
}

function expectSameSurface(actual, expected) {
  expect(actual.surfaceAreaMm2 / expected.surfaceAreaMm2).toBeCloseTo(1, 4);
  expect(actual.volumeCm3 / expected.volumeCm3).toBeCloseTo(1, 4);
  expect(actual).toMatchObject({
    isClosed: expected.isClosed,
    triangleCount: expected.triangleCount,
  });
}

async function expectFiniteOrRefused(analysis) {
  const outcome = await analysis.catch(error => error);
  if (outcome instanceof ModelFormatError) return;
  const { dimensionsMm, surfaceAreaMm2, volumeCm3 } = outcome.measurements;
  expect(
    [...dimensionsMm, surfaceAreaMm2, volumeCm3].every(Number.isFinite),
  ).toBe(true);
}

describe.each(FILES)('%s', (_, analyze, bytes) => {
  it('gives the same result for any chunk size', async () => {
    const expected = await analyze(bytes);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 300 }), async chunkSize => {
        const actual = await analyze(bytes, chunkSize);
        expect([actual.meshes, actual.metadata]).toEqual([
          expected.meshes,
          expected.metadata,
        ]);
        expectSameSurface(actual.measurements, expected.measurements);
      }),
      OPTIONS,
    );
  });

  it('yields finite numbers or a refusal for mutated bytes', () =>
    fc.assert(
      fc.asyncProperty(mutations, changes =>
        expectFiniteOrRefused(analyze(mutateBytes(bytes, changes))),
      ),
      OPTIONS,
    ));

  it('refuses the file when its end is missing', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 0, max: bytes.length - 50 }), size =>
        expect(analyze(bytes.subarray(0, size))).rejects.toBeInstanceOf(
          ModelFormatError,
        ),
      ),
      OPTIONS,
    ));
});

it('yields finite numbers or a refusal for mutated 3MF markup', () =>
  fc.assert(
    fc.asyncProperty(mutations, changes =>
      expectFiniteOrRefused(
        analyzeModelXml(mutateBytes(Buffer.from(modelXml), changes).toString()),
      ),
    ),
    { ...OPTIONS, numRuns: 300 },
  ));

describe('measurements', () => {
  const measureMesh = async mesh =>
    (await analyzeStl(writeBinaryStl(mesh))).measurements;
  const triangleCount = torus.triangles.length;

  it('are invariant under triangle order', async () => {
    const expected = await measureMesh(torus);
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(torus.triangles, { minLength: triangleCount }),
        async triangles => {
          const actual = await measureMesh({ ...torus, triangles });
          expectSameSurface(actual, expected);
          expect(actual.dimensionsMm).toEqual(expected.dimensionsMm);
        },
      ),
      OPTIONS,
    );
  });

  it('are invariant under rigid motion', async () => {
    const expected = await measureMesh(torus);
    const createTriple = limit =>
      fc.array(fc.double({ min: -limit, max: limit, noNaN: true }), {
        minLength: 3,
        maxLength: 3,
      });
    await fc.assert(
      fc.asyncProperty(
        createTriple(Math.PI),
        createTriple(1e6),
        async (angles, translation) => {
          const matrix = new Matrix4()
            .makeRotationFromEuler(new Euler(...angles))
            .setPosition(new Vector3(...translation));
          const transform = matrix.elements
            .filter((_, index) => index % 4 !== 3)
            .join(' ');
          expectSameSurface(
            (await analyzeThreeMf(writeThreeMf(torus, [transform])))
              .measurements,
            expected,
          );
        },
      ),
      OPTIONS,
    );
  });

  it('find a surface open when any triangles are missing', () =>
    fc.assert(
      fc.asyncProperty(
        fc.subarray(torus.triangles, {
          minLength: 1,
          maxLength: triangleCount - 1,
        }),
        async triangles => {
          expect((await measureMesh({ ...torus, triangles })).isClosed).toBe(
            false,
          );
        },
      ),
      OPTIONS,
    ));
});
