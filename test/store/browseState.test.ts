import {
  SEARCH_LIST_KEY,
  setLocation,
  setSearchText,
  updateFilters,
} from '@/store/browseState';
import {
  startSelection,
  toggleSelected,
  useSelection,
} from '@/store/selection';

it('empties the selection when the filters change', () => {
  startSelection('all', ['gear']);

  updateFilters('all', { formats: ['3mf'] });

  expect(useSelection.getState()).toEqual({
    listKey: 'all',
    itemIds: new Set(),
  });
});

it('leaves select mode when another scope opens', () => {
  startSelection('all', ['gear']);

  setLocation({ scope: { kind: 'favorites' } });

  expect(useSelection.getState().listKey).toBeNull();
});

it('leaves the search results’ select mode when the search text changes', () => {
  startSelection(SEARCH_LIST_KEY, ['gear']);

  setSearchText('hook');

  expect(useSelection.getState().listKey).toBeNull();
});

it('selects a whole stack when only some of its items are selected', () => {
  startSelection('all', ['pawn']);

  toggleSelected(['pawn', 'rook']);

  expect(useSelection.getState().itemIds).toEqual(new Set(['pawn', 'rook']));
});
