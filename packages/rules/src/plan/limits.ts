import { JOINTS, type Exercise } from '@tokkun/contract';

/** What a trainee can go easy on. */
export const LIMITS = [...JOINTS, 'floor', 'jumping'] as const;
export type Limit = (typeof LIMITS)[number];

function violatesLimit({ stresses, onFloor, highImpact }: Exercise, limit: Limit): boolean {
  if (limit === 'floor') return onFloor;
  return limit === 'jumping' ? highImpact : stresses.includes(limit);
}

export function suitsLimits(exercise: Exercise, limits: readonly Limit[]): boolean {
  return !limits.some((limit) => violatesLimit(exercise, limit));
}
