import { zipSync, type Zippable } from 'fflate';
import { MeshoptSimplifier } from 'meshoptimizer/simplifier';
import { ModelFormatError } from '../../contracts/analysis';
import { MAX_USDZ_TRIANGLE_COUNT } from '../../contracts/conversionMessages';
import { UNPAINTED_COLOR } from '../colors';
import { getOrCreate } from '../formats/scene/getOrCreate';
import { concatenateBytes, hasSignature } from '../io/binaryCursor';
import { checkFileSize } from '../limits';
import { getInstancedTriangleCount, type Mesh, type Model } from '../model';
import {
  computeWorldBounds,
  listTriangleInstances,
  OUTPUT_CHUNK_SIZE,
  type WriteStep,
} from './modelWriter';
import { formatMaterial, type ColorSource } from './usdaMaterial';
import { formatMeshAttributes } from './usdaMesh';

const LAYER_HEADER = `#usda 1.0
(
  defaultPrim = "Model"
  metersPerUnit = 1
  upAxis = "Y"
)

def Xform "Model" (
  kind = "component"
)
{
`;
const TYPICAL_BYTES_PER_TRIANGLE = 85;
const FORMATTING_PROGRESS_SHARE = 0.7;

const DATA_ALIGNMENT = 64;
/** A ZIP entry's fixed header, and the ID and length of the extra field that holds the padding. */
const ENTRY_OVERHEAD = 30 + 4;
const PADDING_FIELD_ID = 0x1986;

/** USDZ allows only PNG and JPEG images. */
function getImageExtension(imageBytes: Uint8Array): string | null {
  if (hasSignature(imageBytes, '\x89PNG')) return 'png';
  return hasSignature(imageBytes, '\xff\xd8') ? 'jpg' : null;
}

function dropUnsupportedTexture(mesh: Mesh): Mesh {
  return mesh.texture && !getImageExtension(mesh.texture.imageBytes)
    ? { ...mesh, texture: undefined }
    : mesh;
}

function getColorSource(
  { texture, vertexColors, color }: Mesh,
  pathsByImage: Map<Uint8Array, string>,
): ColorSource {
  if (!texture)
    return vertexColors ? 'displayColor' : { color: color ?? UNPAINTED_COLOR };
  const { imageBytes } = texture;
  return {
    imagePath: getOrCreate(
      pathsByImage,
      imageBytes,
      () =>
        `textures/${pathsByImage.size + 1}.${getImageExtension(imageBytes)}`,
    ),
  };
}

/** Yields the layer's text, and adds the images that it uses to pathsByImage. */
function* formatLayer(
  model: Model,
  pathsByImage: Map<Uint8Array, string>,
): Generator<string> {
  const { minimum, maximum } = computeWorldBounds(model);
  const baseCenter = [
    (minimum[0] + maximum[0]) / 2,
    (minimum[1] + maximum[1]) / 2,
    minimum[2],
  ];
  const materialPathsByKey = new Map<string, string>();

  yield LAYER_HEADER;
  for (const [index, { meshIndex, transform }] of listTriangleInstances(
    model,
  ).entries()) {
    const mesh = dropUnsupportedTexture(model.meshes[meshIndex]);
    const source = getColorSource(mesh, pathsByImage);
    const key = JSON.stringify(source);
    if (!materialPathsByKey.has(key)) {
      const path = `/Model/Material${materialPathsByKey.size + 1}`;
      materialPathsByKey.set(key, path);
      yield formatMaterial(path, source);
    }
    yield `  def Mesh "Part${index + 1}" (\n    prepend apiSchemas = ["MaterialBindingAPI"]\n  )\n  {\n`;
    yield `    rel material:binding = <${materialPathsByKey.get(key)}>\n`;
    yield* formatMeshAttributes(mesh, transform, baseCenter);
    yield '  }\n';
  }
  yield '}\n';
}

/** USDZ is an uncompressed ZIP archive in which each file's data starts at a multiple of 64 bytes. */
function createPackage(files: [string, Uint8Array][]): Uint8Array {
  const entries: Zippable = {};
  let offset = 0;
  for (const [path, bytes] of files) {
    offset += ENTRY_OVERHEAD + path.length;
    const padding = new Uint8Array(
      (DATA_ALIGNMENT - (offset % DATA_ALIGNMENT)) % DATA_ALIGNMENT,
    );
    entries[path] = [bytes, { extra: { [PADDING_FIELD_ID]: padding } }];
    offset += padding.length + bytes.length;
  }
  return zipSync(entries, { level: 0 });
}

/**
 * Writes USDZ in meters, Y up, centered on the ground. An entry's header precedes its data and
 * holds its size, so the package is complete in memory before its first chunk.
 */
export async function* writeUsdz(model: Model): AsyncGenerator<WriteStep> {
  const triangleCount = getInstancedTriangleCount(model);
  if (triangleCount > MAX_USDZ_TRIANGLE_COUNT) {
    throw new ModelFormatError(
      'tooManyTriangles',
      `triangleCount ${triangleCount} exceeds ${MAX_USDZ_TRIANGLE_COUNT} for USDZ`,
    );
  }
  await MeshoptSimplifier.ready;

  const pathsByImage = new Map<Uint8Array, string>();
  const encoder = new TextEncoder();
  const pieces: Uint8Array[] = [];
  let layerSize = 0;
  let reportedSize = 0;
  for (const text of formatLayer(model, pathsByImage)) {
    pieces.push(encoder.encode(text));
    layerSize += text.length;
    if (layerSize - reportedSize < OUTPUT_CHUNK_SIZE) continue;
    checkFileSize((reportedSize = layerSize), 'usdz');
    yield {
      fraction:
        FORMATTING_PROGRESS_SHARE *
        Math.min(layerSize / (triangleCount * TYPICAL_BYTES_PER_TRIANGLE), 1),
    };
  }

  const images = [...pathsByImage].map(
    ([bytes, path]): [string, Uint8Array] => [path, bytes],
  );
  const archive = createPackage([
    ['model.usda', concatenateBytes(pieces.splice(0))],
    ...images,
  ]);
  checkFileSize(archive.length, 'usdz');
  for (let offset = 0; offset < archive.length; offset += OUTPUT_CHUNK_SIZE) {
    const bytes = archive.subarray(offset, offset + OUTPUT_CHUNK_SIZE);
    const sentFraction = (offset + bytes.length) / archive.length;
    yield {
      fraction:
        FORMATTING_PROGRESS_SHARE +
        (1 - FORMATTING_PROGRESS_SHARE) * sentFraction,
      bytes,
    };
  }
}
