import keyBy from 'lodash/keyBy';

import { applyTransform, type Drawing } from '../../drawing';
import type { Character, CharacterLayers } from '../characterTypes';
import type { HairStyle } from '../hair/hairTypes';
import { drawParts } from '../item';
import { GEAR_SLOTS, type Gear, type GearSlot } from './gearTypes';
import { KEEPSAKES } from './keepsakes';
import { VICTORY_GEAR } from './victoryGear';
import { WEEK_GEAR } from './weekGear';

export const GEAR: readonly Gear[] = [...VICTORY_GEAR, ...WEEK_GEAR, ...KEEPSAKES.values()];

/** The hair that headwear is drawn for. */
const STANDARD_HAIR_SIZE = { width: 212, top: -138 };
const HAIR_CENTER_X = 7;

const SLOT_LAYERS: Record<GearSlot, keyof CharacterLayers> = {
  head: 'hat',
  face: 'skin',
  ear: 'face',
  neck: 'necklace',
  shoulder: 'clothes',
  back: 'back',
  companion: 'companion',
};

/** One piece for each slot: the last in `gearIds` wins. An id that this release lacks is skipped. */
export function selectWornGear(gearIds: readonly string[]): Gear[] {
  const gearBySlot = keyBy(
    gearIds.flatMap((gearId) => GEAR.filter(({ id }) => id === gearId)),
    'slot',
  );
  return GEAR_SLOTS.flatMap((slot) => gearBySlot[slot] ?? []);
}

function drawGear({ slot, parts, color, accent, isPerched }: Gear, hair: HairStyle): Drawing {
  const drawing = drawParts(parts, color, accent);
  if (slot !== 'head') return drawing;
  const { width, top } = hair.size ?? STANDARD_HAIR_SIZE;
  if (isPerched) return applyTransform(`translate(0 ${top - STANDARD_HAIR_SIZE.top})`, drawing);
  const scale = (width / STANDARD_HAIR_SIZE.width).toFixed(2);
  return applyTransform(
    `translate(${HAIR_CENTER_X} 0) scale(${scale} 1) translate(${-HAIR_CENTER_X} 0)`,
    drawing,
  );
}

export function addGear(character: Character, gearIds: readonly string[]): Character {
  const wornGear = selectWornGear(gearIds);
  const layers = { ...character.layers };
  for (const gear of wornGear) {
    const layerName = gear.isEyewear ? 'face' : SLOT_LAYERS[gear.slot];
    layers[layerName] = [layers[layerName], drawGear(gear, character.hair)];
  }
  const hasEyewear = wornGear.some(({ isEyewear }) => isEyewear);
  return { ...character, layers, glasses: hasEyewear ? undefined : character.glasses };
}
