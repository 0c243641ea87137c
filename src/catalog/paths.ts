import { MODEL_FORMATS, type ModelFormat } from '@contracts/records';

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the format that the extension names, in any letter case, or null. */
export function getModelFormat(path: string): ModelFormat | null {
  const lowerCasePath = path.toLowerCase();
  return (
    MODEL_FORMATS.find(format => lowerCasePath.endsWith(`.${format}`)) ?? null
  );
}
