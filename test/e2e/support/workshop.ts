import { importDirectory } from '../../../dev/driver/flows';
import {
  createBoxStl,
  createRepeatedObjectThreeMf,
} from '../../support/modelFiles';
import { openApp } from './app';

/** Opens the grid of a "Workshop" library: bracket.stl, hook.3mf, and two parts in Arm/. */
export async function openWorkshop(options = {}) {
  const app = await openApp(options);
  await app.writeFiles({
    '/Models/bracket.stl': createBoxStl(10),
    '/Models/hook.3mf': createRepeatedObjectThreeMf(),
    '/Models/Arm/part 2.stl': createBoxStl(20),
    '/Models/Arm/part 10.stl': createBoxStl(30),
  });
  await importDirectory(app, '/Models', 'Workshop');
  return app;
}
