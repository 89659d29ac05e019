import { createRandomLook, DEFAULT_HERO, heroLookSchema, READY_HEROES } from '..';

describe('heroLookSchema', () => {
  it.each(READY_HEROES)('accepts the look of $name', ({ look }) => {
    expect(heroLookSchema.parse(look)).toEqual(look);
  });

  it('names the feature whose id is unknown', () => {
    const { error } = heroLookSchema.safeParse({ ...DEFAULT_HERO.look, hairStyle: 'unknown' });
    expect(error?.issues.map(({ path }) => path)).toEqual([['hairStyle']]);
  });

  it('rejects a build that only the cast has', () => {
    expect(heroLookSchema.safeParse({ ...DEFAULT_HERO.look, build: 'giant' }).success).toBe(false);
  });
});

describe('createRandomLook', () => {
  it.each([0, 0.5, 1 - Number.EPSILON])('is valid when the random source returns %d', (value) => {
    expect(heroLookSchema.safeParse(createRandomLook(() => value)).success).toBe(true);
  });

  it('depends only on its random source', () => {
    expect(createRandomLook(() => 0.3)).toEqual(createRandomLook(() => 0.3));
  });
});
