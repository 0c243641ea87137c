/** Returns null for an image that is damaged or in a format that the browser lacks. */
export async function decodeImage(
  imageBytes: Uint8Array,
): Promise<ImageBitmap | null> {
  try {
    return await createImageBitmap(new Blob([imageBytes.slice()]));
  } catch (error) {
    if (error instanceof DOMException && error.name === 'InvalidStateError') {
      return null;
    }
    throw error;
  }
}
