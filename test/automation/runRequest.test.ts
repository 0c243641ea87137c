import { runRequest } from '@/automation/runRequest';
import { editItems } from '@/catalog/items';
import { listLibraries } from '@/catalog/libraries';
import { listPrints } from '@/catalog/prints';
import { saveEdits } from '@/catalog/writeRecords';
import { openTestCatalog } from '../fakes/catalog';
import { FakeClock } from '../fakes/clock';
import { buildItem, buildLibrary } from '../fakes/records';

const hook = buildItem({ name: 'Café hook' });
const library = buildLibrary({ name: 'Parts' });
const printValues = { printer: 'P1', filament: 'PETG', quality: 4 };
const clock = new FakeClock();
let catalog;

function runIntent(action) {
  return runRequest(
    { kind: 'intent', action },
    { catalog, clock, libraryIcon: 'box' },
  );
}

function runLink(path) {
  return runRequest(
    { kind: 'link', url: `meshfolio://${path}` },
    { catalog, clock, libraryIcon: 'box' },
  );
}

async function listLibraryNames() {
  return (await listLibraries(catalog)).map(({ name }) => name);
}

beforeEach(async () => {
  catalog = await openTestCatalog(clock);
  await catalog.write(async tx => {
    await saveEdits(tx, 'library', [library]);
    await saveEdits(tx, 'item', [
      hook,
      buildItem({ name: 'Gear' }),
      buildItem({ name: 'gear' }),
    ]);
  });
});

describe('item lookup', () => {
  it('finds an item by its ID', async () => {
    expect(await runIntent({ type: 'openItem', item: hook.id })).toEqual({
      kind: 'item',
      itemId: hook.id,
    });
  });

  it('ignores case and accents in a name', async () => {
    expect(await runLink('open?item=CAFE+HOOK')).toEqual({
      kind: 'item',
      itemId: hook.id,
    });
  });

  it('opens search for an unknown name', async () => {
    expect(await runLink('open?item=hook')).toEqual({
      kind: 'search',
      searchText: 'hook',
    });
  });

  it('opens search for an ambiguous name', async () => {
    expect(await runLink('open?item=Gear')).toEqual({
      kind: 'search',
      searchText: 'Gear',
    });
  });

  it('refuses the ID of a deleted item', async () => {
    await editItems(catalog, [hook.id], { kind: 'delete' });
    await expect(runLink(`open?item=${hook.id}`)).rejects.toThrow(
      'That model is not in your catalog.',
    );
  });
});

describe('logPrint', () => {
  it('saves the print of a complete intent with the current date', async () => {
    await runIntent({ type: 'logPrint', item: hook.id, ...printValues });
    expect(await listPrints(catalog, hook.id)).toMatchObject([
      { ...printValues, printedOn: '2026-06-15' },
    ]);
  });

  it('prefills the form with the values of an incomplete intent', async () => {
    expect(
      await runIntent({ type: 'logPrint', item: hook.id, printer: 'P1' }),
    ).toEqual({
      kind: 'printForm',
      itemId: hook.id,
      prefill: { printer: 'P1' },
    });
  });

  it('prefills the form with the values of a print that fails to save', async () => {
    catalog.write = () => Promise.reject(new Error('disk I/O error'));
    expect(
      await runIntent({ type: 'logPrint', item: hook.id, ...printValues }),
    ).toMatchObject({ kind: 'printForm', prefill: printValues });
  });

  it('saves nothing for a complete link', async () => {
    await runLink(
      `log-print?item=${hook.id}&printer=P1&filament=PLA&quality=4`,
    );
    expect(await listPrints(catalog, hook.id)).toEqual([]);
  });

  it('says that nothing was logged when the name is ambiguous', async () => {
    const result = await runIntent({
      type: 'logPrint',
      item: 'Gear',
      ...printValues,
    });
    expect(result.notice).toMatch(/^No print was logged/);
  });
});

describe('createLibrary', () => {
  it('creates the library of an intent', async () => {
    await runIntent({ type: 'createLibrary', name: ' Gifts ' });
    expect(await listLibraryNames()).toEqual(['Parts', 'Gifts']);
  });

  it('opens the existing library when an intent repeats its name', async () => {
    expect(
      await runIntent({ type: 'createLibrary', name: 'parts' }),
    ).toMatchObject({ kind: 'library', libraryId: library.id });
  });

  it('creates nothing for a link', async () => {
    await runLink('create-library?name=Gifts');
    expect(await listLibraryNames()).toEqual(['Parts']);
  });
});

describe('importDirectory', () => {
  it('preselects the named library', async () => {
    expect(await runLink('import?library=Parts')).toEqual({
      kind: 'importSheet',
      libraryId: library.id,
    });
  });

  it('reports an unknown library', async () => {
    expect(await runLink('import?library=Toys')).toEqual({
      kind: 'importSheet',
      notice: 'That library wasn’t found. Choose another one.',
    });
  });
});
