import { TAG_COLORS, type Tag, type TagColor } from '@contracts/records';

/** Coprime with the 12 colors, so that consecutive suggestions have distant hues. */
const HUE_STRIDE = 7;

/** Returns the least used color, for a new tag. */
export function suggestTagColor(tags: Pick<Tag, 'color'>[]): TagColor {
  const countUses = (color: TagColor) =>
    tags.filter(tag => tag.color === color).length;
  return TAG_COLORS.map(
    (_, index) => TAG_COLORS[((index + 1) * HUE_STRIDE) % TAG_COLORS.length],
  ).reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}
