import { DAYS_PER_WEEK, type Profile } from '@tokkun/rules';
import countBy from 'lodash/countBy';

import type { PlayedWeek } from './playWeek';
import { playYear } from './playYear';
import { TRAINEES } from './trainees';

export interface Run {
  trainee: string;
  daysPerWeek: number;
  weeks: PlayedWeek[];
}

interface RunSummary extends Omit<Run, 'weeks'> {
  fights: number;
  wins: number;
  maxSessionsPerDay: number;
}

export const BEGINNER: Profile = {
  goal: 'general',
  experience: 'beginner',
  equipment: [],
  daysPerWeek: 3,
  maxMinutes: null,
  limits: [],
};

/** A year for each trainee and number of days, and one with a 20-minute limit. */
export function playRuns(): Run[] {
  const runs = Object.entries(TRAINEES).flatMap(([name, trainee]) =>
    DAYS_PER_WEEK.map((daysPerWeek) => ({
      trainee: name,
      daysPerWeek,
      weeks: playYear({ ...BEGINNER, daysPerWeek }, trainee),
    })),
  );
  const timeLimitedRun = {
    trainee: 'follows-home-20-minutes',
    daysPerWeek: BEGINNER.daysPerWeek,
    weeks: playYear({ ...BEGINNER, maxMinutes: 20 }, TRAINEES['follows-home']),
  };
  return [...runs, timeLimitedRun];
}

export function summarizeRun({ trainee, daysPerWeek, weeks }: Run): RunSummary {
  const sessions = weeks.flatMap((week) => week.sessions);
  return {
    trainee,
    daysPerWeek,
    fights: weeks.length,
    wins: weeks.filter(({ won }) => won).length,
    maxSessionsPerDay: Math.max(...Object.values(countBy(sessions, 'day'))),
  };
}
