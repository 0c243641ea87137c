import { openLink } from '../../dev/driver/automationFlows';
import { openModel } from './support/openModel';

async function openLinkOverTypedNote() {
  const app = await openModel();
  await app.getButton('Log print').click();
  await app.getField('Note').fill('Too much stringing');
  await openLink(app, 'meshfolio://search?query=cube');
  return app;
}

it('asks before a link closes a print form with typed text', async () => {
  const app = await openLinkOverTypedNote();
  await app.getButton('Keep editing').click();
  await expect(app.getField('Note')).toHaveValue('Too much stringing');
});

it('follows the link once the text is discarded', async () => {
  const app = await openLinkOverTypedNote();
  await app.getButton('Discard').click();
  await expect(app.getField('Search models')).toHaveValue('cube');
});
