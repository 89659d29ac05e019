import fc from 'fast-check';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { createBackup, exportCsv } from '..';
import { openNodeAccount, type NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { dumpTables } from '../../../__tests__/support/faultSweep';
import { readFinishedSessionIds } from '../../../db/exportRepo';
import { editSession } from '../../workout';
import { editOf, finished, logSquats, openLifter } from '../../workout/__tests__/lifter';
import { anyLife, live } from './anyLife';
import { importText, restoreBackupText } from './files';

const RUNS = { seed: 9, numRuns: 15, endOnFailure: true };

/** A restore stores the exercises in use before the rest of the catalog. */
async function dumpComparableTables(account: NodeAccount) {
  const tables = await dumpTables(account);
  return { ...omit(tables, 'sqlite_sequence'), exercises: sortBy(tables.exercises, 'id') };
}

test('backup then restore is the identity', () =>
  fc.assert(
    fc.asyncProperty(anyLife, fc.boolean(), async (life, phoneIsInUse) => {
      const original = await live(life);
      const other = await (phoneIsInUse ? openLifter() : openNodeAccount());
      if (phoneIsInUse) await logSquats(other, '77');
      other.setNow(original.now());
      await restoreBackupText(other, (await createBackup(original)).text);

      expect(await dumpComparableTables(other)).toEqual(await dumpComparableTables(original));
      expect(other.catalog.getState().exercise('custom:1').name).toBe(life.custom.name);
      expect(other.settings.getState()).toEqual({
        ...original.settings.getState(),
        lastBackupAt: original.now(),
      });
    }),
    RUNS,
  ));

async function historyOf(account: NodeAccount) {
  const ids = await account.db.read(readFinishedSessionIds);
  const sessions = await Promise.all(ids.map((id) => finished(account, id)));
  return sessions.map((session) => ({
    ...omit(session, 'id', 'kind', 'ticks'),
    exercises: session.exercises.map((entry) => ({
      ...omit(entry, 'id'),
      exercise: account.catalog.getState().exercise(entry.exerciseId),
      sets: entry.sets.map((set) => omit(set, 'id')),
    })),
  }));
}

test('an export adds nothing to its own account, and all of itself to another', () =>
  fc.assert(
    fc.asyncProperty(anyLife, async (life) => {
      const original = await live(life);
      const { text } = await exportCsv(original);
      expect(await importText(original, text)).toBe(0);

      const other = await openLifter();
      expect(await importText(other, text)).toBe(life.sessions.length);
      expect(await historyOf(other)).toEqual(await historyOf(original));
    }),
    RUNS,
  ));

test('text that a spreadsheet would run stays text', async () => {
  const account = await openLifter();
  const { sessionId } = await logSquats(account, '62.5');
  await editSession(account, {
    ...(await editOf(account, sessionId, {})),
    name: 'a;=2',
    note: '=1+1',
  });
  const [header, firstSet] = (await exportCsv(account)).text.split('\r\n');
  expect(header).toMatch(/^\uFEFFWorkout #,Date,Start,Workout Name,Exercise,Set,/);
  expect(firstSet).toContain(`"a;=2",Barbell back squat,1,working,62.5,137.8,8,,,,,,"'=1+1",`);
});

test('an account with no sets is told so', async () => {
  await expect(exportCsv(await openLifter())).rejects.toThrow('no sets to export');
});
