import { findRoutine } from '@tokkun/rules';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import { readBoss, readPastFights } from '../../queries/game/readBoss';
import { readHome } from '../../queries/game/readHome';
import { readTitles } from '../../queries/game/readTitles';
import { readPlan } from '../../queries/plan/readPlan';
import { readHistoryPage, readSessionDetail } from '../../queries/progress/history';
import { readMonth, readOverview } from '../../queries/progress/overview';
import { readRecordsByExercise } from '../../queries/progress/records';
import { readCurrentTraining } from '../../queries/settings/readCurrentTraining';

const RELEASED_RECORD_KINDS = ['weight', 'reps', 'seconds'];
const SET_FIELDS = ['reps', 'weightKg', 'seconds', 'distanceMeters', 'warmUp', 'effort'];
const PLAN_ITEM_FIELDS = ['exerciseId', 'sets', 'targetReps', 'maxReps', 'targetSeconds'];

async function readAllPages(account, readPage) {
  const items = [];
  for (;;) {
    const page = await readPage(account, items.at(-1) ?? null);
    if (page.length === 0) return items;
    items.push(...page);
  }
}

async function readWorkout(account, sessionId) {
  const session = await readSessionDetail(account, sessionId);
  return {
    ...pick(session, 'name', 'note', 'day', 'startedAt', 'endedAt', 'setCount', 'xp', 'damage'),
    exercises: session.exercises.map((exercise) => ({
      ...pick(exercise, 'exerciseId', 'note', 'superset'),
      sets: exercise.sets.map((set) => pick(set, SET_FIELDS)),
    })),
  };
}

/**
 * What the screens show, in the shape of the facts fixtures. When a query changes its shape, map it
 * back here: the fixtures never change.
 */
export async function readFacts(account) {
  const today = account.today();
  const { character, streak, chapter } = await readHome(account);
  const { profile, nextWeek } = await readPlan(account);
  const { basePlan } = await readCurrentTraining(account);
  const history = await readAllPages(account, readHistoryPage);
  const fights = [
    (await readBoss(account)).fight,
    ...(await readAllPages(account, readPastFights)),
  ];
  const monthStarts = uniq(history.map(({ day }) => `${day.slice(0, 7)}-01`));
  const months = await Promise.all(monthStarts.map((day) => readMonth(account, today, day)));

  return {
    character: {
      ...pick(character, 'xpTotal', 'rank', 'title'),
      stats: character.stats.map((stat) => pick(stat, 'stat', 'level', 'fraction')),
    },
    streak,
    chapter: pick(chapter, 'number', 'progress'),
    pastDays: months
      .flatMap(({ days }) => days)
      .filter(({ day }) => day < today)
      .map(({ day, mark }) => `${day} ${mark}`),
    weeklyXp: (await readOverview(account, today)).weeks.map(({ xp }) => xp),
    profile: pick(profile, 'goal', 'experience', 'equipment', 'daysPerWeek'),
    plan: nextWeek.map(
      ({ routine }) =>
        routine && {
          name: routine.name,
          items: routine.items.map((item, index) => ({
            ...pick(item, PLAN_ITEM_FIELDS),
            // The fixtures hold the routine's own rest, not one that was saved in the logger.
            restSeconds: findRoutine(basePlan, routine.id).items[index].restSeconds,
          })),
        },
    ),
    workouts: await Promise.all(history.map(({ sessionId }) => readWorkout(account, sessionId))),
    records: (await readRecordsByExercise(account))
      .flatMap(({ records }) => records)
      .filter(({ kind }) => RELEASED_RECORD_KINDS.includes(kind))
      .map(({ exerciseId, kind, value, day }) => `${exerciseId} ${kind} ${value} ${day}`)
      .sort(),
    fights: fights.map((fight) =>
      pick(fight, 'weekStart', 'boss.name', 'maxHp', 'hp', 'claimed', 'status'),
    ),
    titles: (await readAllPages(account, readTitles)).map((title) =>
      pick(title, 'name', 'themeId', 'equipped'),
    ),
  };
}
