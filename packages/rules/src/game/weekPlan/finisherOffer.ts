import { createExtra } from './extras';
import { selectFinisher, type ExerciseSets } from './finisher';
import type { FightSession, ListedSession, WeekPlanInput } from './model';
import { isExtraSession, listSessionsOn, planWeek } from './planWeek';
import { listExtraSlots } from './slots';

function isOutOfReachAfter(input: WeekPlanInput, { date, damage }: ListedSession): boolean {
  const session: FightSession = { day: date, kind: 'mission', damage };
  const fight = { ...input.fight, hp: Math.max(0, input.fight.hp - damage) };
  const { outlook } = planWeek({ ...input, fight, sessions: [...input.sessions, session] });
  return outlook === 'out-of-reach';
}

/**
 * The cool-down to offer after `workout`, which `input` already counts. If it would take the slot
 * of a longer mission that the victory depends on, that mission is offered instead. Null during a
 * pause and at the daily limit.
 */
export function findFinisherOffer(
  input: WeekPlanInput,
  workout: readonly ExerciseSets[],
): ListedSession | null {
  const { today } = input.calendar;
  const mission = selectFinisher(input.missions, workout, input.getExercise);
  if (!mission || !listExtraSlots(input).some(({ date }) => date === today)) return null;

  const finisher = createExtra(mission, today);
  const plan = planWeek(input);
  if (plan.outlook !== 'extras' || !isOutOfReachAfter(input, finisher)) return finisher;
  return listSessionsOn(plan, today).find(isExtraSession) ?? null;
}
