import { exercises, themes } from '@tokkun/content';
import { LOGGING_KINDS } from '@tokkun/contract';
import { HOUR, LOGGED_FIELDS, EMPTY_SET, toKg, UNITS } from '@tokkun/rules';
import fc from 'fast-check';
import pick from 'lodash/pick';

import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { GYM_BEGINNER } from '../../../../../../dev/scenarios/onboarding';
import { logSession } from '../../../../../../dev/scenarios/sessions';
import { changeSettings } from '../../changeSettings';
import { completeOnboarding } from '../../completeOnboarding';
import { rollPeriods } from '../../game/rollPeriods';
import { saveCustomExercise } from '../../library';
import { editSession, startSession } from '../../workout';
import { finished } from '../../workout/__tests__/lifter';

const AWKWARD = [
  '=1+1',
  "'=x",
  '-5 kg',
  '@home',
  '"a", b; c',
  'one\ntwo',
  'left\\neutral',
  "it's",
  '重い 💪',
  '007',
];
const text = fc
  .oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'grapheme', maxLength: 12 }))
  .map((typed) => typed.trim());

/** Every digit of a double is used, as in a weight converted from pounds. */
const amount = (most: number) =>
  fc.oneof(
    fc.nat(2 ** 30).map((share) => (share / (2 ** 30 + 7)) * most),
    fc.nat(4000).map((quarters) => toKg(quarters / 4, 'lb')),
  );

const set = fc.record({
  reps: fc.nat(200),
  seconds: fc.nat(7200),
  weightKg: fc.option(amount(500)),
  distanceMeters: fc.option(amount(1e6)),
  effort: fc.option(fc.constantFrom(6, 8.5, 10)),
  warmUp: fc.boolean(),
});

const entry = fc.record({
  exerciseId: fc.oneof(fc.constant('custom:1'), fc.constantFrom(...exercises.map(({ id }) => id))),
  note: text,
  superset: fc.option(fc.nat(2)),
  sets: fc.array(set, { minLength: 1, maxLength: 4 }),
});

export const anyLife = fc.record({
  themeId: fc.constantFrom(...themes.map(({ id }) => id)),
  unit: fc.constantFrom(...UNITS),
  custom: fc.record({
    name: fc.constantFrom('=SUM(A1)', 'Bench press', 'Löwen, "sprung"'),
    logging: fc.constantFrom(...LOGGING_KINDS),
  }),
  sessions: fc.array(
    fc.record({
      afterHours: fc.nat(200),
      name: text.filter(Boolean),
      note: text,
      entries: fc.array(entry, { minLength: 1, maxLength: 4 }),
    }),
    { minLength: 1, maxLength: 6 },
  ),
  stillTraining: fc.boolean(),
});

type Life = typeof anyLife extends fc.Arbitrary<infer Value> ? Value : never;

export async function live({ themeId, unit, custom, sessions, stillTraining }: Life) {
  const account = await openNodeAccount();
  await completeOnboarding(account, { themeId, profile: GYM_BEGINNER });
  await changeSettings(account, { unit });
  await saveCustomExercise(account, {
    ...custom,
    category: 'stretch',
    muscles: ['upper-back', 'lats'],
    equipment: ['pull-up-bar'],
    instructions: '',
  });
  for (const { afterHours, name, note, entries } of sessions) {
    const logged = entries.map(({ sets, ...rest }) => {
      const { stat, logging } = account.catalog.getState().exercise(rest.exerciseId);
      const fields = [...LOGGED_FIELDS[logging], 'effort', 'warmUp'];
      return {
        ...rest,
        stat,
        logging,
        sets: sets.map((all) => ({ ...EMPTY_SET, ...pick(all, fields) })),
      };
    });
    const from = account.now() + afterHours * HOUR;
    const { sessionId } = await logSession(account, {
      source: { kind: 'empty' },
      perform: () => logged,
      from,
      until: from + HOUR / 2,
    });
    await editSession(account, { ...(await finished(account, sessionId)), sessionId, name, note });
  }
  await rollPeriods(account);
  if (stillTraining) await startSession(account, { kind: 'planned', routineId: 'full-body-a' });
  return account;
}
