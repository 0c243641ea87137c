import { launchChromium } from '../../../dev/chromium';
import { AppDriver, VIEWPORTS } from '../../../dev/driver/appDriver';

let browser;
const openApps: AppDriver[] = [];
const sharedApps: AppDriver[] = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const apps = openApps.splice(0);
  await Promise.all(apps.map(app => app.page.context().close()));
  expect(
    [...apps, ...sharedApps]
      .flatMap(app => app.problems.splice(0))
      .filter(({ level }) => level === 'exception'),
  ).toEqual([]);
});

afterAll(() => browser.close());

/** Opens the app on a new, empty device, which closes when the test ends, or the file if isShared. */
export async function openApp({
  viewport = 'phone',
  query = {},
  isShared = false,
  ...contextOptions
} = {}): Promise<AppDriver> {
  const context = await browser.newContext({
    viewport: VIEWPORTS[viewport],
    hasTouch: true,
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const app = new AppDriver(await context.newPage());
  (isShared ? sharedApps : openApps).push(app);
  await app.openUrl(`${process.env.PREVIEW_URL}?${new URLSearchParams(query)}`);
  return app;
}
