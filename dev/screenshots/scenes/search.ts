import type { AppDriver } from '../../driver/appDriver';
import { openTab } from '../../driver/browseFlows';
import type { Scene } from '../scene';

async function searchFor(
  app: AppDriver,
  isTablet: boolean,
  searchText: string,
): Promise<void> {
  if (!isTablet) {
    await openTab(app, 'Search');
  }
  await app.getField('Search models').fill(searchText);
}

export const scenes: Scene[] = [
  {
    name: 'search-start',
    catalog: 'sample',
    show: (app, { isTablet }) => searchFor(app, isTablet, ''),
  },
  {
    name: 'search-results',
    catalog: 'sample',
    async show(app, { isTablet }) {
      await searchFor(app, isTablet, 'ca');
      await app.getText(/results?$/).waitFor();
    },
  },
  {
    name: 'search-no-results',
    catalog: 'sample',
    async show(app, { isTablet }) {
      await searchFor(app, isTablet, 'dragon');
      await app.getText('No results').waitFor();
    },
  },
];
