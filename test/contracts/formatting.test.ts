import {
  formatArea,
  formatCount,
  formatDimensions,
  formatPrintTime,
  formatByteCount,
  formatPlateTitle,
  formatVolume,
  formatGrams,
} from '../../contracts/formatting';

it.each([
  [[20, 20, 20], '20 × 20 × 20 mm'],
  [[60.001, 31.004, 47.9999], '60 × 31 × 48 mm'],
  [[145.83, 19.95, 0.125], '145.8 × 19.95 × 0.125 mm'],
  [[1200.4, 80, 1e-15], '1,200 × 80 × 0 mm'],
  [[0.02, 0.02, 0.005], '20 × 20 × 5 µm'],
  [[250_000, 100_000, 1500], '250 × 100 × 1.5 m'],
  [[0, 0, 0], '0 × 0 × 0 mm'],
])('formats dimensionsMm %j as %s', (dimensionsMm, expected) => {
  expect(formatDimensions(dimensionsMm)).toBe(expected);
});

it.each([
  [2400, '2,400 mm²'],
  [6, '6.00 mm²'],
  [0.0024, '0.0024 mm²'],
  [2.4e9, '2,400 m²'],
])('formats areaMm2 %d as %s', (areaMm2, expected) => {
  expect(formatArea(areaMm2)).toBe(expected);
});

it.each([
  [8, '8.00 cm³'],
  [131_096.5, '131,097 cm³'],
  [0.001, '1.00 mm³'],
  [8e-9, '0.0000080 mm³'],
  [8e6, '8.00 m³'],
  [8e21, '8.00e15 m³'],
  [0, '0 cm³'],
])('formats volumeCm3 %d as %s', (volumeCm3, expected) => {
  expect(formatVolume(volumeCm3)).toBe(expected);
});

it.each([
  [9.92, '9.92 g'],
  [354.21, '354.2 g'],
  [1240, '1.24 kg'],
  [9.92e6, '9.92 t'],
  [0.00124, '1.24 mg'],
  [0, '0 g'],
])('formats weightGrams %d as %s', (weightGrams, expected) => {
  expect(formatGrams(weightGrams)).toBe(expected);
});

it.each([
  [0, '0 B'],
  [684, '684 B'],
  [245_300, '245 KB'],
  [999_900, '1 MB'],
  [2_512_000, '2.5 MB'],
  [2 ** 30, '1.1 GB'],
])('formats byteCount %d as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

it.each([
  [10, '1 min'],
  [3590, '1 h'],
  [7500, '2 h 5 min'],
])('formats durationSeconds %d as %s', (durationSeconds, expected) => {
  expect(formatPrintTime(durationSeconds)).toBe(expected);
});

it.each([
  [1, '1 part'],
  [5000, '5,000 parts'],
])('formats count %d as %s', (count, expected) => {
  expect(formatCount(count, 'part')).toBe(expected);
});

it.each([
  [null, 'Plate 2'],
  ['Lid', 'Plate 2 · Lid'],
  ['plate 2 - lid', 'plate 2 - lid'],
])('formats plate 2 named %s as %s', (name, expected) => {
  expect(formatPlateTitle(2, name)).toBe(expected);
});
