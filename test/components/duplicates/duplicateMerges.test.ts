import { createMerge } from '@/components/duplicates/duplicateMerges';

const items = [
  { id: 'oldest', status: 'missing' },
  { id: 'middle', status: 'ok' },
  { id: 'newest', status: 'ok' },
];

it('keeps the chosen item and merges the others', () => {
  expect(createMerge({ items, isSameFile: false }, 'newest')).toEqual({
    keptItemId: 'newest',
    mergedItemIds: ['oldest', 'middle'],
  });
});

it('keeps the oldest copy whose file is present', () => {
  expect(createMerge({ items, isSameFile: false }).keptItemId).toBe('middle');
});

it('keeps the oldest record of one file, so that every device keeps the same', () => {
  expect(createMerge({ items, isSameFile: true }).keptItemId).toBe('oldest');
});
