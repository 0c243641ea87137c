/** The radius at which the grid has faded out, in scene units. */
export const GRID_EXTENT = 3.2;
/** The grid has at least this many cells along the model's bounding radius. */
const MIN_CELLS_PER_RADIUS = 3;

/** Returns the largest cell size of the series 1, 2, 5, 10, … mm that suits the model's size. */
export function chooseGridSpacingMm(radiusMm: number): number {
  const limitMm = radiusMm / MIN_CELLS_PER_RADIUS;
  const magnitude = 10 ** Math.floor(Math.log10(limitMm));
  const step = [5, 2].find(candidate => candidate * magnitude <= limitMm) ?? 1;
  return step * magnitude;
}
