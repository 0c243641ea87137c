export interface Material {
  name: string;
  densityGcm3: number;
}

export const DEFAULT_MATERIAL: Material = { name: 'PLA', densityGcm3: 1.24 };

/** Typical densities. They are unique, because an item stores only the density. */
export const MATERIALS: readonly Material[] = [
  DEFAULT_MATERIAL,
  { name: 'PETG', densityGcm3: 1.27 },
  { name: 'ABS', densityGcm3: 1.04 },
  { name: 'ASA', densityGcm3: 1.07 },
  { name: 'TPU', densityGcm3: 1.21 },
  { name: 'Nylon', densityGcm3: 1.14 },
  { name: 'PC', densityGcm3: 1.2 },
  { name: 'PP', densityGcm3: 0.9 },
  { name: 'Resin', densityGcm3: 1.1 },
];

export function findMaterial(densityGcm3: number): Material | undefined {
  return MATERIALS.find(material => material.densityGcm3 === densityGcm3);
}

/** Returns the weight of a solid print, with no infill or supports. */
export function computeWeightGrams(
  volumeCm3: number,
  densityGcm3: number,
): number {
  return volumeCm3 * densityGcm3;
}
