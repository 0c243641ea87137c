import { createPrintFormSchema } from '../../contracts/printForm';

const schema = createPrintFormSchema('2027-01-10');
const values = {
  printer: 'P1',
  filament: 'PETG',
  quality: 4,
  printedOn: '2027-01-10',
  note: '',
};

function getInvalidFields(overrides) {
  const { error } = schema.safeParse({ ...values, ...overrides });
  return error?.issues.map(issue => issue.path[0]);
}

it('accepts a print dated today', () => {
  expect(schema.parse(values)).toEqual(values);
});

it('trims the printer name', () => {
  expect(schema.parse({ ...values, printer: ' P1 ' }).printer).toBe('P1');
});

it('rejects a print date in the future', () => {
  expect(getInvalidFields({ printedOn: '2027-01-11' })).toEqual(['printedOn']);
});

it('rejects a date that does not exist', () => {
  expect(getInvalidFields({ printedOn: '2026-02-30' })).toEqual(['printedOn']);
});

it.each(['printer', 'filament'])('rejects a blank %s', field => {
  expect(getInvalidFields({ [field]: '  ' })).toEqual([field]);
});

it.each([0, 6])('rejects quality %d', quality => {
  expect(getInvalidFields({ quality })).toEqual(['quality']);
});
