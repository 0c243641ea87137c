import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { ACTION_TIMEOUT_MS } from '../../../dev/driver/appDriver';
import { listCardNames } from '../../../dev/driver/browseFlows';

// Each matcher waits for its condition, so none can be negated with `.not`.

const POLL_INTERVAL_MS = 50;

async function createFailure(page, reason) {
  const screen = await page.locator('#root').ariaSnapshot();
  return {
    pass: false,
    message: () => `${reason}\nThe screen shows:\n${screen}`,
  };
}

async function waitForState(locator, state) {
  try {
    await locator.waitFor({ state });
    return { pass: true, message: () => `${locator} is ${state}` };
  } catch (error) {
    return createFailure(locator.page(), error.message);
  }
}

async function waitForValue(page, readValue, expected) {
  const deadlineMs = Date.now() + ACTION_TIMEOUT_MS;
  for (;;) {
    const received = await readValue();
    const comparison = `Expected ${JSON.stringify(expected)}, received ${JSON.stringify(received)}`;
    if (isDeepStrictEqual(received, expected)) {
      return { pass: true, message: () => comparison };
    }
    if (Date.now() > deadlineMs) {
      return createFailure(page, comparison);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

expect.extend({
  toBeVisible: locator => waitForState(locator, 'visible'),
  toBeHidden: locator => waitForState(locator, 'hidden'),
  toHaveValue: (field, text) =>
    waitForValue(field.page(), () => field.inputValue(), text),
  /** The current screen shows exactly these cards, in this order. */
  toShowCards: (app, names) =>
    waitForValue(app.page, () => listCardNames(app), names),
});
