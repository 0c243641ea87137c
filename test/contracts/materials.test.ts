import {
  computeWeightGrams,
  DEFAULT_MATERIAL,
  findMaterial,
  MATERIALS,
} from '../../contracts/materials';

it('weighs 8 cm³ of the default material at 9.92 g', () => {
  expect(computeWeightGrams(8, DEFAULT_MATERIAL.densityGcm3)).toBeCloseTo(9.92);
});

it('identifies every material by its density', () => {
  const found = MATERIALS.map(({ densityGcm3 }) => findMaterial(densityGcm3));

  expect(found).toEqual(MATERIALS);
});
