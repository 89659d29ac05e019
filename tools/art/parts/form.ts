import {
  applyTransform,
  createLinearGradient,
  createTones,
  fillPath,
  mixColors,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
  type Tones,
} from '@tokkun/art';

import { createLimb, createLimbs } from './spines';
import { drawLines } from './taperedLines';

export interface Material extends Tones {
  rim?: string;
}

interface FormDetails {
  /** Outlines to fill with the material's deep tone. */
  shadows?: string;
  /** Outlines to fill with the material's light tone. */
  lights?: string;
  /** Curves to draw as dark tapered lines. */
  lines?: string;
  /** Curves to draw as specular highlights. */
  glints?: string;
  /** Painted under the other details. */
  pattern?: Drawing;
}

export function createMaterial(base: string, rim?: string): Material {
  return { ...createTones(base), shadow: mixColors(base, '#261656', 0.46), rim };
}

export const BONE = createMaterial('#F8F0DE');
export const BRASS = createMaterial('#F0B83E', '#FFF0B0');
export const STEEL = createMaterial('#BCCBE2', '#F2FBFF');

/** A cel-shaded mass with a cast shadow. Its line is painted first, so clockwise subpaths merge. */
export function drawForm(
  path: string,
  material: Material,
  depth = 8,
  details: FormDetails = {},
): Drawing {
  const { shadows, lights, lines, glints, pattern } = details;
  const castDistance = Math.min(9, depth * 0.7);
  const falloff = createLinearGradient(
    [
      [0.4, material.deep, 0],
      [1, material.deep, 0.3],
    ],
    65,
  );
  const detail = [
    pattern,
    lights !== undefined && fillPath(lights, material.light, 0.8),
    depth > 7 && applyTransform('translate(2.5 3)', strokePath(path, material.light, 3, 0.6)),
    shadows !== undefined && fillPath(shadows, material.deep, 0.66),
    fillPath(path, falloff),
    lines !== undefined && drawLines(lines, 4, material.line),
    glints !== undefined && drawLines(glints, 5, '#FFFFFF', 0.85),
  ];
  return [
    applyTransform(
      `translate(${castDistance / 2} ${castDistance + 2})`,
      fillPath(path, '#150D33', 0.36),
    ),
    outlinePath(path, material.line, material.line, 4.6),
    shadePath(path, material, { depth, rim: material.rim, detail, lineWidth: 0 }),
  ];
}

export function drawForms(paths: string[], material: Material, depth = 4): Drawing {
  return paths.map((path) => drawForm(path, material, depth));
}

/** For pale and yellow bases, which the default violet shadow would turn gray. */
export function createTintedMaterial(base: string, shadow: string, rim?: string): Material {
  return { ...createMaterial(base, rim), shadow, deep: mixColors(shadow, '#401868', 0.35) };
}

/** A separate form for each of `spines`, such as curled fingers or locks of hair. */
export function drawLimbs(spines: string[], material: Material, depth = 7): Drawing {
  return drawForms(spines.map(createLimb), material, depth);
}

/** Merges the limbs of `spines` into one form, such as a palm and its fingers. */
export function drawJoinedLimbs(
  spines: string[],
  material: Material,
  depth = 6,
  details: FormDetails = {},
): Drawing {
  return drawForm(createLimbs(...spines), material, depth, details);
}
