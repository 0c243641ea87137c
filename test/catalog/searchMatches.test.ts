import fc from 'fast-check';
import { createSnippet, findMatchRanges } from '@/catalog/searchMatches';
import { foldSearchText, foldText } from '@/catalog/textKeys';

const sliceRanges = (text, ranges) =>
  ranges.map(({ start, end }) => text.slice(start, end));

describe('findMatchRanges', () => {
  it.each([
    ['Gear and GEAR', 'gear', ['Gear', 'GEAR']],
    ['Cafe\u0301 cup', 'café', ['Cafe\u0301']],
    ['Große Düse', 'duse', ['Düse']],
    ['Straße', 's', ['S', 'ß']],
    ['😀 ﬁn', 'in', ['ﬁn']],
    ['\u1100\u1161\u11a8 a', '각', ['\u1100\u1161\u11a8']],
    ['a.*b', '.*', ['.*']],
    ['gear', ' ', []],
  ])('highlights %s for %s', (text, searchText, expectedParts) => {
    expect(sliceRanges(text, findMatchRanges(text, searchText))).toEqual(
      expectedParts,
    );
  });

  it('highlights text that the search would match', () => {
    const text = fc.string({ unit: 'grapheme', maxLength: 6 });
    fc.assert(
      fc.property(text, text, text, (prefix, searchText, suffix) => {
        const needle = foldSearchText(searchText);
        fc.pre(needle !== '');
        const name = `${prefix} ${searchText} ${suffix}`;
        const [part] = sliceRanges(name, findMatchRanges(name, searchText));
        expect(foldText(part)).toContain(needle);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('createSnippet', () => {
  it('returns null without a match', () => {
    expect(createSnippet('Print slowly', 'brim')).toBeNull();
  });

  it('returns short notes whole, on one line', () => {
    expect(createSnippet('Use a\nbrim', 'brim')).toEqual({
      text: 'Use a brim',
      ranges: [{ start: 6, end: 10 }],
    });
  });

  it('starts at a word shortly before the match', () => {
    const notes = `${'filler '.repeat(20)}brim${' filler'.repeat(20)}`;
    expect(createSnippet(notes, 'brim')?.text).toMatch(
      /^…filler filler brim .*…$/,
    );
  });

  it('does not split a surrogate pair', () => {
    const notes = `${'😀'.repeat(30)}-brim-${'😀'.repeat(60)}`;
    expect(createSnippet(notes, 'brim')?.text).toMatch(/^…😀+-brim-😀+…$/u);
  });
});
