import { syncRecordSchema } from '../../contracts/records';

const tag = {
  type: 'tag',
  id: '0b9f6f6e-7d0c-4c8e-9a53-2f1f0f6f1a11',
  name: 'Calibration',
  color: 'blue',
  updatedAt: '2027-01-10T10:00:00.000Z',
  deleted: false,
};

it('accepts a tag record', () => {
  expect(syncRecordSchema.parse(tag)).toEqual(tag);
});

it('names the field of an unknown tag color', () => {
  const { error } = syncRecordSchema.safeParse({ ...tag, color: 'mauve' });

  expect(error.issues[0].path).toEqual(['color']);
});
