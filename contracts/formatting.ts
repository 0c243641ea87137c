/** A display unit. It applies from minimumValue up; both numbers are in the caller's base unit. */
interface Unit {
  symbol: string;
  size: number;
  minimumValue: number;
}

/** Units in descending order of minimumValue; the last one also covers smaller values. */
type UnitScale = readonly Unit[];

const LENGTH_UNITS: UnitScale = [
  { symbol: 'm', size: 1e3, minimumValue: 1e5 },
  { symbol: 'mm', size: 1, minimumValue: 0.1 },
  { symbol: 'µm', size: 1e-3, minimumValue: 0 },
];
const AREA_UNITS: UnitScale = [
  { symbol: 'm²', size: 1e6, minimumValue: 1e6 },
  { symbol: 'mm²', size: 1, minimumValue: 0 },
];
const VOLUME_UNITS: UnitScale = [
  { symbol: 'm³', size: 1e6, minimumValue: 1e6 },
  { symbol: 'cm³', size: 1, minimumValue: 0.01 },
  { symbol: 'mm³', size: 1e-3, minimumValue: 0 },
];
const WEIGHT_UNITS: UnitScale = [
  { symbol: 't', size: 1e6, minimumValue: 1e6 },
  { symbol: 'kg', size: 1e3, minimumValue: 1e3 },
  { symbol: 'g', size: 1, minimumValue: 0.01 },
  { symbol: 'mg', size: 1e-3, minimumValue: 0 },
];
// Decimal units, as in the file browsers of iOS and Android. Each starts where the previous one rounds to 1,000.
const FILE_SIZE_UNITS: UnitScale = [
  { symbol: 'GB', size: 1e9, minimumValue: 999.5e6 },
  { symbol: 'MB', size: 1e6, minimumValue: 999.5e3 },
  { symbol: 'KB', size: 1e3, minimumValue: 1e3 },
  { symbol: 'B', size: 1, minimumValue: 0 },
];

const SMALLEST_TWO_DIGIT_VALUE = 0.01;
const SCIENTIFIC_NOTATION_THRESHOLD = 1e9;

/** Creating a formatter, as toLocaleString does on each call, costs far more than using one. */
const numberFormats: Record<string, Intl.NumberFormat> = {};

function selectUnit(value: number, scale: UnitScale): Unit {
  return (
    scale.find(unit => value >= unit.minimumValue) ?? scale[scale.length - 1]
  );
}

function formatDecimal(
  value: number,
  maximumFractionDigits: number,
  minimumFractionDigits = 0,
): string {
  if (value >= SCIENTIFIC_NOTATION_THRESHOLD) {
    return value.toExponential(2).replace('e+', 'e');
  }
  const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
  numberFormats[key] ??= new Intl.NumberFormat('en-US', {
    minimumFractionDigits,
    maximumFractionDigits,
  });
  return numberFormats[key].format(value);
}

/** Returns fewer fraction digits as the integer part grows, for about four significant digits. */
function getFractionDigitCount(value: number): number {
  if (value >= 1000) return 0;
  return value >= 100 ? 1 : 2;
}

function formatQuantity(baseValue: number, scale: UnitScale): string {
  const { symbol, size } = selectUnit(baseValue, scale);
  const value = baseValue / size;
  if (value > 0 && value < SMALLEST_TWO_DIGIT_VALUE) {
    return `${value.toPrecision(2)} ${symbol}`;
  }
  const digitCount = value === 0 ? 0 : getFractionDigitCount(value);
  return `${formatDecimal(value, digitCount, digitCount)} ${symbol}`;
}

/** Returns e.g. "62 × 84.5 × 20 mm". The longest side selects the unit. */
export function formatDimensions(dimensionsMm: readonly number[]): string {
  const longestMm = Math.max(...dimensionsMm);
  const { symbol, size } = selectUnit(longestMm || 1, LENGTH_UNITS);
  const sides = dimensionsMm.map(lengthMm => {
    const length = lengthMm / size;
    return formatDecimal(
      length,
      length < 1 ? 3 : getFractionDigitCount(length),
    );
  });
  return `${sides.join(' × ')} ${symbol}`;
}

export function formatArea(areaMm2: number): string {
  return formatQuantity(areaMm2, AREA_UNITS);
}

export function formatVolume(volumeCm3: number): string {
  return volumeCm3 === 0 ? '0 cm³' : formatQuantity(volumeCm3, VOLUME_UNITS);
}

export function formatGrams(weightGrams: number): string {
  return weightGrams === 0 ? '0 g' : formatQuantity(weightGrams, WEIGHT_UNITS);
}

export function formatDensity(densityGcm3: number): string {
  return `${formatDecimal(densityGcm3, 2, 2)} g/cm³`;
}

export function formatByteCount(byteCount: number): string {
  const { symbol, size } = selectUnit(byteCount, FILE_SIZE_UNITS);
  const value = byteCount / size;
  return `${formatDecimal(value, value < 100 ? 1 : 0)} ${symbol}`;
}

/** Returns e.g. "2 h 5 min", rounded to the minute and at least "1 min". */
export function formatPrintTime(durationSeconds: number): string {
  const totalMinutes = Math.max(1, Math.round(durationSeconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** Returns e.g. "5,000". */
export function formatInteger(value: number): string {
  return formatDecimal(value, 0);
}

/** Returns e.g. "1 part" or "5,000 parts". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns e.g. "Plate 2 · Lid". */
export function formatPlateTitle(
  plateNumber: number,
  name?: string | null,
): string {
  const title = `Plate ${plateNumber}`;
  if (!name) {
    return title;
  }
  const isNumbered = name.toLowerCase().startsWith(title.toLowerCase());
  return isNumbered ? name : `${title} · ${name}`;
}
