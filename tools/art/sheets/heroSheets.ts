import {
  createRandomLook,
  DEFAULT_HERO,
  drawHero,
  GEAR,
  getOutfit,
  KEEPSAKES,
  listLookOptions,
  LOOK_FEATURES,
  PORTRAIT_EXPRESSIONS,
  PORTRAIT_VIEW_BOXES,
  READY_HEROES,
  VICTORY_GEAR,
  WARDROBES,
  WEEK_GEAR,
  type HeroLook,
  type HeroOptions,
  type HeroWorld,
} from '@tokkun/art';
import { RANKS } from '@tokkun/contract';
import groupBy from 'lodash/groupBy';
import kebabCase from 'lodash/kebabCase';

import type { Artwork } from '../artworks';
import { createRandom } from '../random';
import type { Sheet } from './writeSheet';

const RANDOM_HERO_COUNT = 100;
const RANDOM_SEED = 17;
/** The class title is read only for a world that has no wardrobe. */
const WORLDS = [...WARDROBES.keys()].map((id): HeroWorld => ({ id, classTitle: 'Hunter' }));

function getCyclicItem<T>(items: readonly T[], index: number): T {
  return items[index % items.length] as T;
}

function getReadyLook(index: number): HeroLook {
  return getCyclicItem(READY_HEROES, index).look;
}

function createCell(name: string, options: Partial<HeroOptions>, isBlinking = false): Artwork {
  return {
    name,
    draw() {
      const { aura, figure, closedEyes } = drawHero({
        look: DEFAULT_HERO.look,
        world: { id: 'riftfall', classTitle: 'Hunter' },
        rank: 'E',
        ...options,
      });
      return [aura, figure, isBlinking && closedEyes];
    },
  };
}

function createSheet(
  name: string,
  crop: keyof typeof PORTRAIT_VIEW_BOXES,
  columnCount: number,
  cells: Artwork[],
): Sheet {
  return { name: `hero/${name}`, viewBox: PORTRAIT_VIEW_BOXES[crop], columnCount, cells };
}

function listPartSheets(): Sheet[] {
  return LOOK_FEATURES.map((feature) => {
    const cells = (['fair', 'deep'] as const).flatMap((skinTone) =>
      listLookOptions(feature).map(({ id, label }) =>
        createCell(label, { look: { ...DEFAULT_HERO.look, skinTone, [feature]: id } }),
      ),
    );
    return createSheet(`parts/${kebabCase(feature)}`, 'bust', Math.min(8, cells.length / 2), cells);
  });
}

function listOutfitSheets(): Sheet[] {
  return WORLDS.map((world, worldIndex) => {
    const cells = listLookOptions('build').flatMap(({ id: build }, buildIndex) =>
      RANKS.map((rank) =>
        createCell(`${rank}: ${getOutfit(world, rank).name}`, {
          look: { ...getReadyLook(worldIndex + buildIndex * 3), build },
          world,
          rank,
        }),
      ),
    );
    return createSheet(`outfits/${world.id}`, 'full', RANKS.length, cells);
  });
}

function listGearSheets(): Sheet[] {
  const groups = { victories: VICTORY_GEAR, weeks: WEEK_GEAR, keepsakes: [...KEEPSAKES.values()] };
  return Object.entries(groups).map(([groupName, group]) => {
    const cells = group.map(({ id, name }, index) =>
      createCell(name, {
        look: getReadyLook(index),
        world: getCyclicItem(WORLDS, index),
        gearIds: [id],
      }),
    );
    return createSheet(`gear/${groupName}`, 'full', 5, cells);
  });
}

/** Every hair style with every slot filled, across builds and outfits. */
function listGearFitCells(): Artwork[] {
  const hairStyles = listLookOptions('hairStyle');
  const slotGroups = Object.values(groupBy(GEAR, 'slot'));
  return [...hairStyles, ...hairStyles].map(({ id: hairStyle, label }, index) =>
    createCell(label, {
      look: { ...getReadyLook(index), hairStyle },
      world: getCyclicItem(WORLDS, index),
      rank: getCyclicItem(RANKS, Math.floor(index / 8)),
      gearIds: slotGroups.map((group) => getCyclicItem(group, index).id),
    }),
  );
}

function listExpressionCells(): Artwork[] {
  return READY_HEROES.flatMap(({ look }) => [
    ...PORTRAIT_EXPRESSIONS.map((expression) => createCell(expression, { look, expression })),
    createCell('blinking', { look }, true),
  ]);
}

function listRandomCells(): Artwork[] {
  const random = createRandom(RANDOM_SEED);
  return Array.from({ length: RANDOM_HERO_COUNT }, (_, index) =>
    createCell(String(index + 1), {
      look: createRandomLook(() => random(0, 1)),
      world: getCyclicItem(WORLDS, index),
      rank: getCyclicItem(RANKS, Math.floor(random(0, RANKS.length))),
    }),
  );
}

export function listHeroSheets(): Sheet[] {
  return [
    ...listPartSheets(),
    ...listOutfitSheets(),
    ...listGearSheets(),
    createSheet('gear/fit', 'full', 8, listGearFitCells()),
    createSheet('expressions', 'head', PORTRAIT_EXPRESSIONS.length + 1, listExpressionCells()),
    createSheet(
      'cut-ins',
      'cutIn',
      3,
      READY_HEROES.map(({ name, look }) => createCell(name, { look, expression: 'shouting' })),
    ),
    createSheet(
      'ready',
      'bust',
      5,
      READY_HEROES.map(({ name, look }) => createCell(name, { look })),
    ),
    createSheet('random', 'bust', 10, listRandomCells()),
  ];
}
