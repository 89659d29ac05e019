import { placePath, samplePath, taperLines } from '../pathData';

describe('placePath', () => {
  it('scales and rotates before it translates', () => {
    expect(placePath('M0 0L10 0', [100, 50], 90, 2)).toBe('M100 50L100 70');
  });
});

describe('taperLines', () => {
  it('keeps the ends and offsets the control points by half the width', () => {
    expect(taperLines('M0 0Q10 0 20 0', 4)).toBe('M0 0Q10 -2 20 0L20 0Q10 2 0 0Z');
  });
});

describe('samplePath', () => {
  it('keeps the spacing across a corner', () => {
    const points = samplePath('M0 0L10 0L10 10', 7).map(({ point }) => point.map(Math.round));
    expect(points).toEqual([
      [0, 0],
      [7, 0],
      [10, 4],
    ]);
  });
});
