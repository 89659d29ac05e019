import { EQUIPMENT } from '@tokkun/contract';
import { completeOnboarding } from '@tokkun/mobile/src/actions/completeOnboarding';
import { HOUR, WEEKDAYS, addDays, mondayOf, startOfDay, type Profile } from '@tokkun/rules';

import type { Trainee } from './sessions';

export const HOME_BEGINNER: Profile = {
  goal: 'general',
  experience: 'beginner',
  equipment: [],
  daysPerWeek: 3,
  maxMinutes: null,
  limits: [],
};

export const GYM_BEGINNER: Profile = {
  ...HOME_BEGINNER,
  goal: 'muscle',
  equipment: [...EQUIPMENT],
};

export const GYM_REGULAR: Profile = { ...GYM_BEGINNER, experience: 'intermediate', daysPerWeek: 4 };

export function onboard(trainee: Trainee, profile: Profile): Promise<void> {
  return completeOnboarding(trainee, { themeId: 'riftfall', profile });
}

/** Onboards on the morning of an earlier Monday, and leaves the clock there. */
export function onboardWeeksAgo(trainee: Trainee, profile: Profile, weeks: number): Promise<void> {
  const monday = addDays(mondayOf(trainee.today()), -weeks * WEEKDAYS.length);
  trainee.setNow(startOfDay(monday) + 8 * HOUR);
  return onboard(trainee, profile);
}
