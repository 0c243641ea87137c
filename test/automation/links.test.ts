import fc from 'fast-check';
import { InvalidRequestError } from '@/automation/actions';
import { parseLink } from '@/automation/links';

describe('parseLink', () => {
  it.each([
    ['meshfolio://search?query=gear', { type: 'search', query: 'gear' }],
    ['meshfolio://open?item=Hook', { type: 'openItem', item: 'Hook' }],
    [
      'meshfolio://convert?item=Hook&format=USDZ',
      { type: 'convertItem', item: 'Hook', format: 'usdz' },
    ],
    [
      'meshfolio://log-print?item=Hook&quality=4',
      { type: 'logPrint', item: 'Hook', quality: 4 },
    ],
    [
      'meshfolio://create-library?name=Gifts',
      { type: 'createLibrary', name: 'Gifts' },
    ],
    [
      'meshfolio://import?library=Gifts',
      { type: 'importDirectory', library: 'Gifts' },
    ],
  ])('reads %s', (url, expectedAction) => {
    expect(parseLink(url)).toMatchObject(expectedAction);
  });

  it.each([
    'MESHFOLIO://Search?query=a%20b',
    'meshfolio://search/?query=a+b',
    'meshfolio:///search?query=a+b#top',
  ])('accepts the spelling %s', url => {
    expect(parseLink(url)).toEqual({ type: 'search', query: 'a b' });
  });

  it('keeps an unescaped "=" in a value', () => {
    expect(parseLink('meshfolio://search?query=d=8')).toMatchObject({
      query: 'd=8',
    });
  });

  it('treats an empty value as absent', () => {
    expect(parseLink('meshfolio://log-print?quality=')).not.toHaveProperty(
      'quality',
    );
  });

  it('drops a path or bookmark parameter', () => {
    expect(
      parseLink('meshfolio://import?path=/Documents&bookmark=abc'),
    ).toEqual({ type: 'importDirectory', library: '' });
  });

  it('returns null for a link without an action', () => {
    expect(parseLink('meshfolio://')).toBeNull();
  });

  it.each([
    ['meshfolio://delete?type=search', 'Meshfolio doesn’t have that action.'],
    ['meshfolio://search?query=100%', 'The link is damaged or incomplete.'],
    ['meshfolio://convert?format=obj', 'The format must be STL or USDZ.'],
    [
      'meshfolio://log-print?quality=6',
      'The quality must be a whole number from 1 to 5.',
    ],
    [
      'meshfolio://log-print?quality=good',
      'The quality must be a whole number from 1 to 5.',
    ],
    [
      `meshfolio://create-library?name=${'a'.repeat(61)}`,
      'The library name can have at most 60 characters.',
    ],
  ])('refuses %s and names the cause', (url, expectedMessage) => {
    expect(() => parseLink(url)).toThrow(
      new InvalidRequestError(expectedMessage),
    );
  });

  it('returns any escaped text unchanged', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), text => {
        const url = `meshfolio://search?query=${encodeURIComponent(text)}`;
        expect(parseLink(url)).toEqual({ type: 'search', query: text.trim() });
      }),
      { seed: 1 },
    );
  });
});
