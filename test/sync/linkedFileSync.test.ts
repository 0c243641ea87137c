import { updateItemFiles } from '@/catalog/itemFiles';
import { saveAnalysis } from '@/catalog/writeRecords';
import { openDevicePair, syncInOrder, TestDevice } from './support/testDevice';

let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  ({ phone, tablet } = await openDevicePair());
});

describe('an item from another device', () => {
  it('has its measurements and is missing', async () => {
    const { id } = await phone.addLinkedItem('/a.stl', 'a', { volume: 8 });
    await syncInOrder(phone, tablet);
    expect((await tablet.getRecord('item', id)).volume).toBe(8);
    expect((await tablet.getFile(id)).isMissing).toBe(true);
  });

  it('is located without a change on the first device', async () => {
    const { id } = await phone.addLinkedItem('/a.stl', 'a');
    await syncInOrder(phone, tablet);
    const before = [await phone.getRecord('item', id), await phone.getFile(id)];
    await tablet.linkFile(id, '/elsewhere/a.stl', 'a');
    await syncInOrder(tablet, phone);
    expect([
      await phone.getRecord('item', id),
      await phone.getFile(id),
    ]).toEqual(before);
  });
});

describe('a linked item whose file changed', () => {
  let itemId;

  async function saveContentHash(device: TestDevice, contentHash: string) {
    const item = await device.getRecord('item', itemId);
    await device.catalog.write(async tx => {
      await saveAnalysis(tx, [{ ...item, contentHash }]);
      await updateItemFiles(tx, [{ itemId, isQueued: false }]);
    });
  }

  beforeEach(async () => {
    const fields = { descriptionState: 'done' };
    itemId = (await phone.addLinkedItem('/a.stl', 'a', fields)).id;
    await syncInOrder(phone, tablet);
    await saveContentHash(phone, 'changed');
  });

  it('is analyzed again when a concurrent edit restores its earlier measurements', async () => {
    await tablet.editRecord('item', itemId, { rating: 5 });
    await syncInOrder(phone, tablet, phone);
    expect((await phone.getFile(itemId)).isQueued).toBe(true);
  });

  it('is not analyzed again when another device measures a different file', async () => {
    await syncInOrder(phone, tablet);
    await saveContentHash(tablet, 'different');
    await syncInOrder(tablet, phone);
    expect((await phone.getFile(itemId)).isQueued).toBe(false);
  });
});
