import { checkInflatedSize, MAX_BUFFERED_FILE_SIZE } from '../../limits';
import type { ModelPart } from './modelPart';
import { PackageUsage, parseModelPart } from './modelPartParser';
import { normalizePartName, type OpcPackage } from './opcPackage';

/** Reads each part of a package once, when it is first referenced. */
export class PartLoader {
  private readonly modelParts = new Map<string, ModelPart>();
  private readonly images = new Map<string, Uint8Array | null>();
  private readonly usage = new PackageUsage();
  private totalImageSize = 0;

  constructor(private readonly opcPackage: OpcPackage) {}

  async loadModelPart(partName: string): Promise<ModelPart> {
    const key = normalizePartName(partName);
    const part =
      this.modelParts.get(key) ??
      (await parseModelPart(
        partName,
        this.opcPackage.streamPart(partName),
        this.usage,
      ));
    this.modelParts.set(key, part);
    return part;
  }

  /** Returns null when the part is absent. */
  async loadImage(partName: string): Promise<Uint8Array | null> {
    if (!this.images.has(partName)) {
      const image = await this.opcPackage.readPart(partName);
      this.totalImageSize += image?.length ?? 0;
      checkInflatedSize(this.totalImageSize, MAX_BUFFERED_FILE_SIZE);
      this.images.set(partName, image);
    }
    return this.images.get(partName) ?? null;
  }
}
