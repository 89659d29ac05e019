// The game worked out the slow way, from the logged sets. It shares no code with the rules.
import { STATS } from '@tokkun/contract';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import moment from 'moment';

import { select } from './player';

export const weekOf = (day) => moment.utc(day).startOf('isoWeek').format('YYYY-MM-DD');
export const shiftDate = (day, days) => moment.utc(day).add(days, 'days').format('YYYY-MM-DD');
const dayBefore = memoize((day) => shiftDate(day, -1));

/** `finishes` holds what the test saw at each Finish: the date, and the story that was running. */
export async function recountSessions(account, finishes) {
  const rows = await select(
    account,
    `SELECT sessions.id, day, scheduled_day AS scheduledDay, count(*) AS sets, total(reps) AS reps, total(seconds) AS seconds,
       ${STATS.map((stat) => `sum(stat = '${stat}') AS ${stat}`)}
     FROM sessions JOIN session_exercises entry ON session_id = sessions.id
       JOIN sets ON session_exercise_id = entry.id
     WHERE status = 'finished' GROUP BY sessions.id`,
  );
  return rows
    .filter(({ id }) => finishes.get(id).isInGame)
    .map((row) => {
      const earned = 50 + 2 * row.sets + Math.floor(row.reps / 10) + Math.floor(row.seconds / 60);
      const xp = Math.min(400, earned);
      return { ...row, ...finishes.get(row.id), xp, damage: Math.floor(xp / 2) };
    });
}

export function recountWork(sessions) {
  return {
    sessions: sessions.length,
    sets: sumBy(sessions, 'sets'),
    reps: sumBy(sessions, 'reps'),
    seconds: sumBy(sessions, 'seconds'),
    minutes: Math.floor(sumBy(sessions, 'seconds') / 60),
    weeks: new Set(sessions.map(({ day }) => weekOf(day))).size,
  };
}

export async function recountStreak(account, sessions) {
  const schedules = await select(account, 'SELECT * FROM schedules ORDER BY since DESC');
  const weekdaysOn = (day) =>
    JSON.parse((schedules.find(({ since }) => since <= day) ?? schedules.at(-1)).days).map(
      ({ weekday }) => weekday,
    );
  const overrides = await select(account, 'SELECT * FROM day_overrides');
  const pauses = await select(account, 'SELECT * FROM pauses');
  const today = account.today();

  const isRequired = memoize((day) => {
    if (sessions.some((session) => session.scheduledDay === day && session.day < day)) return false;
    if (pauses.some((pause) => pause.first_day <= day && day <= (pause.last_day ?? day)))
      return false;
    const override = overrides.find((row) => row.day === day);
    if (override) return override.is_training === 1;
    const weekday = moment.utc(day).isoWeekday() - 1;
    return [dayBefore(day), day].every((date) => weekdaysOn(date).includes(weekday));
  });

  const trainedDays = new Set(sessions.map(({ day }) => day));
  function countRunTo(lastDay) {
    let length = 0;
    for (let day = lastDay; ; day = dayBefore(day)) {
      if (trainedDays.has(day)) length += 1;
      else if (day !== lastDay && isRequired(day)) return length;
    }
  }

  const tomorrow = shiftDate(today, 1);
  return {
    streak: countRunTo(trainedDays.has(tomorrow) ? tomorrow : today),
    // A run that lies in the future counts only once a later one exists.
    ...(sessions.every(({ day }) => day <= tomorrow) && {
      bestStreak: Math.max(0, ...[...trainedDays].map(countRunTo)),
    }),
  };
}

export function rankOfXp(xp) {
  return 'EDCBAS'[[1_000, 3_500, 8_000, 16_000, 30_000].filter((least) => xp >= least).length];
}
