import type { Exercise, Joint, Pattern } from '@tokkun/contract';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import type { Entry, Fault } from '../entry';

/** Every exercise of these patterns stresses the joint. */
const JOINT_BY_PATTERN: Partial<Record<Pattern, Joint>> = {
  lunge: 'knees',
  'knee-extension': 'knees',
  'core-flexion': 'back',
  'vertical-push': 'shoulders',
  'vertical-pull': 'shoulders',
  'shoulder-raise': 'shoulders',
  'chest-fly': 'shoulders',
  pullover: 'shoulders',
  grip: 'wrists',
};

/** A missing tag would put the exercise into the plan of someone whom it hurts. */
export function checkStresses({ value, at }: Entry<Exercise>): Fault[] {
  const requiredJoints = uniq(
    compact<Joint>([JOINT_BY_PATTERN[value.pattern], value.highImpact && 'knees']),
  );
  return difference(requiredJoints, value.stresses).map(
    (joint) => `${at('stresses')}: Must include "${joint}"`,
  );
}
