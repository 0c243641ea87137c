import { getCard, openScope } from '../../driver/browseFlows';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'launch-failure',
    catalog: 'empty',
    async show(app) {
      await app.getText('No libraries yet').waitFor();
      await app.page.evaluate(async () => {
        const { executeSql } = window.device.services.sqlDriver;
        await executeSql('pragma user_version = 999', [], 'write');
        await executeSql('create table from_newer_release (id)', [], 'write');
      });
      await app.restartApp();
      await app.getButton('Try again').waitFor();
    },
  },
  {
    name: 'crash',
    catalog: 'sample',
    expectedProblem: /The clock is unavailable/,
    async show(app) {
      await openScope(app, 'Favorites');
      await app.page.evaluate(() => {
        window.device.services.clock.getNowMs = () => {
          throw new Error('The clock is unavailable');
        };
      });
      await getCard(app, 'Impeller').click();
      await app.getButton('Show details').click();
    },
  },
];
