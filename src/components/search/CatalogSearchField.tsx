import type { ComponentProps } from 'react';
import { SearchField } from '@/components/common';
import { setSearchText, useBrowseState } from '@/store/browseState';

export function CatalogSearchField(
  props: Pick<ComponentProps<typeof SearchField>, 'placeholder' | 'style'>,
) {
  const searchText = useBrowseState(state => state.searchText);
  return (
    <SearchField
      {...props}
      label="Search models"
      value={searchText}
      onChangeText={setSearchText}
    />
  );
}
