import { findBundleProblems } from '../../scripts/checkNative/bundleContents';

it.each(['dev/standIns/mapStorage.ts', 'test/fakes/clock.ts'])(
  'rejects %s in the bundle',
  path => {
    expect(findBundleProblems([{ path, source: '' }])).toEqual([
      `${path} must not be in the app's bundle`,
    ]);
  },
);

it.each([
  'new TextDecoder()',
  'names.toSorted()',
  'signal.throwIfAborted()',
  'new Intl.PluralRules()',
  'itemsById.values().map(getName)',
])('rejects %s in app code', source => {
  expect(findBundleProblems([{ path: 'src/a.ts', source }])).toEqual([
    expect.stringContaining('which Hermes lacks'),
  ]);
});

it('rejects a missing built-in in a library that was not reviewed for it', () => {
  const module = {
    path: 'node_modules/uuid/a.js',
    source: 'new TextDecoder()',
  };
  expect(findBundleProblems([module])).toHaveLength(1);
});

it('accepts a reviewed use in a library', () => {
  const module = {
    path: 'node_modules/uuid/a.js',
    source: 'crypto.randomUUID',
  };
  expect(findBundleProblems([module])).toEqual([]);
});

it('ignores comments', () => {
  const module = {
    path: 'src/a.ts',
    source: '/** Hermes has no TextDecoder. */',
  };
  expect(findBundleProblems([module])).toEqual([]);
});
