import { getOption, getScopeRow, swipeLeft } from '../../driver/browseFlows';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'libraries-empty',
    catalog: 'empty',
    show: app => app.getText('No libraries yet').waitFor(),
  },
  {
    name: 'libraries',
    catalog: 'sample',
    show: app => getScopeRow(app, 'Workshop').waitFor(),
  },
  {
    name: 'library-editor',
    catalog: 'sample',
    async show(app) {
      await app.getButton('New library').click();
      await app.getField('Name').fill('Robot arm');
      await getOption(app, 'robot').click();
    },
  },
  {
    name: 'library-deletion',
    catalog: 'sample',
    async show(app) {
      await swipeLeft(app, getScopeRow(app, 'Workshop'));
      await app.getButton('Keep models in Unfiled').waitFor();
    },
  },
  {
    name: 'library-order',
    catalog: 'sample',
    show: app => app.getButton('Edit libraries').click(),
  },
  {
    name: 'tags-empty',
    catalog: 'empty',
    show: app => app.getButton('Tags').click(),
  },
  {
    name: 'tags',
    catalog: 'sample',
    show: app => app.getButton('Tags').click(),
  },
  {
    name: 'tag-editor',
    catalog: 'sample',
    async show(app) {
      await app.getButton('Tags').click();
      await app.getButton(/^PETG/).click();
    },
  },
];
