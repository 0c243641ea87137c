import { createFileMonitor } from '@/importer/fileMonitor';
import type { TestDevice } from '../fakes/device';

const GEAR_PATH = '/Models/gear.stl';

export const getGear = (device: TestDevice) => device.getItemByName('gear');

/** Imports `gear.stl` with `text` as its content and returns the item. */
export async function importGear(device: TestDevice, text = 'gear') {
  device.writeFiles({ [GEAR_PATH]: text });
  await device.importDirectory('/Models');
  return getGear(device);
}

export async function returnToForeground(device: TestDevice) {
  await createFileMonitor(device).requestCheck();
  await device.waitUntilIdle();
}

/** Replaces the content of `gear.stl` and returns the item after the next file check. */
export async function rewriteGear(device: TestDevice, text: string) {
  device.writeFiles({ [GEAR_PATH]: text });
  await returnToForeground(device);
  return getGear(device);
}
