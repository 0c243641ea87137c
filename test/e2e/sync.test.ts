import { randomUUID } from 'node:crypto';
import {
  createLibrary,
  getCard,
  getScopeRow,
  openScope,
  openTab,
} from '../../dev/driver/browseFlows';
import {
  chooseItemAction,
  importDirectory,
  openItem,
} from '../../dev/driver/flows';
import {
  enableSync,
  switchCloudAccount,
  syncNow,
  toggleSync,
} from '../../dev/driver/syncFlows';
import { createBoxStl } from '../support/modelFiles';
import { openApp } from './support/app';

const SIGN_IN_BANNER = 'Sign in to your cloud account to sync';

/** Ends on the Libraries screen. */
async function openSyncedApp(account = randomUUID(), appOptions = {}) {
  const app = await openApp({ query: { account }, ...appOptions });
  await openTab(app, 'Settings');
  await enableSync(app);
  await openTab(app, 'Libraries');
  return app;
}

function waitForPush(app, text) {
  return app.page.waitForResponse(
    response =>
      response.url().endsWith('/sync/push') &&
      response.request().postData().includes(text),
  );
}

it('acceptance check 9: a library created on one device appears on the other within a minute', async () => {
  const account = randomUUID();
  const first = await openSyncedApp(account);
  const second = await openSyncedApp(account);

  await createLibrary(first, 'Parts');

  // The second device gets no input, so only its periodic pull can fetch the library.
  await getScopeRow(second, 'Parts').waitFor({ timeout: 60_000 });
  await expect(getScopeRow(second, 'Parts')).toBeVisible();
});

describe('an edit made offline', () => {
  let app;

  beforeAll(async () => {
    app = await openSyncedApp(randomUUID(), { isShared: true });
    await app.setOffline(true);
    await createLibrary(app, 'Gifts');
  });

  it('shows "Sync pending"', async () => {
    await expect(app.getText('Sync pending').first()).toBeVisible();
  });

  it('is pushed on reconnect', async () => {
    const push = waitForPush(app, 'Gifts');
    await app.setOffline(false);

    expect((await push).status()).toBe(200);
    await expect(app.getText('Sync pending').first()).toBeHidden();
  });
});

describe('an item with an uploaded copy, on a second device', () => {
  const account = randomUUID();
  const cube = createBoxStl();
  let second;

  beforeAll(async () => {
    const first = await openSyncedApp(account, { isShared: true });
    await first.writeFiles({ '/Models/cube.stl': cube });
    await importDirectory(first, '/Models', 'Parts');
    await first.waitForAnalysis();
    await openItem(first, 'cube');
    await chooseItemAction(first, 'Copy to cloud folder');
    const push = waitForPush(first, '"uploadedCopyHash":"');
    await first.getButton(/^Upload copy/).click();
    await push;
  });

  beforeEach(async () => {
    second = await openSyncedApp(account);
    await openScope(second, 'Missing files');
  });

  it('has its thumbnail', async () => {
    await expect(
      getCard(second, 'cube').getByTestId('thumbnail'),
    ).toBeVisible();
  });

  it('has its measurements', async () => {
    await openItem(second, 'cube');

    await expect(second.getText('20 × 20 × 20 mm')).toBeVisible();
  });

  it('is linked by downloading the copy', async () => {
    await openItem(second, 'cube');
    await second.getButton('Find file').click();
    await second.writeFiles({ '/Saved/notes.txt': '' });
    await second.answerPicker(['/Saved']);

    await second.getButton(/^Download copy/).click();

    await expect(second.getText('File found')).toBeVisible();
    expect(await second.readFile('/Saved/cube.stl')).toEqual(cube);
  });
});

describe('after a switch to another cloud account', () => {
  let app;

  beforeAll(async () => {
    app = await openSyncedApp(randomUUID(), { isShared: true });
    await createLibrary(app, 'Tools');
    await switchCloudAccount(app, randomUUID());
  });

  it('pauses', async () => {
    await expect(app.getText(SIGN_IN_BANNER).first()).toBeVisible();
  });

  it('uploads to that account once the user confirms', async () => {
    await app.getButton('Sign in').click();
    await expect(app.getText('Sync with a different account?')).toBeVisible();

    const push = waitForPush(app, 'Tools');
    await app.getButton('Upload to this account').click();

    expect((await push).status()).toBe(200);
  });
});

it('pauses the other device after "Delete synced data"', async () => {
  const account = randomUUID();
  const first = await openSyncedApp(account);
  const second = await openSyncedApp(account);
  await openTab(first, 'Settings');

  await first.getButton('Delete synced data').click();
  await first.getButton('Delete from server').click();
  await expect(
    first.getText('Synced data deleted. Sync is off.'),
  ).toBeVisible();
  await second.returnToForeground();

  await expect(second.getText(SIGN_IN_BANNER).first()).toBeVisible();
});

it('makes no request once sync is off', async () => {
  const app = await openSyncedApp();
  await openTab(app, 'Settings');
  await syncNow(app);
  const revocation = app.page.waitForResponse(/device-token/);
  await toggleSync(app);
  await revocation;
  const urls = [];
  app.page.on('request', request => urls.push(request.url()));

  await openTab(app, 'Libraries');
  await createLibrary(app, 'Gifts');
  await app.returnToForeground();
  await app.restartApp();
  await expect(getScopeRow(app, 'Gifts')).toBeVisible();

  expect(urls.filter(url => /sync-server|test-issuer/.test(url))).toEqual([]);
});
