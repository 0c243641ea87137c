import { openApp } from './support/app';

const LANDSCAPE = { width: 844, height: 390 };

it('keeps a full-height sheet on screen after a rotation', async () => {
  const app = await openApp();
  await app.getButton('New library').click();
  // A trial click waits for the opening animation to end.
  await app.getButton('Create library').click({ trial: true });

  await app.page.setViewportSize(LANDSCAPE);

  const isInUpperHalf = await app.page.waitForFunction(() => {
    const { top } = document
      .querySelector('[role=dialog]')!
      .getBoundingClientRect();
    return top > 0 && top < innerHeight / 2;
  });
  expect(await isInUpperHalf.jsonValue()).toBe(true);
});
