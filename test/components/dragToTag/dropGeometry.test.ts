import { getAutoScrollStep, isOver } from '@/components/dragToTag/dropGeometry';

const row = { x: 0, y: 100, width: 400, height: 50 };

describe('isOver', () => {
  const chip = { x: 100, y: 100, width: 80, height: 44 };

  it('accepts a point slightly below the chip', () => {
    expect(isOver(chip, { x: 140, y: 155 })).toBe(true);
  });

  it('rejects a point over the next chip', () => {
    expect(isOver(chip, { x: 190, y: 120 })).toBe(false);
  });
});

describe('getAutoScrollStep', () => {
  it('is 0 in the middle of the row', () => {
    expect(getAutoScrollStep(row, { x: 200, y: 120 })).toBe(0);
  });

  it('is negative near the left edge', () => {
    expect(getAutoScrollStep(row, { x: 10, y: 120 })).toBeLessThan(0);
  });

  it('grows toward the right edge', () => {
    expect(getAutoScrollStep(row, { x: 395, y: 120 })).toBeGreaterThan(
      getAutoScrollStep(row, { x: 370, y: 120 }),
    );
  });

  it('is 0 while the point is over the grid', () => {
    expect(getAutoScrollStep(row, { x: 395, y: 400 })).toBe(0);
  });
});
