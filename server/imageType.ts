const SIGNATURES: Record<string, RegExp> = {
  'image/png': /^89504e470d0a1a0a/,
  'image/jpeg': /^ffd8ff/,
  'image/webp': /^52494646.{8}57454250/,
};

export const IMAGE_TYPES = Object.keys(SIGNATURES);

/** Returns the content type that the first bytes identify. */
export function detectImageType(bytes: Buffer): string | undefined {
  const header = bytes.toString('hex', 0, 12);
  return IMAGE_TYPES.find(type => SIGNATURES[type].test(header));
}
