import type { Region } from './regions';

export interface Openings {
  roundCount: number;
  otherCount: number;
  /** True when the view also has gaps too small to count. */
  isCountPartial: boolean;
  /** The area of the opening at the silhouette's center, as a fraction of the silhouette; 0 for none. */
  centerFraction: number;
  isCenterRound: boolean;
}

/** A smaller gap may be a sliver between two faces rather than a feature. */
const MIN_PIXEL_COUNT = 7;

/** A gap of one row or column may be a fragment of a neighboring opening, cut off at a narrow neck. */
function isCountable({
  pixelIndices,
  left,
  right,
  bottom,
  top,
}: Region): boolean {
  return pixelIndices.length >= MIN_PIXEL_COUNT && right > left && top > bottom;
}

function isRound({ pixelIndices, radius }: Region): boolean {
  // A hexagon fills 0.83 of its circle. Few pixels cannot tell the two apart.
  return radius >= 2 && pixelIndices.length > 0.9 * Math.PI * radius ** 2;
}

/** holes are the gaps in a silhouette, and outline is that silhouette with the gaps filled. */
export function classifyOpenings(holes: Region[], outline: Region): Openings {
  const openings = holes.filter(isCountable);
  const center = openings.find(
    ({ centerX, centerY, radius, pixelIndices }) =>
      Math.hypot(centerX - outline.centerX, centerY - outline.centerY) <
        0.04 * outline.radius &&
      pixelIndices.length > 0.4 * Math.PI * radius ** 2,
  );
  const roundCount = openings.filter(isRound).length;
  return {
    roundCount,
    otherCount: openings.length - roundCount,
    isCountPartial: openings.length < holes.length,
    centerFraction:
      (center?.pixelIndices.length ?? 0) / outline.pixelIndices.length,
    isCenterRound: center !== undefined && isRound(center),
  };
}
