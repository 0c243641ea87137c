import { openModel } from './support/openModel';

it('names the invalid fields beside the Save button', async () => {
  const app = await openModel();
  await app.getButton('Log print').click();
  await app.getField('Printer').fill('P1');

  await app.getButton('Save').click();

  await expect(
    app.getText('Not saved yet. Check: Filament, Quality'),
  ).toBeVisible();
});
