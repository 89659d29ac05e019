import { GEAR, KEEPSAKES, selectWornGear, WARDROBES } from '..';

describe('GEAR', () => {
  it('has unique ids', () => {
    expect(new Set(GEAR.map(({ id }) => id)).size).toBe(GEAR.length);
  });

  it('has a keepsake for each world', () => {
    expect([...KEEPSAKES.keys()]).toEqual([...WARDROBES.keys()]);
  });
});

describe('selectWornGear', () => {
  it('keeps the last piece for each slot', () => {
    const wornGear = selectWornGear(['goggles', 'dojo-cat', 'golden-laurel']);
    expect(wornGear.map(({ id }) => id)).toEqual(['golden-laurel', 'dojo-cat']);
  });

  it('skips an unknown id', () => {
    expect(selectWornGear(['unknown'])).toEqual([]);
  });
});
