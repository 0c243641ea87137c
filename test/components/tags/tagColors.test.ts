import { TAG_COLORS } from '@contracts/records';
import { suggestTagColor } from '@/components/tags/tagColors';

it('suggests every color before it repeats one', () => {
  const tags = [];
  TAG_COLORS.forEach(() => tags.push({ color: suggestTagColor(tags) }));

  expect(new Set(tags.map(tag => tag.color))).toEqual(new Set(TAG_COLORS));
});
