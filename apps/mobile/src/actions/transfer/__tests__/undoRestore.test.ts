import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createBackup, openRestorePoint, restoreBackup } from '..';
import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { GYM_REGULAR, onboard } from '../../../../../../dev/scenarios/onboarding';
import { exerciseOf, logSession } from '../../../../../../dev/scenarios/sessions';
import { addMigration } from '../../../__tests__/support/addMigration';
import { failEachStatement } from '../../../__tests__/support/faultSweep';
import { createTemporaryDirectory } from '../../../__tests__/support/temporaryDirectory';
import { openAccount } from '../../../account/account';
import { eraseAccountData } from '../../../account/accountBase';
import { getRestorePointFileName } from '../../../account/restorePoint';
import { changeSettings } from '../../changeSettings';
import { openLifter, SQUAT, squatRecord } from '../../workout/__tests__/lifter';
import { restoreBackupText } from './files';

let backupText;
let directory;
let account;
let originalText;

const logSquats = (trainee, weightKg) =>
  logSession(trainee, {
    source: { kind: 'empty' },
    perform: () => [exerciseOf(trainee, SQUAT, 3, { weightKg, reps: 8 })],
  });

async function undoRestore(target = account) {
  const { backup } = await openRestorePoint(target, target.restorePoint.getState());
  await restoreBackup(target, backup).finally(backup.scratch.db.close);
}

beforeAll(async () => {
  const source = await openLifter();
  await logSquats(source, 50);
  backupText = (await createBackup(source)).text;
});

beforeEach(async () => {
  directory = createTemporaryDirectory();
  account = await openNodeAccount({ directory });
  await onboard(account, GYM_REGULAR);
  await logSquats(account, 77);
  await changeSettings(account, { unit: 'lb' });
  originalText = (await createBackup(account)).text;
  await restoreBackupText(account, backupText);
});

afterEach(() => account.db.close());

test('undo brings back every row and setting', async () => {
  expect((await squatRecord(account)).value).toBe(50);
  await undoRestore();
  expect((await createBackup(account)).text).toBe(originalText);
});

test('redo brings back a workout logged between the restore and the undo', async () => {
  await logSquats(account, 55);
  await undoRestore();
  expect(account.restorePoint.getState().replacedBy).toBe('undo');
  await undoRestore();
  expect((await squatRecord(account)).value).toBe(55);
});

test('undo works after an update of the app', async () => {
  await account.db.close();
  addMigration('CREATE TABLE test_badges (id INTEGER PRIMARY KEY) STRICT');
  account = await openAccount(account.services, account.userId);
  await undoRestore();
  expect((await squatRecord(account)).value).toBe(77);
  expect(await account.db.read((sql) => sql.all('SELECT * FROM test_badges'))).toEqual([]);
});

test('an undo that fails at any statement can be tried again', async () => {
  await failEachStatement(account, undoRestore);
  expect((await squatRecord(account)).value).toBe(77);
});

test('a damaged copy is refused', async () => {
  writeFileSync(join(directory, getRestorePointFileName(account.userId, 'a')), Buffer.alloc(4096));
  await expect(undoRestore()).rejects.toThrow('The earlier data is damaged');
  expect((await squatRecord(account)).value).toBe(50);
});

test('only one copy is kept', async () => {
  await restoreBackupText(account, backupText);
  expect(readdirSync(directory).filter((name) => name.includes('.undo-'))).toHaveLength(1);
});

test('erasing the account erases every copy', async () => {
  await account.db.close();
  writeFileSync(join(directory, `tokkun-${account.userId}.db.old`), '');
  await eraseAccountData(account.services, account.userId);
  expect(readdirSync(directory)).toEqual([]);
  expect(await account.services.storage.getItem(`restore-point.${account.userId}`)).toBeNull();
});

test('a restore on a new phone has nothing to undo', async () => {
  const newAccount = await openNodeAccount();
  await restoreBackupText(newAccount, backupText);
  expect(newAccount.restorePoint.getState()).toBeNull();
});
