import { createTag, dragCardToTag } from '../../dev/driver/browseFlows';
import { openWorkshop } from './support/workshop';

it('keeps the tab bar uncovered while a toast appears', async () => {
  const app = await openWorkshop();
  await createTag(app, 'Gift');
  const coveredFrameCount = app.page
    .getByRole('tab', { name: 'Search' })
    .evaluate(async tab => {
      const { x, y, width, height } = tab.getBoundingClientRect();
      let frameCount = 0;
      for (let toastFrameCount = 0; toastFrameCount < 20;) {
        await new Promise(requestAnimationFrame);
        if (document.body.textContent.includes('Undo')) {
          toastFrameCount++;
          const topElement = document.elementFromPoint(
            x + width / 2,
            y + height / 2,
          );
          frameCount += tab.contains(topElement) ? 0 : 1;
        }
      }
      return frameCount;
    });

  await dragCardToTag(app, 'hook', 'Gift');

  expect(await coveredFrameCount).toBe(0);
});
