import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getDatabaseName } from '@tokkun/mobile/src/account/account';
import { withDatabaseFile } from '@tokkun/mobile/src/db/databaseFile';
import { shareAsync } from 'expo-sharing';

import { allowErrors, launchApp, type App } from './support';
import { cancelSaveDialog, pickFile, readLastSharedFile, saveFile } from './support/files';
import { SQUAT } from './support/logger';

const PAGE_SIZE = 4096;
const UNMATCHED_NAME = 'Zercher carry';
const UNMATCHED_CSV = {
  name: 'log.csv',
  text: `Date,Exercise,Category,Weight (kg),Reps\n2025-11-20,${UNMATCHED_NAME},Legs,42.5,5`,
};

let app: App;

beforeEach(async () => {
  app = await launchApp('squat-60');
  await app.openSettings();
});

const saveBackup = () => saveFile(app, /^Back up now/);

async function restoreBackup(backup) {
  await pickFile(app, /^Restore a backup/, backup);
  await app.sheet.press('Restore');
}

async function readRecordsFromSettings() {
  await app.goBack();
  await app.selectTab('Progress');
  return app.getText();
}

/** Ends on Settings, with Records covered and showing the new custom exercise. */
async function importAndLeaveRecordsOpen() {
  await app.press(/^Import workouts/);
  await pickFile(app, 'Choose a file', UNMATCHED_CSV);
  await app.press('Import 1 workout');
  await app.press('See your progress');
  await app.selectTab('Records');
  expect(app.getText()).toContain(UNMATCHED_NAME);
  await app.openSettings();
}

describe('backing up', () => {
  test('a saved backup is shown as the last one', async () => {
    expect((await saveBackup()).name).toBe('tokkun-backup-2026-06-01.json');
    expect(app.getText()).toContain('Last backup:');
  });

  test('a cancelled backup does not count', async () => {
    cancelSaveDialog();
    await app.press(/^Back up now/);
    expect(app.getText()).toContain('No backup yet');
    expect(app.getToasts()).toEqual(['No backup was saved.']);
  });

  test('signing out deletes exported files from the cache', async () => {
    await app.press(/^Export CSV/);
    expect((await readLastSharedFile()).text).toContain(SQUAT);
    await app.press('Sign out');
    await app.sheet.press('Sign out');
    await expect(readLastSharedFile()).rejects.toThrow();
  });
});

describe('with a custom exercise on a covered screen', () => {
  let earlierBackup;
  beforeEach(async () => {
    earlierBackup = await saveBackup();
    await importAndLeaveRecordsOpen();
  });

  test('undoing its import removes it', async () => {
    await app.press(/^Import workouts/);
    await app.press('Undo the import of log.csv');
    await app.sheet.press('Undo import');
    await app.goBack();
    const records = await readRecordsFromSettings();
    expect(records).toContain(SQUAT);
    expect(records).not.toContain(UNMATCHED_NAME);
  });

  test('restoring an earlier backup removes it', async () => {
    await restoreBackup(earlierBackup);
    const records = await readRecordsFromSettings();
    expect(records).toContain(SQUAT);
    expect(records).not.toContain(UNMATCHED_NAME);
  });

  test('undoing that restore brings it back', async () => {
    await restoreBackup(earlierBackup);
    await app.press(/^Undo restore/);
    await app.sheet.press('Undo');
    expect(app.has('button', /^Redo restore/)).toBe(true);
    expect(await readRecordsFromSettings()).toContain(UNMATCHED_NAME);
  });
});

describe('after a restore', () => {
  beforeEach(async () => restoreBackup(await saveBackup()));

  test('Undo is still offered after a restart', async () => {
    await app.restart();
    await app.openSettings();
    expect(app.has('button', /^Undo restore/)).toBe(true);
  });

  test('deleting the account erases the replaced data too', async () => {
    await app.setControls({ offline: false });
    await app.press('Delete account');
    await app.sheet.press('Delete for good');
    expect(readdirSync(app.databaseDirectory)).toEqual([]);
  });
});

describe('a restored reminder', () => {
  let backup;
  beforeEach(async () => {
    await app.toggleSwitch(/^Remind me to train/);
    backup = await saveBackup();
    await app.toggleSwitch(/^Remind me to train/);
  });

  test('resumes unasked where notifications are allowed', async () => {
    await restoreBackup(backup);
    expect(app.has('dialog')).toBe(false);
    expect(app.getNotifications()).not.toEqual([]);
  });

  test('is offered where they are not yet allowed', async () => {
    await app.setControls({ permission: 'unasked' });
    await app.returnToForeground();
    await restoreBackup(backup);
    expect(app.getNotifications()).toEqual([]);
    await app.sheet.press('Turn it on');
    expect(app.getNotifications()[0].trigger).toMatchObject({ date: new Date('2026-06-01T18:00') });
  });
});

describe('a corrupt database', () => {
  let backup;

  async function restartWithZeroedRootPage(tableName) {
    await app.stop();
    const name = getDatabaseName(app.user.id);
    const row = await withDatabaseFile(app.services.sqlite, name, (db) =>
      db.read((sql) => sql.get('SELECT rootpage FROM sqlite_schema WHERE name = ?', tableName)),
    );
    const end = (row?.rootpage ?? 1) * PAGE_SIZE;
    const path = join(app.databaseDirectory, name);
    writeFileSync(path, readFileSync(path).fill(0, end - PAGE_SIZE, end));
    await app.start();
  }

  beforeEach(async () => {
    allowErrors(/malformed|not a database/);
    backup = await saveBackup();
  });

  test('found at launch is cured by Restore on the recovery screen', async () => {
    await restartWithZeroedRootPage('sqlite_schema');
    expect(app.getText()).toContain('Part of it is damaged');
    await restoreBackup(backup);
    expect(app.has('tab', 'Home')).toBe(true);
  });

  test('found by a screen is cured by Restore on the recovery screen', async () => {
    await restartWithZeroedRootPage('records');
    await app.selectTab('Progress');
    expect(app.getText()).toContain('Part of it is damaged');
    await restoreBackup(backup);
    await app.selectTab('Progress');
    await app.selectTab('Records');
    expect(app.getText()).toContain(SQUAT);
  });

  test('in the overflow page that ends the world is cured by Restore', async () => {
    await app.stop();
    const path = join(app.databaseDirectory, getDatabaseName(app.user.id));
    const bytes = readFileSync(path);
    const pageStart = Math.floor(bytes.indexOf('}{"prologue":') / PAGE_SIZE) * PAGE_SIZE;
    writeFileSync(path, bytes.fill(0, pageStart, pageStart + PAGE_SIZE));
    await app.start();
    await pickFile(app, /^Restore a backup/, backup);
    expect(app.getText()).toContain('you can’t undo this');
    await app.sheet.press('Restore');
    expect(app.has('tab', 'Home')).toBe(true);
  });

  test('whose only damage is a malformed world is cured by Try again', async () => {
    await app.stop();
    const path = join(app.databaseDirectory, getDatabaseName(app.user.id));
    const bytes = readFileSync(path);
    const worldEnd = bytes.indexOf('}{"prologue":');
    writeFileSync(path, bytes.fill(0, worldEnd - 100, worldEnd));
    await app.start();
    await app.press('Try again');
    expect(app.has('tab', 'Home')).toBe(true);
  });

  test('can be erased by someone with no backup', async () => {
    await restartWithZeroedRootPage('character');
    await app.press('Erase and start again');
    await app.sheet.press('Erase everything');
    expect(app.has('radio', /Riftfall/)).toBe(true);
  });
});

describe('an unexpected error', () => {
  beforeEach(async () => {
    allowErrors(/Could not share/);
    shareAsync.mockRejectedValueOnce(new TypeError(`Could not share with ${app.user.email}`));
    await app.press(/^Export CSV/);
  });

  test('does not blame storage', () => {
    expect(app.getToasts()).toEqual([
      'That did not work. Try again, or share the error log from Settings.',
    ]);
  });

  test('is in the log that Settings shares, without its message', async () => {
    await app.press(/^Share error log/);
    const { text } = await readLastSharedFile();
    expect(text).toContain('action TypeError');
    expect(text).not.toContain(app.user.email);
  });
});
