import { HOUR, addDays } from '@tokkun/rules';

import { exerciseOf, logSession, tickAll } from '../../../../../../dev/scenarios/sessions';
import { readHome } from '../../../queries/game/readHome';
import { readCurrentTraining } from '../../../queries/settings/readCurrentTraining';
import * as workout from '../../workout';
import { select } from './player';
import { weekOf } from './recount';

const createContent = (account, { lifts, reps, holds, seconds }) => ({
  name: 'Workout',
  note: '',
  exercises: [
    exerciseOf(account, lifts % 2 ? 'push-up' : 'reverse-lunge', lifts, { reps }),
    exerciseOf(account, 'plank', holds, { seconds }),
  ],
});

async function pickSession(account, pick) {
  const sessions = await select(account, 'SELECT id, day FROM sessions');
  return sessions[pick % sessions.length];
}

/** One of the plan's routines, or an empty workout. */
async function pickSource(account, pick) {
  const { routines } = (await readCurrentTraining(account)).plan;
  const routineId = routines[pick % (routines.length + 1)]?.id ?? null;
  return { kind: routineId ? 'planned' : 'empty', routineId, isShort: pick % 5 === 0 };
}

async function finish({ account, model }, work, script) {
  const perform = () => createContent(account, work).exercises;
  const { sessionId } = await logSession(account, { ...script, perform });
  model.credit(sessionId, account.today());
  return sessionId;
}

export const sessionMoves = {
  async finish(game, { work, pick, waitHours, hours }) {
    const { account } = game;
    if (account.access() !== 'active') return;
    const from = account.now() + waitHours * HOUR;
    await finish(game, work, {
      source: await pickSource(account, pick),
      from,
      until: from + hours * HOUR,
    });
    return weekOf(account.today());
  },
  async leave({ account, model }, { work, pick, hours }) {
    if (account.access() !== 'active') return;
    const tickedOn = account.today();
    await workout.startSession(account, await pickSource(account, pick));
    await tickAll(account, () => createContent(account, work).exercises);
    account.setNow(account.now() + hours * HOUR);
    model.credit((await workout.finishIdleSession(account)).sessionId, tickedOn);
    return weekOf(tickedOn);
  },
  async makeUp(game, { work }) {
    const { account } = game;
    const { makeUp } = (await readHome(account)).today;
    if (account.access() !== 'active' || !makeUp) return;
    const source = { kind: 'planned', routineId: makeUp.id, makeUpFor: makeUp.date };
    const sessionId = await finish(game, work, { source });
    const rows = await select(
      account,
      `SELECT scheduled_day FROM sessions WHERE id = ${sessionId}`,
    );
    expect(rows).toEqual([{ scheduled_day: makeUp.date }]);
    return weekOf(account.today());
  },
  async logPast({ account, model }, { work, pick, daysAgo }) {
    const day = addDays(account.today(), -daysAgo);
    const { routineId } = await pickSource(account, pick);
    const input = { routineId, timing: { day, time: '00:00' }, durationMinutes: 30 };
    const log = () =>
      workout.logPastWorkout(account, { ...createContent(account, work), ...input });
    if (daysAgo < 0 || account.access() !== 'active') return expect(log()).rejects.toThrow();
    await log();
    const [{ id }] = await select(account, 'SELECT max(id) AS id FROM sessions');
    model.setDate(account, id, day);
    return model.getOpenWeek(account, id);
  },
  async redate({ account, model }, { work, pick, daysAgo }) {
    const session = await pickSession(account, pick);
    if (!session) return;
    const day = addDays(account.today(), -daysAgo);
    const changes = { sessionId: session.id, timing: { day, time: '00:00' }, durationMinutes: 20 };
    const edit = () =>
      workout.editSession(account, { ...createContent(account, work), ...changes });
    if (daysAgo < 0) return expect(edit()).rejects.toThrow('in the future');
    await edit();
    if (day !== session.day) model.setDate(account, session.id, day);
    return model.getOpenWeek(account, session.id);
  },
  async edit({ account, model }, { pick, work }) {
    const session = await pickSession(account, pick);
    if (!session) return;
    await workout.editSession(account, { ...createContent(account, work), sessionId: session.id });
    return model.getOpenWeek(account, session.id);
  },
  async delete({ account, model }, { pick }) {
    const session = await pickSession(account, pick);
    if (!session) return;
    await workout.deleteSession(account, session.id);
    return model.getOpenWeek(account, session.id);
  },
};
