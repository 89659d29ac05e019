import type { Rank } from '@tokkun/contract';

import type { Drawing } from '../../drawing';
import { drawFigureLayers, type FigureLayers } from '../character';
import type { Character, Top } from '../characterTypes';
import { addGear } from '../gear/gear';
import { HAIR_STYLES } from '../hair/hairStyles';
import type { PortraitExpression } from '../head/expressions';
import { FACIAL_HAIR } from '../head/facialHair';
import { GLASSES } from '../head/glasses';
import { createLayers, type ColoredItem } from '../item';
import { getWardrobe, type HeroWorld } from '../wardrobe/wardrobes';
import type { Outfit } from '../wardrobe/wardrobeTypes';
import { drawAura } from './aura';
import type { HeroLook } from './look';
import { EYE_COLORS, HAIR_COLORS, SKIN_TONES } from './palettes';
import { RANK_STAGES } from './rankStages';

export interface HeroOptions {
  look: HeroLook;
  world: HeroWorld;
  rank: Rank;
  expression?: PortraitExpression;
  gearIds?: readonly string[];
}

/** The layers share one coordinate system, so that a separate view can animate each. */
export interface HeroLayers extends FigureLayers {
  /** Behind the figure. Null below rank B. */
  aura: Drawing;
}

export function getOutfit(world: HeroWorld, rank: Rank): Outfit {
  return getWardrobe(world).outfits[RANK_STAGES[rank].outfitIndex];
}

function resolveLook(look: HeroLook, top: Top): Character {
  const character: Character = {
    skinColor: SKIN_TONES[look.skinTone].color,
    face: look.face,
    eyeShape: look.eyeShape,
    eyeColor: EYE_COLORS[look.eyeColor].color,
    hair: HAIR_STYLES[look.hairStyle],
    hairColor: HAIR_COLORS[look.hairColor].color,
    build: look.build,
    glasses: look.glasses === 'none' ? undefined : GLASSES[look.glasses],
    facialHair: look.facialHair === 'none' ? undefined : FACIAL_HAIR[look.facialHair],
    hasFreckles: look.freckles !== 'none',
    top,
  };
  if (look.hairStyle !== 'head-scarf') return character;
  // The hair color is the scarf's, and every outfit covers the arms and the chest to match it.
  return {
    ...character,
    browColor: HAIR_COLORS['dark-brown'].color,
    top: { ...top, sleeves: 'long', neckline: 'crew' },
  };
}

export function drawHero({
  look,
  world,
  rank,
  expression = 'calm',
  gearIds = [],
}: HeroOptions): HeroLayers {
  const wardrobe = getWardrobe(world);
  const { accent } = wardrobe;
  const { isUpgraded, auraLevel, pose } = RANK_STAGES[rank];
  const { top, items, upgrades, prop, propGesture = 'grip' } = getOutfit(world, rank);
  const upgradeItems: ColoredItem[] = isUpgraded ? [...upgrades, [{ prop }, accent, accent]] : [];
  const dressedHero: Character = {
    ...resolveLook(look, top),
    gesture: isUpgraded ? propGesture : undefined,
    ...pose,
    rimColor: accent,
    layers: createLayers([...items, ...upgradeItems]),
  };
  const character = addGear(dressedHero, gearIds);
  return {
    aura: auraLevel ? drawAura(wardrobe, auraLevel) : null,
    ...drawFigureLayers(character, expression),
  };
}
