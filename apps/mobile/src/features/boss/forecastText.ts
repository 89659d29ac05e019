import type { Forecast } from '@tokkun/rules';

import type { Terms } from '../../theme/useTerms';

export function forecastText(
  { outlook, workoutsLeft, planDamage, missions, missionsToday }: Forecast,
  { term, countedTerm }: Pick<Terms, 'term' | 'countedTerm'>,
): { title: string; message: string } {
  if (outlook === 'out-of-reach') {
    return {
      title: 'Out of reach this week',
      message: `No need to chase it. Every ${term('workout')} still earns its XP, and Monday brings a fresh fight.`,
    };
  }
  const plan =
    workoutsLeft > 0
      ? `Your plan has ${countedTerm(workoutsLeft, 'workout')} left, worth about ${planDamage} damage.`
      : 'Your plan has nothing more this week.';
  if (outlook === 'plan') return { title: 'On course to win', message: `${plan} That is enough.` };

  const rest = `Add ${missions} light ${term(missions === 1 ? 'mission' : 'missions')} by Sunday to win.`;
  const today =
    missionsToday > 0 ? `Try ${missionsToday} today.` : 'Nothing extra is needed today.';
  return { title: 'Within reach', message: `${plan} ${rest} ${today}` };
}
