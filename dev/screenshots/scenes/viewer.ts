import type { AppDriver } from '../../driver/appDriver';
import { getOption, openScope } from '../../driver/browseFlows';
import { openItem } from '../../driver/flows';
import {
  holdFileReads,
  loseViewerContext,
  openLivePreview,
} from '../../driver/viewerFlows';
import type { Scene } from '../scene';

function createScene(
  name: string,
  [libraryName, itemName]: string[],
  show: (app: AppDriver) => Promise<void>,
): Scene {
  return {
    name,
    catalog: 'sample',
    async show(app) {
      await openScope(app, libraryName);
      await openItem(app, itemName);
      await show(app);
    },
  };
}

const IMPELLER = ['Printer parts', 'Impeller'];
const PROJECT = ['Toys and games', 'Stacking rings'];

export const scenes: Scene[] = [
  createScene('viewer', IMPELLER, openLivePreview),
  createScene('viewer-full-screen', IMPELLER, async app => {
    await openLivePreview(app);
    await app.getButton('Full screen').click();
  }),
  createScene('viewer-wireframe', IMPELLER, async app => {
    await openLivePreview(app);
    await getOption(app, 'Wireframe').click();
  }),
  createScene('viewer-options', IMPELLER, async app => {
    await openLivePreview(app);
    await app.getButton('Top view').click();
    await app.getButton('Preview options').click();
  }),
  createScene('viewer-plate', PROJECT, openLivePreview),
  createScene('viewer-plate-choice', PROJECT, async app => {
    await openLivePreview(app);
    await app.getButton(/^Choose plate/).click();
  }),
  createScene('viewer-loading', IMPELLER, async app => {
    await holdFileReads(app);
    await app.getButton('Open preview').click();
  }),
  createScene('viewer-canceled', IMPELLER, async app => {
    await holdFileReads(app);
    await app.getButton('Open preview').click();
    await app.getButton('Cancel').click();
  }),
  createScene('viewer-interrupted', IMPELLER, async app => {
    await openLivePreview(app);
    await loseViewerContext(app);
  }),
  createScene('viewer-unsupported-format', ['Home', 'Mountain relief'], app =>
    app.getButton('Open preview').click(),
  ),
];
