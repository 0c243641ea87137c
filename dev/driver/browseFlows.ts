import type { Locator } from 'playwright-core';
import type { AppDriver } from './appDriver';

/** Matches a label such as "Parts, 3 models" by its first part. */
function matchLabelStart(name: string): RegExp {
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}, `);
}

/** Returns the row of a library or a smart list, on the Libraries screen or in the sidebar. */
export function getScopeRow(app: AppDriver, name: string): Locator {
  return app.getButton(matchLabelStart(name));
}

/** Returns the cards or results of the current screen; an inactive tab stays in the page. */
export function getCards(app: AppDriver): Locator {
  return app.page
    .locator('[data-testid="entry"]:not([aria-hidden="true"] *)')
    .filter({ visible: true });
}

/** Returns the card or search result of an item or a stack, also in select mode. */
export function getCard(app: AppDriver, name: string): Locator {
  return getCards(app).and(app.page.getByLabel(matchLabelStart(name)));
}

export function getOption(app: AppDriver, name: string | RegExp): Locator {
  const options = { name, exact: true };
  return app.page
    .getByRole('checkbox', options)
    .or(app.page.getByRole('radio', options));
}

/** Returns the names on the rendered cards or results, in reading order. */
export function listCardNames(app: AppDriver): Promise<string[]> {
  return getCards(app).evaluateAll(cards =>
    cards
      .map(card => ({
        name: card.ariaLabel!.split(', ')[0],
        box: card.getBoundingClientRect(),
      }))
      .sort(
        (left, right) =>
          Math.round(left.box.y - right.box.y) || left.box.x - right.box.x,
      )
      .map(card => card.name),
  );
}

export async function openTab(
  app: AppDriver,
  name: 'Libraries' | 'Search' | 'Settings',
): Promise<void> {
  await app.page.getByRole('tab', { name, exact: true }).click();
}

export async function openScope(app: AppDriver, name: string): Promise<void> {
  await getScopeRow(app, name).click();
  await app.getButton('Grid options').waitFor();
}

export async function chooseGridOption(
  app: AppDriver,
  name: string,
): Promise<void> {
  await app.getButton('Grid options').click();
  await app.getButton(new RegExp(`^${name}`)).click();
  await waitForSheetToClose(app);
}

export async function waitForSheetToClose(app: AppDriver): Promise<void> {
  // A closing sheet overlaps the one that replaces it.
  await app.page.getByRole('dialog').first().waitFor({ state: 'hidden' });
}

export async function createLibrary(
  app: AppDriver,
  name: string,
): Promise<void> {
  await app.getButton('New library').click();
  await app.getField('Name').fill(name);
  await app.getButton('Create library').click();
  await waitForSheetToClose(app);
}

/** Creates a tag with the grid's "New tag" chip. */
export async function createTag(app: AppDriver, name: string): Promise<void> {
  await app.getButton('New tag').click();
  await app.getField('Name').fill(name);
  await app.getButton('Create tag').click();
  await waitForSheetToClose(app);
}

/** Holds a card until it lifts, and leaves the pointer down. */
export async function liftCard(app: AppDriver, name: string): Promise<void> {
  await getCard(app, name).hover();
  await app.page.mouse.down();
  await app.getText('Drag onto a tag').waitFor();
}

export async function movePointerTo(
  app: AppDriver,
  target: Locator,
): Promise<void> {
  const box = (await target.boundingBox())!;
  await app.page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, {
    steps: 4,
  });
}

export async function dragCardToTag(
  app: AppDriver,
  name: string,
  tagName: string,
): Promise<void> {
  await getOption(app, tagName).scrollIntoViewIfNeeded();
  await liftCard(app, name);
  await movePointerTo(app, getOption(app, tagName));
  await app.getText(`Add “${tagName}”`).waitFor();
  await app.page.mouse.up();
}

export async function swipeLeft(app: AppDriver, row: Locator): Promise<void> {
  await row.hover();
  const box = (await row.boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(box.x, box.y + box.height / 2, { steps: 8 });
  await app.page.mouse.up();
}
