import { mixColors } from '@tokkun/art';

import { createMaterial, type Material } from '../../../parts/form';

/** For pale and yellow bases, which the default violet shadow would turn gray. */
export function createTintedMaterial(base: string, shadow: string, rim?: string): Material {
  return { ...createMaterial(base, rim), shadow, deep: mixColors(shadow, '#401868', 0.35) };
}
