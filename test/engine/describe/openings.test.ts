import { classifyOpenings } from '../../../engine/describe/openings';
import { findHoles, findIslands } from '../../../engine/describe/regions';

it('does not count a gap of one column as an opening of its own', () => {
  const rows = [
    '.........',
    '.#######.',
    '.#...###.',
    '.#...###.',
    '.#...###.',
    ...Array(8).fill('.####.##.'),
    '.#######.',
    '.........',
  ];
  const pixels = Uint8Array.from(rows.join(''), cell => Number(cell === '#'));
  const mask = { width: rows[0].length, height: rows.length, pixels };

  const { roundCount, otherCount, isCountPartial } = classifyOpenings(
    findHoles(mask),
    findIslands(mask)[0],
  );

  expect([roundCount + otherCount, isCountPartial]).toEqual([1, true]);
});
