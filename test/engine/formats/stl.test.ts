import { analyzeModel } from '../../../engine/analyzeModel';
import { readStl } from '../../../engine/formats/stl/readStl';
import { analyzeStl, CUBE_MEASUREMENTS } from '../fixtures/analyzeBytes';
import { createCube } from '../fixtures/meshes';
import { writeAsciiStl, writeBinaryStl } from '../fixtures/stlFiles';
import { writeThreeMf } from '../fixtures/threeMfFiles';

const cube = createCube();
const binaryCube = writeBinaryStl(cube);
const asciiCube = writeAsciiStl(cube);

describe('binary STL', () => {
  it.each([
    ['a blank header', binaryCube],
    [
      'a header that starts with "solid"',
      writeBinaryStl(cube, { header: 'solid cube' }),
    ],
    [
      'a "solid" header and a trailing byte',
      Buffer.concat([
        writeBinaryStl(cube, { header: 'solid cube' }),
        Buffer.from('\n'),
      ]),
    ],
    [
      'padding the size of two facets',
      Buffer.concat([binaryCube, Buffer.alloc(100, ' ')]),
    ],
    [
      'a megabyte of padding',
      Buffer.concat([binaryCube, Buffer.alloc(2 ** 20)]),
    ],
    ['a count of 0', writeBinaryStl(cube, { declaredCount: 0 })],
    ['a count that is too low', writeBinaryStl(cube, { declaredCount: 10 })],
    [
      'the vertex count as its count',
      writeBinaryStl(cube, { declaredCount: 36 }),
    ],
    ['a count of -1', writeBinaryStl(cube, { declaredCount: 0xffffffff })],
    ['no attribute after the last facet', binaryCube.subarray(0, -2)],
  ])('measures a cube with %s', async (_, bytes) => {
    expect((await analyzeStl(bytes)).measurements).toEqual(CUBE_MEASUREMENTS);
  });

  it.each([
    ['inside the header', 40],
    ['after the header', 84],
    ['inside a facet', 400],
    ['between two facets', 84 + 50 * 11],
  ])('refuses a file that is cut %s', async (_, size) => {
    await expect(
      analyzeStl(binaryCube.subarray(0, size)),
    ).rejects.toMatchObject({ code: 'truncatedFile' });
  });

  it('refuses a coordinate that is NaN', async () => {
    const bytes = Buffer.from(binaryCube);
    bytes.writeFloatLE(NaN, 84 + 12);
    await expect(analyzeStl(bytes)).rejects.toMatchObject({
      code: 'damagedFile',
    });
  });

  it('refuses too many triangles from the header alone', async () => {
    const triangleCount = 20_000_001;
    const readRanges = [];
    const source = {
      fileSize: 84 + 50 * triangleCount,
      async *readChunks(start, end) {
        readRanges.push([start, end]);
        yield writeBinaryStl(cube, { declaredCount: triangleCount });
      },
    };
    await expect(analyzeModel(source, 'stl', readStl)).rejects.toMatchObject({
      code: 'tooManyTriangles',
    });
    expect(readRanges).toEqual([[0, 4096]]);
  });
});

describe('STL colors', () => {
  async function readMesh(options) {
    return (await analyzeStl(writeBinaryStl(cube, options))).meshes[0];
  }

  it('reads the color in a Magics header', async () => {
    const mesh = await readMesh({ header: 'COLOR=\xff\x80\x00\xff' });
    expect(mesh.color).toBe(0xff8000);
  });

  it('reads a Magics facet color, with red in the low bits', async () => {
    const mesh = await readMesh({
      header: 'COLOR=\x00\x00\x00\xff',
      getAttribute: () => 0x001f,
    });
    expect(mesh.color).toBe(0xff0000);
  });

  it('reads VisCAM facet colors, with blue in the low bits', async () => {
    const mesh = await readMesh({
      getAttribute: index => (index === 0 ? 0x801f : 0xfc00),
    });
    expect([...mesh.vertexColors.subarray(6, 12)]).toEqual([
      0, 0, 255, 255, 0, 0,
    ]);
  });

  it("ignores an exporter's default gray", async () => {
    const mesh = await readMesh({
      header: 'COLOR=\xa0\xa0\xa0\xff',
      getAttribute: () => 0x4e73,
    });
    expect(mesh.color).toBeUndefined();
  });

  it('ignores attributes that are not flagged as colors', async () => {
    const mesh = await readMesh({ getAttribute: index => index });
    expect(mesh.vertexColors).toBeUndefined();
  });
});

describe('ASCII STL', () => {
  it.each([
    ['exponents', asciiCube],
    ['integers', writeAsciiStl(cube, String)],
    ['plus signs and bare periods', writeAsciiStl(cube, value => `+${value}.`)],
    ['decimal commas', asciiCube.replaceAll('.', ',')],
    ['upper case', asciiCube.toUpperCase()],
    [
      'a byte order mark and CRLF',
      `\ufeff${asciiCube.replaceAll('\n', '\r\n')}`,
    ],
    ['CR line endings', asciiCube.replaceAll('\n', '\r')],
    ['no line breaks', asciiCube.replaceAll('\n', ' ')],
    ['tabs', asciiCube.replaceAll(' ', '\t')],
    ['no-break spaces', asciiCube.replaceAll(' ', '\u00a0')],
    [
      'keywords in its name',
      asciiCube.replaceAll('part', 'outer vertex endstop'),
    ],
    ['a non-ASCII name', asciiCube.replaceAll('part', 'Würfel 立方体')],
    [
      'a name padded with NUL',
      asciiCube.replace('part', 'part'.padEnd(80, '\0')),
    ],
    [
      'invalid normals',
      asciiCube.replace(/normal .*/g, 'normal -1.#IND00 nan inf'),
    ],
    ['keywords split in two', asciiCube.replace(/end(?=\w)/g, 'end ')],
    [
      'comments',
      `# exported\n${asciiCube.replaceAll('\n', ' # vertex 9 9 9\n')}`,
    ],
    ['no loop lines', asciiCube.replace(/outer loop|endloop/g, '')],
    ['no solid line', asciiCube.replace('solid part\n', '')],
    ['no endsolid line', asciiCube.replace('endsolid part\n', '')],
    ['an empty second solid', `${asciiCube}solid empty\nendsolid empty\n`],
  ])('measures a cube with %s', async (_, text) => {
    expect((await analyzeStl(text)).measurements).toEqual(CUBE_MEASUREMENTS);
  });

  it.each([
    [
      'truncatedFile',
      'cut inside a facet',
      asciiCube.slice(0, asciiCube.lastIndexOf('vertex')),
    ],
    [
      'truncatedFile',
      'cut inside a number',
      asciiCube.slice(0, asciiCube.lastIndexOf('vertex') + 10),
    ],
    [
      'truncatedFile',
      'cut between two facets',
      asciiCube.slice(0, asciiCube.lastIndexOf('facet normal')),
    ],
    [
      'damagedFile',
      'with a word for a coordinate',
      asciiCube.replace(/vertex \S+/, 'vertex nan'),
    ],
    [
      'damagedFile',
      'with a facet of two vertices',
      asciiCube.replace(/vertex .*/, ''),
    ],
    ['noGeometry', 'without facets', 'solid empty\nendsolid empty\n'],
    [
      'unsupportedVariant',
      'in UTF-16',
      Buffer.from(`\ufeff${asciiCube}`, 'utf16le'),
    ],
  ])('reports %s for a file %s', async (code, _, content) => {
    await expect(analyzeStl(content)).rejects.toMatchObject({ code });
  });
});

describe('another kind of file named .stl', () => {
  it.each([
    [
      'a web page',
      '<!doctype html><html><body>Please sign in</body></html>'.repeat(3),
    ],
    ['an OBJ', 'v 0 0 0\nv 1 0 0\nv 0 1 0\nf 1 2 3\n'],
    ['a 3MF', writeThreeMf(cube)],
  ])('reports wrongFormat for %s', async (_, content) => {
    await expect(analyzeStl(content)).rejects.toMatchObject({
      code: 'wrongFormat',
    });
  });

  it('reports emptyFile for zero bytes', async () => {
    await expect(analyzeStl('')).rejects.toMatchObject({ code: 'emptyFile' });
  });
});
