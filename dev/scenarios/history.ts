import { claimBoss, claimQuest } from '@tokkun/mobile/src/actions/game/claims';
import { equipTitle } from '@tokkun/mobile/src/actions/game/equipTitle';
import type { SessionResult } from '@tokkun/mobile/src/actions/workout';
import { readTraining } from '@tokkun/mobile/src/db/trainingRepo';
import { readBoss } from '@tokkun/mobile/src/queries/game/readBoss';
import {
  HOUR,
  MINUTE,
  addDays,
  dayNumber,
  getPlanDays,
  isExtraSession,
  listSessionsOn,
  startOfDay,
  takeTurn,
  weekNumber,
  weekdayOf,
  type LocalDate,
} from '@tokkun/rules';

import { liftingInWeek } from './lifting';
import { logSession, type Trainee } from './sessions';

/** How a week goes: missions until the boss falls, the plan alone, or the plan less one day. */
export type WeekKind = 'hunting' | 'steady' | 'busy';

/** The one victory that is left waiting for Claim. */
const FORGOTTEN_FIGHT = 19;

async function collectRewards(trainee: Trainee, { game }: SessionResult): Promise<void> {
  for (const quest of game.questsCompleted) await claimQuest(trainee, quest.id);
  if (game.fight.hp > 0 || game.fight.claimed || game.fight.turn === FORGOTTEN_FIGHT) return;
  const claim = await claimBoss(trainee, game.fight.weekStart);
  await equipTitle(trainee, claim?.title?.id ?? null);
}

async function playWorkout(
  trainee: Trainee,
  day: LocalDate,
  routineId: string,
  week: number,
): Promise<void> {
  const from =
    startOfDay(day) + 17 * HOUR + takeTurn([35, 62, 10, 48, 21], dayNumber(day)) * MINUTE;
  const result = await logSession(trainee, {
    source: { kind: 'planned', routineId },
    perform: liftingInWeek(trainee, week),
    from,
    until: from + takeTurn([52, 47, 58, 55], dayNumber(day)) * MINUTE,
  });
  await collectRewards(trainee, result);
}

async function playSuggestedMissions(trainee: Trainee, day: LocalDate): Promise<void> {
  trainee.setNow(startOfDay(day) + 20 * HOUR);
  const { weekPlan } = await readBoss(trainee);
  for (const { id, minutes } of listSessionsOn(weekPlan, day).filter(isExtraSession)) {
    const result = await logSession(trainee, {
      source: { kind: 'mission', missionId: id },
      until: trainee.now() + minutes * MINUTE,
    });
    await collectRewards(trainee, result);
  }
}

/** Trains from today until the eve of `end`, going round the kinds of week and claiming rewards. */
export async function playWeeks(
  trainee: Trainee,
  end: LocalDate,
  kinds: readonly WeekKind[],
): Promise<void> {
  const first = trainee.today();
  const { plan } = await trainee.db.read((sql) => readTraining(sql, first));
  for (let day = first; day < end; day = addDays(day, 1)) {
    const week = weekNumber(day) - weekNumber(first);
    const kind = takeTurn(kinds, week);
    const planDays = getPlanDays(plan).slice(0, kind === 'busy' ? -1 : undefined);
    const routine = planDays.find(({ weekday }) => weekday === weekdayOf(day));
    if (routine) await playWorkout(trainee, day, routine.id, week);
    if (kind === 'hunting') await playSuggestedMissions(trainee, day);
  }
}
