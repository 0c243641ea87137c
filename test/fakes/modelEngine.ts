import { createHash } from 'node:crypto';
import { ModelFormatError } from '@contracts/analysis';
import type { FileAccess } from '@/platform/fileAccess';
import type {
  DescriptionGenerator,
  GeometryAnalyzer,
  LoadedModel,
  ModelSource,
  ThumbnailRenderer,
} from '@/platform/modelEngine';

function hashText(text: string): string {
  return createHash('md5').update(text).digest('hex');
}

/**
 * An engine whose models are text files. The volume is the text's length. The text `damaged` is
 * rejected as a damaged file, and the text `crash` as a crash of the engine.
 */
export class FakeModelEngine
  implements GeometryAnalyzer, ThumbnailRenderer, DescriptionGenerator
{
  /** The text of each model that loadModel was asked for, in order. */
  readonly loadedTexts: string[] = [];
  readonly textByOpenModelId = new Map<string, string>();
  hashedFileCount = 0;
  canDescribe = true;
  /** Runs inside loadModel, so that a test can act while an analysis is in flight. */
  onLoad: (text: string) => Promise<unknown> | void = () => undefined;

  constructor(private readonly fileAccess: FileAccess) {}

  private async readText({ reference, fileSize }: ModelSource) {
    const base64 = await this.fileAccess.readChunk(reference, 0, fileSize);
    return Buffer.from(base64, 'base64').toString();
  }

  async loadModel(source: ModelSource): Promise<LoadedModel> {
    const text = await this.readText(source);
    const modelId = String(this.loadedTexts.push(text));
    await this.onLoad(text);
    if (text === 'damaged' || text === 'crash') {
      const code = text === 'crash' ? 'engineCrashed' : 'damagedFile';
      throw new ModelFormatError(code, `text is ${text}`);
    }
    this.textByOpenModelId.set(modelId, text);
    return {
      modelId,
      contentHash: hashText(text),
      metadata: null,
      measurements: {
        dimensionsMm: [10, 20, 30],
        surfaceAreaMm2: 2200,
        volumeCm3: text.length,
        isClosed: true,
        isVolumeApproximate: false,
        partCount: 1,
        triangleCount: 12,
      },
    };
  }

  async releaseModel(modelId: string) {
    this.textByOpenModelId.delete(modelId);
  }

  async hashFile(source: ModelSource) {
    this.hashedFileCount++;
    return hashText(await this.readText(source));
  }

  async renderThumbnail(modelId: string) {
    const image = `image of ${this.textByOpenModelId.get(modelId)}`;
    return {
      pngBase64: Buffer.from(image).toString('base64'),
      thumbnailHash: hashText(image),
    };
  }

  async generateDescription(modelId: string) {
    return this.canDescribe
      ? `A ${this.textByOpenModelId.get(modelId)}.`
      : null;
  }
}
