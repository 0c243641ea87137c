import { getOption } from '../../dev/driver/browseFlows';
import { logPrint } from '../../dev/driver/flows';
import { openModel } from './support/openModel';

const PRINT = { printer: 'P1', filament: 'PETG', quality: 4 };

async function openLoggedPrint() {
  const app = await openModel();
  await logPrint(app, PRINT);
  await app.getButton(/^P1 · PETG/).click();
  return app;
}

async function pickDate(app, calendarDate) {
  await app.getButton('Today').click();
  await app.getField('Date picker').fill(calendarDate);
}

it('acceptance check 8: the history gains a print dated today, and a future date is rejected', async () => {
  const app = await openModel();

  await logPrint(app, PRINT);
  await expect(app.getButton('P1 · PETG Today 4 of 5 stars')).toBeVisible();

  await app.getButton('Log print').click();
  await getOption(app, '4 stars').last().click();
  await pickDate(app, '2999-01-01');
  await app.getButton('Save').click();
  await expect(app.getText('The date can’t be in the future.')).toBeVisible();
});

it('prefills the printer and filament of the last print', async () => {
  const app = await openModel();
  await logPrint(app, PRINT);

  await app.getButton('Log print').click();

  await expect(app.getField('Printer')).toHaveValue('P1');
  await expect(app.getField('Filament')).toHaveValue('PETG');
});

it('keeps an edited date in a time zone west of UTC', async () => {
  const app = await openModel(undefined, undefined, {
    timezoneId: 'Pacific/Honolulu',
  });
  await logPrint(app, PRINT);
  await app.getButton(/^P1 · PETG/).click();

  await pickDate(app, '2024-03-01');
  await app.getButton('Save').click();

  await expect(app.getButton(/^P1 · PETG Mar 1, 2024/)).toBeVisible();
});

it('deletes a print', async () => {
  const app = await openLoggedPrint();

  await app.getButton('Delete print').click();

  await expect(app.getButton('Log print')).toBeVisible();
  await expect(app.getText('Print history')).toBeHidden();
});

it('asks before it discards typed text', async () => {
  const app = await openLoggedPrint();
  await app.getField('Note').fill('Warped corner');

  await app.getButton('Cancel').click();

  await expect(app.getText('Discard your changes?')).toBeVisible();
});
