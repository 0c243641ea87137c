import { ModelFormatError } from '../../../contracts/analysis';
import { hasSignature } from '../../io/binaryCursor';
import { createMemorySource, type ByteSource } from '../../io/byteSource';
import { openZipArchive } from '../../io/zipArchive';
import {
  checkInflatedSize,
  checkNestingDepth,
  MAX_BUFFERED_FILE_SIZE,
} from '../../limits';
import { getOrCreate } from '../scene/getOrCreate';
import { splitPath, type PrimSpec } from './layer';
import { parseUsda } from './parseUsda';
import { parseUsdc } from './parseUsdc';

export interface Layer {
  /** The path in the package. A nested package counts as a directory. */
  filePath: string;
  root: PrimSpec;
}

const LAYER_FILE = /\.usd[ac]?$/i;
const PACKAGE_FILE = /\.usdz$/i;
const IMAGE_FILE = /\.(png|jpe?g|avif|webp)$/i;
/** Allows for a nested package, whose bytes are read twice. */
const MAX_TOTAL_SIZE = 2 * MAX_BUFFERED_FILE_SIZE;

/** The layers and images of a USDZ file. No asset path leads outside it. */
export class UsdPackage {
  private readonly bytesByPath = new Map<string, Uint8Array>();
  private readonly rootLayerPathsByPackage = new Map<string, string>();
  private readonly layersByPath = new Map<string, Layer>();
  private readonly stacksByLayer = new Map<Layer, Layer[]>();
  private totalSize = 0;

  get rootLayer(): Layer {
    return this.getLayer(this.rootLayerPathsByPackage.get('')!);
  }

  async addArchive(
    source: ByteSource,
    packagePath = '',
    depth = 0,
  ): Promise<void> {
    checkNestingDepth(depth);
    const archive = await openZipArchive(source);
    for (const entry of archive.entries) {
      const isNeeded = [LAYER_FILE, PACKAGE_FILE, IMAGE_FILE].some(pattern =>
        pattern.test(entry.name),
      );
      if (!isNeeded || entry.name.startsWith('__MACOSX/')) continue;
      checkInflatedSize((this.totalSize += entry.inflatedSize), MAX_TOTAL_SIZE);
      const filePath = splitPath(`${packagePath}/${entry.name}`).join('/');
      const bytes = await archive.readEntry(entry);
      if (PACKAGE_FILE.test(filePath))
        await this.addArchive(createMemorySource(bytes), filePath, depth + 1);
      else this.bytesByPath.set(filePath, bytes);
      if (LAYER_FILE.test(filePath))
        getOrCreate(this.rootLayerPathsByPackage, packagePath, () => filePath);
    }
    if (!this.rootLayerPathsByPackage.has(packagePath)) {
      throw new ModelFormatError('wrongFormat', 'The archive has no USD layer');
    }
  }

  findFile(assetPath: string, anchor: Layer): Uint8Array | undefined {
    return this.bytesByPath.get(this.resolvePath(assetPath, anchor) ?? '');
  }

  findLayer(assetPath: string, anchor: Layer): Layer | undefined {
    const filePath = this.resolvePath(assetPath, anchor);
    return filePath && LAYER_FILE.test(filePath)
      ? this.getLayer(filePath)
      : undefined;
  }

  /** Returns the layer and its sublayers, strongest first. */
  getLayerStack(layer: Layer, ancestors: Layer[] = []): Layer[] {
    if (ancestors.includes(layer)) {
      throw new ModelFormatError(
        'componentCycle',
        `${layer.filePath} is its own sublayer`,
      );
    }
    checkNestingDepth(ancestors.length);
    return getOrCreate(this.stacksByLayer, layer, () => {
      const assetPaths = (layer.root.metadata.get('subLayers') ??
        []) as string[];
      const sublayers = assetPaths.flatMap(assetPath => {
        const sublayer = this.findLayer(assetPath, layer);
        if (!sublayer)
          throw new ModelFormatError(
            'damagedFile',
            `Sublayer ${assetPath} is not in the package`,
          );
        return this.getLayerStack(sublayer, [...ancestors, layer]);
      });
      return [...new Set([layer, ...sublayers])];
    });
  }

  /** Searches the anchor's directory, then each directory above it. */
  private resolvePath(assetPath: string, anchor: Layer): string | undefined {
    // inner.usdz[file.usd] names a file in a nested package.
    const relativePath = assetPath.replace(/[[\]\\]/g, '/');
    const directoryNames = splitPath(anchor.filePath);
    while (directoryNames.pop() !== undefined) {
      const path = splitPath([...directoryNames, relativePath].join('/')).join(
        '/',
      );
      const filePath = this.rootLayerPathsByPackage.get(path) ?? path;
      if (this.bytesByPath.has(filePath)) return filePath;
    }
    return undefined;
  }

  private getLayer(filePath: string): Layer {
    return getOrCreate(this.layersByPath, filePath, () => {
      const bytes = this.bytesByPath.get(filePath)!;
      return {
        filePath,
        root: hasSignature(bytes, 'PXR-USDC')
          ? parseUsdc(bytes)
          : parseUsda(bytes),
      };
    });
  }
}

export async function openUsdPackage(source: ByteSource): Promise<UsdPackage> {
  const usdPackage = new UsdPackage();
  await usdPackage.addArchive(source);
  return usdPackage;
}
