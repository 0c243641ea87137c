import type { AppDriver } from './appDriver';

// These flows start and end on the Settings screen.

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
