// Written by `npm run art:render`.
/* eslint-disable @typescript-eslint/no-require-imports */
export type ImageKind = 'bosses' | 'backdrops' | 'cast';
type WorldImages = Record<ImageKind, Partial<Record<string, number>>>;

export const worldImageLoaders = new Map<string, () => WorldImages>([
  ['beacon-city', () => require('./themes/beacon-city/images').images],
  ['inkbound', () => require('./themes/inkbound/images').images],
  ['iron-front', () => require('./themes/iron-front/images').images],
  ['lantern-road', () => require('./themes/lantern-road/images').images],
  ['riftfall', () => require('./themes/riftfall/images').images],
  ['starforge-arena', () => require('./themes/starforge-arena/images').images],
  ['thousand-tides', () => require('./themes/thousand-tides/images').images],
  ['uncharted-wilds', () => require('./themes/uncharted-wilds/images').images],
  ['veiled-peaks', () => require('./themes/veiled-peaks/images').images],
]);
