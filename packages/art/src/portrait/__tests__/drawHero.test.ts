import { CLASS_TITLES, RANKS } from '@tokkun/contract';
import maxBy from 'lodash/maxBy';

import {
  createSvgElements,
  DEFAULT_HERO,
  drawHero,
  GEAR,
  listLookOptions,
  LOOK_FEATURES,
  PORTRAIT_EXPRESSIONS,
  WARDROBES,
  type Drawing,
  type HeroLook,
  type HeroOptions,
  type HeroWorld,
  type SvgTag,
} from '../..';

const WORLDS = [...WARDROBES.keys()].map((id): HeroWorld => ({ id, classTitle: 'Hunter' }));
const DEFAULTS: HeroOptions = {
  look: DEFAULT_HERO.look,
  world: { id: 'riftfall', classTitle: 'Hunter' },
  rank: 'E',
};

const drawVariant = (options: Partial<HeroOptions>) => drawHero({ ...DEFAULTS, ...options });

function countElements(drawing: Drawing, countedTag: SvgTag) {
  let count = 0;
  createSvgElements(drawing, (tag) => (count += Number(tag === countedTag)), 'test');
  return count;
}

/** Every hair style, with every optional feature. */
const DETAILED_LOOKS = listLookOptions('hairStyle').map(({ id }): HeroLook => ({
  ...DEFAULT_HERO.look,
  hairStyle: id,
  glasses: 'round',
  freckles: 'cheeks',
  facialHair: 'beard',
}));

const VARIANT_GROUPS: [string, Partial<HeroOptions>[]][] = [
  ...LOOK_FEATURES.map((feature): [string, Partial<HeroOptions>[]] => [
    feature,
    listLookOptions(feature).map(({ id }) => ({ look: { ...DEFAULT_HERO.look, [feature]: id } })),
  ]),
  ['expression', PORTRAIT_EXPRESSIONS.map((expression) => ({ expression }))],
  ['world and rank', WORLDS.flatMap((world) => RANKS.map((rank) => ({ world, rank })))],
  ['gear', [{}, ...GEAR.map(({ id }) => ({ gearIds: [id] }))]],
];

describe.each(VARIANT_GROUPS)('every %s', (_, variants) => {
  const pictures = variants.map((options) => JSON.stringify(drawVariant(options)));

  it('draws finite coordinates and colors', () => {
    expect(variants.filter((_, index) => /NaN|Infinity|undefined/.test(pictures[index]!))).toEqual(
      [],
    );
  });

  it('draws a different picture', () => {
    expect(new Set(pictures).size).toBe(variants.length);
  });
});

describe('the element budget', () => {
  it.each([
    ['E', 110, 'path'],
    ['E', 6, 'clipPath'],
    ['S', 170, 'path'],
    ['S', 10, 'clipPath'],
  ] as const)('at rank %s is %i of %s', (rank, limit, tag) => {
    const look = maxBy(DETAILED_LOOKS, (look) => countElements(drawVariant({ look }).figure, tag));
    const counts = WORLDS.map((world) => {
      const { aura, figure } = drawVariant({ look, world, rank });
      return countElements([aura, figure], tag);
    });
    expect(Math.max(...counts)).toBeLessThanOrEqual(limit);
  });

  it('for the closed-eyes overlay is 45 paths', () => {
    const counts = DETAILED_LOOKS.map((look) =>
      countElements(drawVariant({ look }).closedEyes, 'path'),
    );
    expect(Math.max(...counts)).toBeLessThanOrEqual(45);
  });
});

describe('drawHero', () => {
  it('has an aura from rank B', () => {
    expect(RANKS.filter((rank) => drawVariant({ rank }).aura)).toEqual(['B', 'A', 'S']);
  });

  it('has no closed-eyes overlay when the expression closes the eyes', () => {
    expect(drawVariant({ expression: 'happy' }).closedEyes).toBeNull();
  });

  it('dresses an unknown world as a known world of its class', () => {
    expect(drawVariant({ world: { id: 'new-world', classTitle: 'Pirate' } })).toEqual(
      drawVariant({ world: { id: 'thousand-tides', classTitle: 'Pirate' } }),
    );
  });

  it('has a different fallback for each class', () => {
    const pictures = CLASS_TITLES.map((classTitle) =>
      JSON.stringify(drawVariant({ world: { id: 'new-world', classTitle } })),
    );
    expect(new Set(pictures).size).toBe(CLASS_TITLES.length);
  });

  it('replaces glasses with eyewear', () => {
    const gearIds = ['sunglasses'];
    expect(drawVariant({ gearIds, look: { ...DEFAULT_HERO.look, glasses: 'round' } })).toEqual(
      drawVariant({ gearIds }),
    );
  });
});
