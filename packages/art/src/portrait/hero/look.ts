import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { HERO_BUILDS } from '../body/builds';
import { HAIR_STYLES } from '../hair/hairStyles';
import { HERO_EYE_SHAPES } from '../head/eyeShapes';
import { HERO_FACES } from '../head/faces';
import { FACIAL_HAIR } from '../head/facialHair';
import { GLASSES } from '../head/glasses';
import { EYE_COLORS, HAIR_COLORS, SKIN_TONES } from './palettes';

const NONE = { none: { label: 'None' } };

/** The ids of each feature's options are stored and backed up: never rename or remove one. */
const FEATURES = {
  hairStyle: { label: 'Hair', options: HAIR_STYLES },
  hairColor: { label: 'Hair or scarf colour', options: HAIR_COLORS },
  face: { label: 'Face', options: HERO_FACES },
  eyeShape: { label: 'Eyes', options: HERO_EYE_SHAPES },
  eyeColor: { label: 'Eye colour', options: EYE_COLORS },
  skinTone: { label: 'Skin', options: SKIN_TONES },
  build: { label: 'Build', options: HERO_BUILDS },
  glasses: { label: 'Glasses', options: { ...NONE, ...GLASSES } },
  freckles: { label: 'Freckles', options: { ...NONE, cheeks: { label: 'Freckles' } } },
  facialHair: { label: 'Facial hair', options: { ...NONE, ...FACIAL_HAIR } },
};

export type LookFeature = keyof typeof FEATURES;
export type HeroLook = { [Feature in LookFeature]: keyof (typeof FEATURES)[Feature]['options'] };

export interface LookOption<Feature extends LookFeature = LookFeature> {
  id: HeroLook[Feature];
  label: string;
  /** The swatch of a color or a skin tone. */
  color?: string;
}

export const LOOK_FEATURES = Object.keys(FEATURES) as LookFeature[];

export const heroLookSchema = z.object(
  mapValues(FEATURES, ({ options }) => z.enum(Object.keys(options))),
) as z.ZodType as z.ZodType<HeroLook, HeroLook>;

export function getFeatureLabel(feature: LookFeature): string {
  return FEATURES[feature].label;
}

export function listLookOptions<Feature extends LookFeature>(
  feature: Feature,
): LookOption<Feature>[] {
  const options: Record<string, Omit<LookOption, 'id'>> = FEATURES[feature].options;
  return Object.entries(options).map(([id, { label, color }]) => ({
    id: id as HeroLook[Feature],
    label,
    color,
  }));
}

/** An even choice would put glasses and a beard on most heroes. */
const NONE_PROBABILITY = 0.78;

/** `random` returns a number from 0 up to but excluding 1, as `Math.random` does. */
export function createRandomLook(random: () => number): HeroLook {
  const look = mapValues(FEATURES, ({ options }) => {
    if ('none' in options && random() < NONE_PROBABILITY) return 'none';
    const ids = Object.keys(options).filter((id) => id !== 'none');
    return ids[Math.floor(random() * ids.length)];
  }) as HeroLook;
  const isCleanShaven =
    look.hairStyle === 'head-scarf' || HERO_EYE_SHAPES[look.eyeShape].hasLongLashes;
  return isCleanShaven ? { ...look, facialHair: 'none' } : look;
}
