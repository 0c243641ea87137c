import { explainMatch } from '@/components/search/explainMatch';

function listMatches({ text, ranges }) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

it('highlights the matching characters of a tag', () => {
  expect(
    listMatches(explainMatch('', ['Gift', 'Calibration'], 'cali')),
  ).toEqual(['Cali']);
});

it('does not highlight the "Tag" prefix', () => {
  expect(listMatches(explainMatch('', ['Vintage'], 'tag'))).toEqual(['tag']);
});

it('quotes the notes when no tag matches', () => {
  expect(explainMatch('Recalibrate first', ['Gift'], 'cali').text).toBe(
    'Recalibrate first',
  );
});

it('returns null when neither matches', () => {
  expect(explainMatch('Sand it', ['Gift'], 'cali')).toBeNull();
});
