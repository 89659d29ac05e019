import { HOUR, MINUTE } from '@tokkun/rules';
import fc from 'fast-check';

import * as workout from '..';
import type { NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { readCharacter } from '../../../db/characterRepo';
import { SubscriptionRequiredError } from '../../errors';
import {
  SQUAT,
  editOf,
  finished,
  importedSquats,
  logSquats,
  openLifter,
  squatRecord,
  startPlanned,
} from './lifter';

let account: NodeAccount;
beforeEach(async () => void (account = await openLifter()));

const xpTotal = async () => (await account.db.read(readCharacter)).xpTotal;

describe('finishing', () => {
  test('needs a ticked set', async () => {
    await startPlanned(account);
    await expect(workout.finishSession(account)).rejects.toThrow('Tick at least one set');
  });

  test('drops what is unticked, counts once, and works after the subscription ends', async () => {
    const { squat } = await startPlanned(account);
    account.setNow(account.now() + 5 * MINUTE);
    await workout.tickSet(account, squat.setIds[1]);
    await account.setAccess('lapsed');
    account.setNow(account.now() + 6 * HOUR);
    const [result, second] = await Promise.all([
      workout.finishSession(account),
      workout.finishSession(account),
    ]);
    expect(second).toBeNull();
    expect(result).toMatchObject({ setCount: 1, volumeKg: 160, durationSeconds: 300 });
    expect(await finished(account, result!.sessionId)).toMatchObject({
      rest: null,
      exercises: [{ exerciseId: SQUAT, sets: [{ id: squat.setIds[1] }] }],
    });
    expect(await xpTotal()).toBe(52);
  });

  test('shows each new record once, and no tie', async () => {
    expect((await logSquats(account, '60')).records).toEqual([
      { exerciseId: SQUAT, kind: 'weight', value: 60, previous: null },
      { exerciseId: SQUAT, kind: 'reps', value: 8, previous: null },
    ]);
    expect((await logSquats(account, '60.01')).records).toEqual([]);
    expect((await logSquats(account, '65', '5')).records).toEqual([
      { exerciseId: SQUAT, kind: 'weight', value: 65, previous: 60 },
    ]);
  });
});

describe('correcting history', () => {
  test('an edit recomputes records and XP, and a delete takes them back', async () => {
    const first = await logSquats(account, '60');
    const { sessionId } = await logSquats(account, '65');
    await account.setAccess('lapsed');
    await workout.editSession(
      account,
      await editOf(account, sessionId, { weightKg: 70, reps: 10 }),
    );
    expect(await squatRecord(account)).toMatchObject({ value: 70, sessionId });
    expect(await xpTotal()).toBe(58 + 59);
    await workout.deleteSession(account, sessionId);
    await workout.deleteSession(account, sessionId);
    expect(await squatRecord(account)).toMatchObject({ value: 60, sessionId: first.sessionId });
    expect(await xpTotal()).toBe(58);
  });

  test('an exercise that is edited out loses its records', async () => {
    const edit = await editOf(account, (await logSquats(account, '60')).sessionId, {});
    await workout.editSession(account, {
      ...edit,
      exercises: [{ ...edit.exercises[0]!, exerciseId: 'leg-press' }],
    });
    expect(await squatRecord(account)).toBeUndefined();
  });

  test.each([
    [{ done: false }, 'at least one set'],
    [{ weightKg: 600 }, 'Enter 0 to 500 kg'],
    [{ weightKg: NaN }, 'Enter 0 to 500 kg'],
    [{ reps: 8.5 }, 'whole reps'],
    [{ reps: null }, 'Enter the reps'],
    [{ effort: 11 }, 'Effort'],
  ])('an edit to %p is refused', async (values, message) => {
    const edit = await editOf(account, (await logSquats(account, '60')).sessionId, values);
    await expect(workout.editSession(account, edit)).rejects.toThrow(message);
  });

  test('an account that never subscribed cannot', async () => {
    await account.setAccess('locked');
    await expect(workout.deleteSession(account, 1)).rejects.toThrow(SubscriptionRequiredError);
  });
});

test('after any imports and deletions, the record is what a replay of history gives', async () => {
  const session = fc.record({ hour: fc.nat(500), hundredths: fc.nat(25), deleted: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(session, { selector: ({ hour }) => hour }),
      async (sessions) => {
        const ids = await account.db.write(async (sql) => {
          const rows = sessions.map(({ hour, hundredths }) =>
            importedSquats(hour * HOUR, 60 + hundredths / 100),
          );
          const ids = await workout.insertFinishedSessions(sql, rows);
          await workout.deleteFinishedSessions(
            sql,
            ids.filter((_, index) => sessions[index]!.deleted),
          );
          return ids;
        });
        let holder;
        for (const next of sessions
          .filter(({ deleted }) => !deleted)
          .sort((a, b) => a.hour - b.hour)) {
          if (!holder || next.hundredths >= holder.hundredths + 5) holder = next;
        }
        expect((await squatRecord(account))?.startedAt).toBe(holder && holder.hour * HOUR);
        await account.db.write((sql) => workout.deleteFinishedSessions(sql, ids));
      },
    ),
    { seed: 1 },
  );
});
