import type { AppDriver } from './appDriver';

// Unless noted, these flows start and end on the Settings screen.

export async function toggleSync(app: AppDriver): Promise<void> {
  await app.page.getByRole('switch', { name: 'Sync across devices' }).click();
}

export async function enableSync(app: AppDriver): Promise<void> {
  await toggleSync(app);
  await app.getText(/^Last synced/).waitFor();
  await app.getText('Up to date').waitFor();
}

export async function syncNow(app: AppDriver): Promise<void> {
  const pullReply = app.page.waitForResponse(/\/sync\/pull/);
  await app.getButton('Sync now').click();
  await pullReply;
  await app.getText('Up to date').waitFor();
}

/** Signs the device in to another cloud account, or out with null. Works on any screen. */
export async function switchCloudAccount(
  app: AppDriver,
  accountId: string | null,
): Promise<void> {
  await app.page.evaluate(value => {
    window.device.services.identityProvider.accountId = value;
  }, accountId);
  await app.returnToForeground();
}
