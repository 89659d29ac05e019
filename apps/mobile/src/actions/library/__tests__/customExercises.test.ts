import { exercises } from '@tokkun/content';
import { slugSchema } from '@tokkun/contract';

import {
  addCustomExercises,
  buildCustomExercise,
  NAME_TAKEN,
  removeCustomExercise,
  saveCustomExercise,
  type ExerciseDraft,
} from '..';
import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { failEachStatement } from '../../../__tests__/support/faultSweep';
import { replaceCatalogPart } from '../../../db/catalogRepo';
import { SubscriptionRequiredError } from '../../errors';
import { addExercises, startSession } from '../../workout';
import { openLifter } from '../../workout/__tests__/lifter';

const SLED: ExerciseDraft = {
  name: 'Sled drag',
  category: 'strength',
  logging: 'weight-reps',
  muscles: ['quads'],
  equipment: [],
  instructions: '',
};

test('a custom exercise has an id that no catalog can use, and outlives a catalog update', async () => {
  const account = await openNodeAccount();
  const { id } = await saveCustomExercise(account, { ...SLED, name: '  Sled drag ' });
  expect(slugSchema.safeParse(id).success).toBe(false);

  await account.writeWithCatalog((sql) => replaceCatalogPart(sql, 'exercises', exercises.slice(1)));

  expect(account.catalog.getState().exercises.at(-1)).toMatchObject({ ...SLED, id, custom: true });
});

test('an edit keeps the id, and a removed exercise can be looked up but not chosen', async () => {
  const account = await openNodeAccount();
  const { id } = await saveCustomExercise(account, SLED);
  await failEachStatement(account, () =>
    saveCustomExercise(account, { ...SLED, muscles: ['glutes'] }, id),
  );
  await failEachStatement(account, () => removeCustomExercise(account, id));

  expect(account.catalog.getState().exercises).toHaveLength(exercises.length);
  expect(account.catalog.getState().exercise(id)).toMatchObject({
    muscles: ['glutes'],
    retired: true,
  });
  expect((await saveCustomExercise(account, SLED)).id).not.toBe(id);
});

test('once in use, an exercise keeps the fields of its sets', async () => {
  const account = await openLifter();
  const { id } = await saveCustomExercise(account, { ...SLED, logging: 'time' });
  const loggedAs = (logging: ExerciseDraft['logging']) =>
    saveCustomExercise(account, { ...SLED, logging }, id);
  await loggedAs('weight-reps');
  await startSession(account, { kind: 'empty' });
  await addExercises(account, [id]);

  await expect(loggedAs('time')).rejects.toThrow('already in use');
  expect((await loggedAs('bodyweight-reps')).logging).toBe('bodyweight-reps');
});

test.each([
  ['weight-reps', 'assisted-reps'],
  ['assisted-reps', 'bodyweight-reps'],
] as const)('once in use, %s cannot become %s', async (before, after) => {
  const account = await openLifter();
  const { id } = await saveCustomExercise(account, { ...SLED, logging: before });
  await startSession(account, { kind: 'empty' });
  await addExercises(account, [id]);

  await expect(saveCustomExercise(account, { ...SLED, logging: after }, id)).rejects.toThrow(
    'already in use',
  );
});

test.each<[Partial<ExerciseDraft>, string]>([
  [{}, 'strength'],
  [{ muscles: ['abs'] }, 'willpower'],
  [{ logging: 'time' }, 'willpower'],
  [{ category: 'cardio', logging: 'time' }, 'endurance'],
  [{ category: 'stretch', logging: 'time' }, 'vitality'],
])('%j feeds %s', (change, stat) => {
  expect(buildCustomExercise('custom:1', { ...SLED, ...change }).stat).toBe(stat);
});

test('bad names, catalog exercises and locked accounts are refused', async () => {
  const account = await openNodeAccount();
  const named = (name: string) => saveCustomExercise(account, { ...SLED, name });
  await expect(named('PUSH-UP ')).rejects.toThrow(NAME_TAKEN);
  await expect(named(' ')).rejects.toThrow('Enter a name');
  await expect(named('x'.repeat(101))).rejects.toThrow('100 characters at most');
  await expect(saveCustomExercise(account, SLED, 'push-up')).rejects.toThrow('Only your own');
  await expect(removeCustomExercise(account, 'push-up')).rejects.toThrow('Only your own');
  await account.setAccess('locked');
  await expect(named('Sled drag')).rejects.toThrow(SubscriptionRequiredError);

  expect(account.catalog.getState().exercises).toMatchObject(exercises);
});

test('hundreds are added in as many statements as one', async () => {
  const account = await openNodeAccount();
  const add = (count: number) =>
    account.watch(() =>
      account.writeWithCatalog((sql) => addCustomExercises(sql, Array(count).fill(SLED))),
    );
  expect(await add(300)).toEqual(await add(1));

  expect(account.catalog.getState().exercises).toHaveLength(exercises.length + 301);
});
