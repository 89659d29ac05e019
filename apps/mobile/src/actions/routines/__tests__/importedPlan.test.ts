import { listScheduledRoutines } from '@tokkun/rules';

import { adoptImportedPlan } from '..';
import { createProgrammeCsv } from '../../../../../../test/support/programmeCsv';
import { failEachStatement } from '../../../__tests__/support/faultSweep';
import { tableScans } from '../../../__tests__/support/tableScans';
import { readImportedPlan } from '../../../queries/routines/readImportedPlan';
import { readCurrentTraining } from '../../../queries/settings/readCurrentTraining';
import { openPlayer } from '../../game/__tests__/player';
import { undoImport } from '../../transfer';
import { importText } from '../../transfer/__tests__/files';
import { readCurrentPlan, startRoutine } from './ownRoutines';

let account;
let importedPlan;

beforeEach(async () => {
  account = await openPlayer();
  await importText(account, createProgrammeCsv(account.today()).text);
  importedPlan = await readImportedPlan(account);
});

const readScheduled = async () => listScheduledRoutines(await readCurrentPlan(account));

test('schedules the routines, and keeps the generated ones', async () => {
  await adoptImportedPlan(account, importedPlan);
  expect((await readScheduled()).map(({ name }) => name)).toEqual(['Push', 'Pull', 'Legs']);
  expect((await readCurrentPlan(account)).routines).toHaveLength(6);
});

test('adds the equipment that the routines use', async () => {
  await adoptImportedPlan(account, importedPlan);
  const { profile } = await readCurrentTraining(account);
  expect(profile.equipment).toEqual(expect.arrayContaining(['barbell', 'cable']));
});

test('a second tap adds nothing', async () => {
  await adoptImportedPlan(account, importedPlan);
  const expected = await readCurrentPlan(account);
  await adoptImportedPlan(account, importedPlan);
  expect(await readCurrentPlan(account)).toEqual(expected);
});

test('is not offered again once adopted', async () => {
  await adoptImportedPlan(account, importedPlan);
  expect(await readImportedPlan(account)).toBeNull();
});

test('the routines and their custom exercises outlive an undo of the import', async () => {
  await adoptImportedPlan(account, importedPlan);
  await undoImport(account, 1);
  const [push] = await readScheduled();
  expect((await startRoutine(account, push.id)).at(-1).exerciseId).toBe('custom:1');
});

test('is adopted whole or not at all', async () => {
  await failEachStatement(account, () => adoptImportedPlan(account, importedPlan));
});

test('is found without a scan of the history', async () => {
  const statements = await account.watch(() => readImportedPlan(account));
  expect(await tableScans(account, statements, ['sessions', 'session_exercises', 'sets'])).toEqual(
    [],
  );
});
