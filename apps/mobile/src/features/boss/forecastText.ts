import type { Forecast } from '@tokkun/rules';

import { formatCount } from '../../utils/format';

export function forecastText({
  outlook,
  workoutsLeft,
  planDamage,
  missions,
  missionsToday,
}: Forecast): { title: string; message: string } {
  if (outlook === 'out-of-reach') {
    return {
      title: 'Out of reach this week',
      message:
        'No need to chase it. Every workout still earns its XP, and Monday brings a fresh fight.',
    };
  }
  const plan =
    workoutsLeft > 0
      ? `Your plan has ${formatCount(workoutsLeft, 'workout')} left, worth about ${planDamage} damage.`
      : 'Your plan has nothing more this week.';
  if (outlook === 'plan') return { title: 'On course to win', message: `${plan} That is enough.` };

  const rest = `Add ${formatCount(missions, 'easy session')} by Sunday to win.`;
  const today =
    missionsToday > 0 ? `Try ${missionsToday} today.` : 'Nothing extra is needed today.';
  return { title: 'Within reach', message: `${plan} ${rest} ${today}` };
}
