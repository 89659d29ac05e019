import type { Limit, Movement, Omission, Profile } from '@tokkun/rules';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import upperFirst from 'lodash/upperFirst';

export const LIMIT_LABELS: Record<Limit, string> = {
  knees: 'Knees',
  back: 'Lower back',
  shoulders: 'Shoulders',
  wrists: 'Wrists',
  floor: 'No floor work',
  jumping: 'No jumping',
};

const MOVEMENT_LABELS: Record<Movement, string> = {
  squat: 'squats',
  lunge: 'lunges',
  hinge: 'hip hinges',
  chestPress: 'chest presses',
  overheadPress: 'overhead presses',
  row: 'rows',
  overheadPull: 'overhead pulls',
  core: 'core work',
  cardio: 'cardio',
};

export const SAFETY_ADVICE =
  'Tokkun gives general training guidance, not medical advice. Stop if something hurts, and ask a doctor first if you are injured, pregnant or unwell.';

/** "a, b and c" */
export function joinWords(words: readonly string[], conjunction = 'and'): string {
  return compact([words.slice(0, -1).join(', '), words.at(-1)]).join(` ${conjunction} `);
}

/** "easy on knees and wrists, no jumping" */
function describeLimits(limits: readonly Limit[]): string {
  const getLabel = (limit: Limit): string => LIMIT_LABELS[limit].toLowerCase();
  const [others, joints] = partition(limits, (limit) => limit === 'floor' || limit === 'jumping');
  const jointPhrase = joints.length > 0 && `easy on ${joinWords(joints.map(getLabel))}`;
  return compact([jointPhrase, ...others.map(getLabel)]).join(', ');
}

/** "Up to 20 min · Easy on knees, no jumping". Empty with no restriction. */
export function describeFit({
  maxMinutes,
  limits,
}: Pick<Profile, 'maxMinutes' | 'limits'>): string {
  return compact<string>([
    maxMinutes !== null && `Up to ${maxMinutes} min`,
    upperFirst(describeLimits(limits)),
  ]).join(' · ');
}

/** One line for each cause, such as "Lunges (easy on knees)". */
export function describeOmissions(
  omissions: readonly Omission[],
  { maxMinutes }: Profile,
): string[] {
  const byCause = groupBy(
    omissions,
    ({ limits }) => describeLimits(limits) || `${maxMinutes}-minute limit`,
  );
  return Object.entries(byCause).map(([cause, group]) => {
    const movements = joinWords(group.map(({ movement }) => MOVEMENT_LABELS[movement]));
    return `${upperFirst(movements)} (${cause})`;
  });
}
