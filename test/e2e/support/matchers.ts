async function waitForState(locator, state) {
  try {
    await locator.waitFor({ state });
    return { pass: true, message: () => `${locator} is ${state}` };
  } catch (error) {
    const screen = await locator.page().locator('#root').ariaSnapshot();
    return {
      pass: false,
      message: () => `${error.message}\nThe screen shows:\n${screen}`,
    };
  }
}

expect.extend({
  toBeVisible: locator => waitForState(locator, 'visible'),
  toBeHidden: locator => waitForState(locator, 'hidden'),
});
