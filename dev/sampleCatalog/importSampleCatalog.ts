import { subDays } from 'date-fns/subDays';
import type { TagColor } from '@contracts/records';
import { DEFAULT_MATERIAL } from '@contracts/materials';
import { openCatalog, type Catalog } from '@/catalog/catalog';
import { editItem, editItems, type ItemPatch } from '@/catalog/items';
import { createLibrary, listLibraries } from '@/catalog/libraries';
import { createPrint } from '@/catalog/prints';
import { listRecords } from '@/catalog/records';
import { createTag } from '@/catalog/tags';
import { createAnalysisQueue } from '@/importer/analysisQueue';
import { createImporter } from '@/importer/importer';
import type { Services } from '@/platform/services';
import { toCalendarDate } from '@/utils/calendarDate';
import type { VirtualFileSystem } from '../standIns/virtualFileSystem';
import { generateSampleFiles } from './sampleFiles';

const ROOT_PATH = '/Cloud Drive/3D models';

const ICON_BY_LIBRARY_NAME = {
  'Printer parts': 'wrench',
  Workshop: 'hammer',
  Home: 'house',
  'Toys and games': 'puzzle',
};

const TAGS: { name: string; color: TagColor; itemNames: string[] }[] = [
  {
    name: 'Calibration',
    color: 'blue',
    itemNames: ['Calibration cube', 'Bolt and nut'],
  },
  {
    name: 'Gift',
    color: 'pink',
    itemNames: ['Twisted vase', 'Rocket', 'Stacking rings'],
  },
  {
    name: 'PETG',
    color: 'orange',
    itemNames: ['Impeller', 'Shelf bracket', 'Wall hook', 'Spur gear'],
  },
  {
    name: 'No supports',
    color: 'teal',
    itemNames: ['Impeller', 'Twisted vase', 'Parts bin'],
  },
];

const PATCH_BY_ITEM_NAME: Record<string, ItemPatch> = {
  Impeller: {
    rating: 5,
    favorite: true,
    notes: 'Four walls and 40% infill. Ream the bore before pressing it on.',
  },
  'Herringbone gear': { rating: 5 },
  'Spur gear': { rating: 4 },
  'Threaded knob': {
    rating: 3,
    notes: 'Print the calibration cube first: the thread is tight.',
  },
  'Twisted vase': {
    rating: 5,
    favorite: true,
    notes: 'Vase mode with a 0.6 mm nozzle.',
  },
  'Planetary gears': { rating: 4, favorite: true },
  'Wall hook': { rating: 4 },
};

const PRINTS = [
  {
    itemName: 'Impeller',
    dayCount: 13,
    printer: 'Mini',
    filament: 'PLA',
    quality: 3,
    note: 'Stringing between the blades.',
  },
  {
    itemName: 'Twisted vase',
    dayCount: 6,
    printer: 'Mini',
    filament: 'Silk PLA',
    quality: 5,
    note: '',
  },
  {
    itemName: 'Calibration cube',
    dayCount: 2,
    printer: 'P1',
    filament: 'PETG',
    quality: 4,
    note: '',
  },
  {
    itemName: 'Impeller',
    dayCount: 0,
    printer: 'P1',
    filament: 'PETG',
    quality: 5,
    note: '',
  },
];

async function annotateItems(catalog: Catalog): Promise<void> {
  const items = await catalog.read(db => listRecords(db, 'item'));
  const getItemId = (name: string) =>
    items.find(item => item.name === name)!.id;

  for (const { itemNames, ...input } of TAGS) {
    const tag = await createTag(catalog, input);
    await editItems(catalog, itemNames.map(getItemId), {
      kind: 'addTag',
      tagId: tag.id,
    });
  }
  for (const [name, patch] of Object.entries(PATCH_BY_ITEM_NAME)) {
    await editItem(catalog, getItemId(name), patch);
  }
  for (const { itemName, dayCount, ...input } of PRINTS) {
    const printedOn = toCalendarDate(
      subDays(catalog.clock.getNowMs(), dayCount),
    );
    await createPrint(catalog, {
      ...input,
      printedOn,
      itemId: getItemId(itemName),
    });
  }
}

/** Scans the sample files into an empty catalog. The app's analysis queue measures them at launch. */
export async function importSampleCatalog(
  services: Services,
  fileSystem: VirtualFileSystem,
): Promise<void> {
  const catalog = await openCatalog(services);
  if ((await listLibraries(catalog)).length > 0) {
    return;
  }
  for (const { path, bytes } of await generateSampleFiles()) {
    fileSystem.writeFile(`${ROOT_PATH}/${path}`, bytes);
  }

  const context = { ...services, catalog };
  const importer = createImporter(
    context,
    createAnalysisQueue(context, reportError),
  );
  for (const [name, icon] of Object.entries(ICON_BY_LIBRARY_NAME)) {
    const library = await createLibrary(catalog, { name, icon });
    await importer.startImport({
      source: {
        kind: 'directory',
        document: fileSystem.grantAccess(`${ROOT_PATH}/${name}`),
      },
      libraryId: library.id,
      densityGcm3: DEFAULT_MATERIAL.densityGcm3,
    });
  }
  await annotateItems(catalog);
}
