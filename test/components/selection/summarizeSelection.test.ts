import { summarizeSelection } from '@/components/selection/summarizeSelection';

const items = [
  { id: 'gear', favorite: true, tagIds: ['petg', 'gift'] },
  { id: 'hook', favorite: true, tagIds: ['petg'] },
  { id: 'vase', favorite: false, tagIds: [] },
];

it('reports what every selected item shares', () => {
  expect(summarizeSelection(new Set(['gear', 'hook']), items)).toEqual({
    areAllFavorites: true,
    sharedTagIds: ['petg'],
  });
});

it('reports nothing as shared when a selected item is not loaded', () => {
  expect(summarizeSelection(new Set(['gear', 'unloaded']), items)).toEqual({
    areAllFavorites: false,
    sharedTagIds: [],
  });
});
