import { formatWeight } from './format';
import type { Advice, Unit } from './model';

/** The reason for today's values, in a line. */
export function describeAdvice(advice: Advice, unit: Unit): string {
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
      return `Reach ${advice.reps} reps in every set to move up.`;
    case 'reach-time':
      return `Hold every set for ${advice.seconds} s to move up.`;
    case 'new-range':
      return 'More reps than last time, so the weight is adjusted to match.';
    case 'heavier':
      return `Up ${formatWeight(advice.byKg, unit)}: you topped every set last time.`;
    case 'less-help':
      return `${formatWeight(advice.byKg, unit)} less help: you topped every set last time.`;
    case 'longer':
      return `Up ${advice.bySeconds} s: you held every set last time.`;
    case 'add-reps':
      return 'You topped every set last time. Add a rep, or lower more slowly.';
    case 'add-weight':
      return 'You topped every set last time. Go a little heavier, and enter the weight.';
    case 'stronger-band':
      return 'You topped every set last time. Use a stronger band, or grip this one shorter.';
    case 'lighter-band':
      return 'The last two times fell short. Use a lighter band, or leave more slack.';
    case 'swap-exercise':
      return 'The last two times fell short. Do what you can with good form, or swap this exercise.';
    case 'harder-version':
      return 'You topped every set last time, so you are ready for a harder version.';
    case 'easier-version':
      return 'The last two times fell short. An easier version will build you up to this.';
    case 'eased':
      return advice.after === 'break'
        ? 'Easing back in: it has been two weeks or more.'
        : 'A little easier: the last two times fell short of the range.';
  }
}
