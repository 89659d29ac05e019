import { missions } from '@tokkun/content';

import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { HOME_BEGINNER, onboard } from '../../../../../../dev/scenarios/onboarding';
import { exerciseOf, logSession, tickAll } from '../../../../../../dev/scenarios/sessions';
import { readStreakCalendar } from '../../../queries/game/progress';
import { readHome } from '../../../queries/game/readHome';
import { readQuests } from '../../../queries/game/readQuests';
import { readPlan } from '../../../queries/plan/readPlan';
import { changeTrainingSettings } from '../../plan';
import { editSession, finishSession, logPastWorkout, startSession } from '../../workout';
import { rollPeriods } from '../rollPeriods';

/** A date in March 2026, whose 2nd and 9th are Mondays. */
export const march = (date) => `2026-03-${String(date).padStart(2, '0')}`;

/** A beginner who plans Monday, Wednesday and Friday, and starts on Monday 2 March unless told. */
export async function openPlayer({ profile = {}, ...options } = {}) {
  const account = await openNodeAccount(options);
  await onboard(account, { ...HOME_BEGINNER, ...profile });
  return account;
}

/** Opens the app at that time. */
export async function openAppAt(account, time) {
  account.setNow(time);
  return (await rollPeriods(account)).hasChanged;
}

export const changeDays = (account, daysPerWeek) =>
  changeTrainingSettings(account, { ...HOME_BEGINNER, daysPerWeek });

const squats = (account, sets) => [exerciseOf(account, 'bodyweight-squat', sets, { reps: 10 })];

/** Starts a session and ticks sets of ten squats, worth 50 XP and 3 more for each set. */
export async function beginSquats(account, sets = 5) {
  await startSession(account, { kind: 'empty' });
  await tickAll(account, () => squats(account, sets));
}

export async function train(account, sets = 5) {
  await beginSquats(account, sets);
  const { sessionId, game } = await finishSession(account);
  return { sessionId, ...game };
}

export async function trainOn(account, dates, sets = 5) {
  const sessions = [];
  for (const date of dates) {
    account.setNow(`${march(date)}T18:00`);
    sessions.push(await train(account, sets));
  }
  return sessions;
}

export const editSets = (account, sessionId, sets, changes = {}) =>
  editSession(account, {
    sessionId,
    name: 'Squats',
    note: '',
    exercises: squats(account, sets),
    ...changes,
  });

export const redate = (account, sessionId, day, sets = 5) =>
  editSets(account, sessionId, sets, { timing: { day, time: '08:00' } });

/** Logs 40 minutes of squats from 08:00 on `day`. */
export const logPastSquats = (account, day, { sets = 5, ...changes } = {}) =>
  logPastWorkout(account, {
    name: 'Squats',
    note: '',
    routineId: null,
    exercises: squats(account, sets),
    timing: { day, time: '08:00' },
    durationMinutes: 40,
    ...changes,
  });

/** Two sessions of 320 XP, of which the second fells a boss of 300 HP. */
export const defeatBoss = async (account) => [await train(account, 90), await train(account, 90)];

export async function followPlan(account) {
  const { id: routineId } = (await readHome(account)).today.workout;
  return (await logSession(account, { source: { kind: 'planned', routineId } })).game;
}

/** Opens the app at 18:00 on that date of March, and does Full body A, B or C. */
export async function doRoutine(account, date, letter, options = {}) {
  await openAppAt(account, `${march(date)}T18:00`);
  const routineId = `full-body-${letter.toLowerCase()}`;
  return logSession(account, { source: { kind: 'planned', routineId, ...options } });
}

/** This week on Plan, such as "2 A done, 4 B due". */
export async function describeWeek(account) {
  return (await readPlan(account)).week
    .filter(({ routine }) => routine)
    .map(({ date, routine, status }) => `${Number(date.slice(8))} ${routine.name.at(-1)} ${status}`)
    .join(', ');
}

export async function playMission(account, missionId = missions[0].id) {
  return (await logSession(account, { source: { kind: 'mission', missionId } })).game;
}

export const characterOf = async (account) => (await readHome(account)).character;
export const fightOf = async (account) => (await readHome(account)).fight;
export const streakOf = async (account) => (await readHome(account)).streak;
export const questsOf = async (account, scope) => (await readQuests(account))[scope].quests;
export const statusesOf = async (account, scope) =>
  (await questsOf(account, scope)).map(({ status }) => status);

/** The calendar's marks for the week of 2 March. */
export async function firstWeekMarks(account) {
  const { days } = await account.db.read((sql) =>
    readStreakCalendar(sql, account.today(), march(1)),
  );
  return days
    .slice(1, 8)
    .map(({ mark }) => mark)
    .join(' ');
}

export const select = (account, statement) => account.db.read((sql) => sql.all(statement));

export async function storedPeriods(account) {
  const dates = async (statement) => (await select(account, statement)).flatMap(Object.values);
  return {
    fights: await dates('SELECT week_start FROM fights ORDER BY 1'),
    days: await dates(
      "SELECT period_start FROM quests WHERE scope = 'daily' GROUP BY 1 HAVING count(*) = 3",
    ),
  };
}
