import { formatSeconds, formatWeight } from './format';
import type { Advice, Evidence, Unit } from './model';

const formatCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "You reached 12 reps in 3 sets at 100 kg." */
function describeEvidence({ setCount, reps, seconds, weightKg }: Evidence, unit: Unit): string {
  const amount =
    reps === null ? `held ${formatSeconds(seconds ?? 0)}` : `reached ${formatCount(reps, 'rep')}`;
  const load = weightKg ? ` at ${formatWeight(weightKg, unit)}` : '';
  return `You ${amount} in ${formatCount(setCount, 'set')}${load}.`;
}

function describeChange(advice: Advice, unit: Unit): string {
  switch (advice.kind) {
    case 'first-weight':
      return 'First time: start light. The right weight leaves you able to do 3 more reps.';
    case 'first-bar':
      return 'First time: start with the empty bar. Add weight while you could do 3 more reps.';
    case 'first-band':
      return 'First time: pick a band that leaves you able to do 3 more reps. The weight can stay empty.';
    case 'first-help':
      return 'First time: start with plenty of help, enough that you could do 3 more reps.';
    case 'reach-top':
      return `Reach ${formatCount(advice.reps, 'rep')} in every set to move up.`;
    case 'one-more-rep':
      return `Try one more rep. Reach ${advice.reps} reps in every set to move up.`;
    case 'confirm-top':
      return 'The next weight is a big step, so do that once more first.';
    case 'reach-time':
      return `Hold every set for ${formatSeconds(advice.seconds)} to move up.`;
    case 'new-range':
      return 'The weight is adjusted to today’s reps.';
    case 'heavier':
      return `Up ${formatWeight(advice.byKg, unit)} today.`;
    case 'less-help':
      return `${formatWeight(advice.byKg, unit)} less help today.`;
    case 'longer':
      return `Up ${advice.bySeconds} s today.`;
    case 'add-reps':
      return 'Add a rep, or lower more slowly.';
    case 'add-weight':
      return 'Go a little heavier, and enter the weight.';
    case 'stronger-band':
      return 'Use a stronger band, or grip this one shorter.';
    case 'lighter-band':
      return 'You fell short of this target twice. Use a lighter band, or leave more slack.';
    case 'swap-exercise':
      return 'You fell short of this target twice. Do what you can with good form, or swap this exercise.';
    case 'harder-version':
      return 'You are ready for a harder version.';
    case 'easier-version':
      return 'You fell short of this target twice. An easier version will build you up to it.';
    case 'eased':
      return advice.after === 'break'
        ? 'Easing back in after two weeks or more without this exercise.'
        : 'A little easier: you fell short of this target twice.';
  }
}

/** The reason for today's values, in a line. */
export function describeAdvice(advice: Advice, unit: Unit): string {
  const change = describeChange(advice, unit);
  return advice.evidence ? `${describeEvidence(advice.evidence, unit)} ${change}` : change;
}
