import {
  MAX_PLATE_COUNT,
  TEXT_LIMITS,
  type ModelMetadata,
  type Plate,
} from '../../../contracts/records';
import type { ModelPart } from './modelPart';
import type { SlicerSettings } from './slicerSettings';

function limitText(text: string | null | undefined): string | null {
  // The cut must not leave half of a surrogate pair.
  return (
    text?.slice(0, TEXT_LIMITS.itemName).replace(/[\ud800-\udbff]$/, '') ?? null
  );
}

/** Lists the plates that hold an object or were sliced. Measuring the model adds their dimensions. */
function listPlates(
  { plates, slicedPlates }: SlicerSettings,
  usedPlateNumbers: (number | undefined)[],
): Plate[] {
  const plateNumbers = new Set([
    ...usedPlateNumbers,
    ...slicedPlates.map(plate => plate.plateNumber),
  ]);
  return [...plateNumbers]
    .filter(plateNumber => plateNumber !== undefined)
    .sort((first, second) => first - second)
    .slice(0, MAX_PLATE_COUNT)
    .map(plateNumber => {
      const slicedPlate = slicedPlates.find(
        plate => plate.plateNumber === plateNumber,
      );
      return {
        plateNumber,
        name: limitText(
          plates.find(plate => plate.plateNumber === plateNumber)?.name,
        ),
        dimensionsMm: null,
        printTimeSeconds: slicedPlate?.printTimeSeconds ?? null,
        slicedWeightGrams: slicedPlate?.slicedWeightGrams ?? null,
      };
    });
}

/** Returns null when the file states no designer, license or plate. */
export function collectMetadata(
  { metadata }: ModelPart,
  settings: SlicerSettings,
  usedPlateNumbers: (number | undefined)[],
): ModelMetadata | null {
  const designer = limitText(metadata.get('designer'));
  // The specification's name is LicenseTerms; Bambu Studio writes License.
  const license = limitText(
    metadata.get('licenseterms') ?? metadata.get('license'),
  );
  const plates = listPlates(settings, usedPlateNumbers);
  return designer || license || plates.length > 0
    ? { designer, license, plates }
    : null;
}
