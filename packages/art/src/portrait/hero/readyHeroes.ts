import type { HeroLook } from './look';

export interface ReadyHero {
  name: string;
  look: HeroLook;
}

const PLAIN = { glasses: 'none', freckles: 'none', facialHair: 'none' } as const;

export const DEFAULT_HERO: ReadyHero = {
  name: 'Ren',
  look: {
    ...PLAIN,
    hairStyle: 'tousled',
    hairColor: 'navy',
    face: 'oval',
    eyeShape: 'bold',
    eyeColor: 'blue',
    skinTone: 'golden',
    build: 'athletic',
  },
};

export const READY_HEROES: readonly ReadyHero[] = [
  DEFAULT_HERO,
  {
    name: 'Mika',
    look: {
      ...PLAIN,
      hairStyle: 'ponytail',
      hairColor: 'silver',
      face: 'oval',
      eyeShape: 'upturned',
      eyeColor: 'amber',
      skinTone: 'tan',
      build: 'slim',
    },
  },
  {
    name: 'Dayo',
    look: {
      ...PLAIN,
      hairStyle: 'twists',
      hairColor: 'dark-brown',
      face: 'sharp',
      eyeShape: 'bold',
      eyeColor: 'amber',
      skinTone: 'brown',
      build: 'athletic',
    },
  },
  {
    name: 'Hana',
    look: {
      ...PLAIN,
      hairStyle: 'long',
      hairColor: 'pink',
      face: 'oval',
      eyeShape: 'round',
      eyeColor: 'violet',
      skinTone: 'porcelain',
      build: 'slim',
    },
  },
  {
    name: 'Kai',
    look: {
      ...PLAIN,
      hairStyle: 'spiky',
      hairColor: 'crimson',
      face: 'sharp',
      eyeShape: 'sharp',
      eyeColor: 'teal',
      skinTone: 'fair',
      build: 'athletic',
    },
  },
  {
    name: 'Zuri',
    look: {
      ...PLAIN,
      hairStyle: 'puffs',
      hairColor: 'violet',
      face: 'oval',
      eyeShape: 'round',
      eyeColor: 'amber',
      skinTone: 'deep',
      build: 'slim',
    },
  },
  {
    name: 'Noor',
    look: {
      ...PLAIN,
      hairStyle: 'head-scarf',
      hairColor: 'teal',
      face: 'oval',
      eyeShape: 'upturned',
      eyeColor: 'brown',
      skinTone: 'olive',
      build: 'slim',
    },
  },
  {
    name: 'Bruno',
    look: {
      ...PLAIN,
      hairStyle: 'quiff',
      hairColor: 'chestnut',
      face: 'square',
      eyeShape: 'narrow',
      eyeColor: 'green',
      skinTone: 'olive',
      build: 'sturdy',
      facialHair: 'beard',
    },
  },
  {
    name: 'Wren',
    look: {
      ...PLAIN,
      hairStyle: 'bob',
      hairColor: 'ginger',
      face: 'round',
      eyeShape: 'gentle',
      eyeColor: 'green',
      skinTone: 'fair',
      build: 'sturdy',
      glasses: 'round',
      freckles: 'cheeks',
    },
  },
];
