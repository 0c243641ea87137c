import type { ModelErrorCode } from './analysis';

const TEXT_BY_CODE: Record<ModelErrorCode, string> = {
  emptyFile: 'This file is empty. Download or export it again.',
  truncatedFile:
    'This file ends too early, usually because a download or copy was interrupted. Download or export it again.',
  wrongFormat:
    'The contents don’t match the file’s extension. It may be a web page or another kind of file that was saved under this name.',
  damagedFile:
    'Part of this file is damaged, so it can’t be measured. Download or export it again.',
  noGeometry:
    'This file has no 3D shapes in it. Export it again with the model selected.',
  unsupportedVariant:
    'This file uses a version or feature of its format that Meshfolio can’t read. Export it again as STL or 3MF.',
  componentCycle:
    'A part in this file contains itself, so the model can’t be put together. Export it again.',
  fileTooLarge:
    'This file is too large. The limit is 1 GB for STL and 3MF, and 256 MB for other formats.',
  tooManyTriangles:
    'This model has more than 20 million triangles or too many copies of its parts. Simplify it and export it again.',
  inflatedTooLarge:
    'This file unpacks to more data than Meshfolio can open. Simplify the model and export it again.',
  nestingTooDeep:
    'The parts in this file are grouped more than 64 levels deep. Ungroup them and export it again.',
  engineCrashed:
    'Reading this model took more memory or time than this device allows. Close other apps and try again.',
};

/** Returns the cause and the next step, in the user's words. */
export function getModelErrorText(code: ModelErrorCode): string {
  return TEXT_BY_CODE[code];
}
