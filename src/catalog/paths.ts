import {
  MODEL_FORMATS,
  TEXT_LIMITS,
  type ModelFormat,
} from '@contracts/records';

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

/** Returns the name that an import gives the item of the file at path. */
export function getItemName(path: string): string {
  const fileName = getFileName(path).normalize('NFC');
  const stem = fileName.replace(/(\.gcode)?\.[^.]+$/i, '').trim();
  return (stem || fileName).slice(0, TEXT_LIMITS.itemName);
}
