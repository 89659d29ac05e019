import type { Category, Equipment, Exercise, Muscle, Pattern } from '@tokkun/contract';
import compact from 'lodash/compact';

/** What else people type for a trait: its full name, its everyday name or its part of the body. */
const SYNONYMS: Partial<Record<Category | Equipment | Muscle | Pattern | 'bodyweight', string[]>> =
  {
    stretch: ['stretching', 'flexibility'],
    'warm-up': ['warm up', 'warming'],
    'dynamic-stretch': ['warm up', 'warming', 'mobility'],
    'static-stretch': ['cool down'],
    bodyweight: ['no equipment', 'without', 'calisthenics'],
    band: ['resistance band', 'elastic'],
    'jump-rope': ['skipping rope'],
    biceps: ['arms'],
    triceps: ['arms'],
    forearms: ['arms'],
    chest: ['pecs', 'pectorals'],
    shoulders: ['delts', 'deltoids'],
    'rear-delts': ['shoulders', 'deltoids'],
    lats: ['back', 'latissimus'],
    traps: ['back', 'trapezius'],
    abs: ['core', 'abdominals', 'stomach'],
    obliques: ['core'],
    'lower-back': ['core'],
    glutes: ['legs', 'gluteus', 'butt'],
    quads: ['legs', 'quadriceps', 'thighs'],
    hamstrings: ['legs', 'thighs'],
    adductors: ['legs', 'inner thighs'],
    abductors: ['legs', 'outer thighs'],
    calves: ['legs', 'calf'],
    shins: ['legs'],
  };

/** The phrases that find an exercise besides its names. */
export function getTraitPhrases({ category, muscles, equipment, pattern }: Exercise): string[] {
  const resistance = equipment.length > 0 ? equipment : (['bodyweight'] as const);
  const traits = compact([category, muscles[0], ...resistance]);
  return [...traits, ...[...traits, pattern].flatMap((trait) => SYNONYMS[trait] ?? [])];
}
