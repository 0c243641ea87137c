import { getColumnCount } from '@/components/grid/gridMetrics';

it.each([
  { width: 320, fontScale: 1, expectedCount: 2 },
  { width: 430, fontScale: 1, expectedCount: 2 },
  { width: 624, fontScale: 1, expectedCount: 3 },
  { width: 844, fontScale: 1, expectedCount: 4 },
  { width: 390, fontScale: 2, expectedCount: 1 },
])(
  'fits $expectedCount columns in $width points at font scale $fontScale',
  ({ width, fontScale, expectedCount }) => {
    expect(getColumnCount(width, fontScale)).toBe(expectedCount);
  },
);

it('uses the smallest cards in a short window', () => {
  expect(getColumnCount(844, 1, true)).toBe(5);
});
