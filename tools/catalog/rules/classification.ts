import { PATTERN_GROUPS } from '@tokkun/contract';
import type { Category, Exercise, LoggingKind, Pattern, Stat } from '@tokkun/contract';

import { faultIf } from '../entry';
import type { Entry, Fault } from '../entry';

const LOGGING_BY_CATEGORY: Record<Category, LoggingKind[]> = {
  strength: ['weight-reps', 'bodyweight-reps', 'assisted-reps', 'time', 'weight-time'],
  cardio: ['time', 'time-distance'],
  stretch: ['time'],
};

function isIn(group: readonly Pattern[], pattern: Pattern): boolean {
  return group.includes(pattern);
}

function categoryOf(pattern: Pattern): Category {
  if (isIn(PATTERN_GROUPS.cardio, pattern)) return 'cardio';
  return isIn(PATTERN_GROUPS.stretch, pattern) ? 'stretch' : 'strength';
}

function statsFor({ pattern, logging, perSide, highImpact }: Exercise): Stat[] {
  const category = categoryOf(pattern);
  if (category === 'cardio') return ['endurance'];
  if (category === 'stretch') return ['vitality'];
  const isHold = logging === 'time' || logging === 'weight-time';
  if (isHold || isIn(PATTERN_GROUPS.core, pattern)) return ['willpower'];
  if (pattern === 'lunge' || highImpact) return ['agility'];
  // No field tells one leg (Agility) from one arm (Strength).
  return perSide ? ['strength', 'agility'] : ['strength'];
}

/** The movement decides the category, and limits the stat and the way of logging. */
export function checkClassification({ value, at }: Entry<Exercise>): Fault[] {
  const checkField = (field: 'category' | 'logging' | 'stat', allowed: string[]): Fault[] =>
    faultIf(
      !allowed.includes(value[field]),
      at(field),
      `Is "${value[field]}", but this ${value.pattern} exercise takes ${allowed.join(' or ')}`,
    );
  const category = categoryOf(value.pattern);
  return [
    ...checkField('category', [category]),
    ...checkField('logging', LOGGING_BY_CATEGORY[category]),
    ...checkField('stat', statsFor(value)),
  ];
}
