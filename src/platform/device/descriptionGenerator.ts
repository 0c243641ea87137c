import type { Thumbnail } from '@contracts/analysis';
import type { DescriptionGenerator } from '../modelEngine';
import NativeImageDescriber from './specs/NativeImageDescriberIOS';

const PROMPT =
  'This is a render of a model for 3D printing. In one or two short sentences, describe its ' +
  'shape and visible features for a catalog. Name the object only if it is unmistakable. Do ' +
  'not mention its color, its material, its size, the background or the image.';

async function describeThumbnail(thumbnail: Thumbnail): Promise<string | null> {
  try {
    const description = await NativeImageDescriber?.describeImage(
      thumbnail.pngBase64,
      PROMPT,
    );
    return description?.trim() || null;
  } catch (error) {
    // The model's guardrails and rate limit reject single requests; the engine then answers.
    console.warn('describeImage failed', error);
    return null;
  }
}

/** Prefers the system's on-device image model, and uses engineGenerator where that gives no text. */
export function createDescriptionGenerator(
  engineGenerator: DescriptionGenerator,
): DescriptionGenerator {
  return {
    async generateDescription(modelId, thumbnail) {
      const description = thumbnail && (await describeThumbnail(thumbnail));
      return (
        description ?? engineGenerator.generateDescription(modelId, thumbnail)
      );
    },
  };
}
