import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import type { WeekXp } from '../../db/xpRepo';
import { formatCount, formatNumber } from '../../utils/format';
import { WeeklyBarsCard } from './WeeklyBarsCard';

function describeSources({ sessions, rewardXp }: WeekXp): string {
  return compact([
    formatCount(sessions, 'session'),
    rewardXp > 0 && `${formatNumber(rewardXp)} XP from rewards`,
  ]).join(' · ');
}

export function WeeklyXpCard({ weeks }: { weeks: WeekXp[] }): ReactNode {
  const hasXp = weeks.some(({ xp }) => xp > 0);
  return (
    <WeeklyBarsCard
      title="Weekly XP"
      valueName="XP"
      minAxisMax={200}
      weeks={weeks.map((week) => ({
        weekStart: week.weekStart,
        value: week.xp,
        headline: `${formatNumber(week.xp)} XP`,
        caption: hasXp ? describeSources(week) : 'Your next workout starts this chart.',
      }))}
    />
  );
}
