import { missions } from '@tokkun/content';
import type { Mission } from '@tokkun/contract';
import { isExtraSession, type ListedSession } from '@tokkun/rules';

interface SimulatedDay {
  isRestDay: boolean;
  /** What Home lists for the rest of that day. */
  listHomeSessions(): ListedSession[];
}

/** Returns the missions played on `day`. */
export type Trainee = (day: SimulatedDay) => Mission[];

const REST_DAY_MISSION_ID = 'morning-wake-up';

function getMission(missionId: string): Mission {
  const mission = missions.find(({ id }) => id === missionId);
  if (!mission) throw new Error(`Unknown mission ${missionId}`);
  return mission;
}

/** Each also does every planned workout at its lowest targets, and claims every reward. */
export const TRAINEES = {
  'plan-only': () => [],
  'rest-day-missions': ({ isRestDay }) => (isRestDay ? [getMission(REST_DAY_MISSION_ID)] : []),
  'follows-home': ({ listHomeSessions }) =>
    listHomeSessions()
      .filter(isExtraSession)
      .map(({ id }) => getMission(id)),
} satisfies Record<string, Trainee>;
