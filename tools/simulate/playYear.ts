import { exercises, themes } from '@tokkun/content';
import {
  FIRST_CHOICE_SEED,
  WEEKDAYS,
  addDays,
  atVolume,
  generatePlan,
  newCharacter,
  takeTurn,
  type Profile,
} from '@tokkun/rules';

import { playWeek, type PlayedWeek } from './playWeek';
import type { Trainee } from './trainees';

const FIRST_MONDAY = '2026-01-05';
const WEEKS_IN_YEAR = 52;

export function playYear(profile: Profile, trainee: Trainee): PlayedWeek[] {
  const basePlan = generatePlan({ profile, exercises, now: 0, seed: FIRST_CHOICE_SEED });
  const theme = takeTurn(themes, 0);
  const weeks: PlayedWeek[] = [];
  for (let week = 0; week < WEEKS_IN_YEAR; week += 1) {
    const monday = addDays(FIRST_MONDAY, week * WEEKDAYS.length);
    const character = weeks.at(-1)?.character ?? newCharacter(theme.id, monday);
    const previousFight = weeks.at(-1)?.fight ?? null;
    const plan = atVolume(basePlan, week);
    weeks.push(playWeek({ monday, character, plan, profile, theme, trainee, previousFight }));
  }
  return weeks;
}
