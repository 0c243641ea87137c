import type { AppDriver } from '../../driver/appDriver';
import { openFileWithApp } from '../../driver/automationFlows';
import { getLiveModel } from '../../driver/viewerFlows';
import { writeStl } from '../../sampleCatalog/fileWriters';
import { createImpeller } from '../../sampleCatalog/models/printerParts';
import type { Scene } from '../scene';

async function shareFile(
  app: AppDriver,
  fileName: string,
  content: Uint8Array | string,
): Promise<void> {
  await app.writeFiles({ [`/Mail/${fileName}`]: content });
  await openFileWithApp(app, `/Mail/${fileName}`);
}

async function shareImpeller(app: AppDriver): Promise<void> {
  await shareFile(app, 'Impeller.stl', writeStl(createImpeller()));
  await getLiveModel(app).waitFor();
}

export const scenes: Scene[] = [
  { name: 'quick-preview', catalog: 'empty', show: shareImpeller },
  {
    name: 'quick-preview-temporary-access',
    catalog: 'empty',
    async show(app) {
      await shareImpeller(app);
      await app.getButton('Add to catalog').click();
      await app.getText('Save a copy').waitFor();
    },
  },
  {
    name: 'quick-preview-add',
    catalog: 'sample',
    async show(app) {
      const path = '/Downloads/Pump impeller.stl';
      await app.writeFiles({ [path]: writeStl(createImpeller()) });
      await openFileWithApp(app, path, { isPersistable: true });
      await app.getButton('Add to catalog').click();
      await app.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'quick-preview-damaged',
    catalog: 'empty',
    async show(app) {
      await shareFile(app, 'Bracket.stl', '<!doctype html><title>Sign in');
      await app.getButton('Go back').waitFor();
    },
  },
  {
    name: 'quick-preview-unsupported',
    catalog: 'empty',
    async show(app) {
      await shareFile(app, 'Printer manual.pdf', '%PDF');
      await app.getText('This isn’t a 3D model').waitFor();
    },
  },
];
