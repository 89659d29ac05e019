import { App, expect, test } from './support';
import { Game } from './support/game';
import { Logger } from './support/logger';
import { csvFixture, Transfer } from './support/transfer';

async function visitEveryScreen(app: App, check: (name: string) => Promise<void>) {
  const game = new Game(app);
  const { page } = app;
  const visit = async (name: string, open: () => Promise<unknown>) => {
    await open();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await check(name);
  };
  const peek = async (name: string, button: string | RegExp) => {
    await visit(name, () => app.button(button).first().click());
    await app.tap('Back');
  };

  for (const tab of ['Home', 'Plan']) await visit(tab, () => app.tab(tab).click());
  for (const section of ['quests', 'story', 'boss'] as const) {
    await visit(section, () => game.open(section));
  }
  await peek('past fights', 'Past fights');
  for (const tab of ['Progress', 'Records']) await visit(tab, () => app.tab(tab).click());
  await peek('an exercise’s history', /\d kg/);
  await visit('History', () => app.tab('History').click());
  await peek('a past workout', /^Full body/);
  await visit('Profile', () => app.tab('Profile').click());
  await peek('titles', /^Titles/);
}

const VIRTUALIZED_SCREENS = [
  'past fights',
  'Records',
  'an exercise’s history',
  'History',
  'titles',
];

async function readSnapshotLines({ page }: App): Promise<string[]> {
  return (await page.locator('body').ariaSnapshot()).split('\n');
}

/** A virtualized list's rendered row count depends on timing, so its last quarter is ignored. */
async function expectSameScreen(app: App, name: string, expectedLines: string[]): Promise<void> {
  const lineCount = VIRTUALIZED_SCREENS.includes(name)
    ? Math.ceil(expectedLines.length * 0.75)
    : Infinity;
  await expect
    .poll(async () => (await readSnapshotLines(app)).slice(0, lineCount), name)
    .toEqual(expectedLines.slice(0, lineCount));
}

test('six months move to a new phone, where every screen is the same', async ({ app, browser }) => {
  // The clock keeps running and countdowns change on the hour, so start well inside an hour.
  const now = '2026-06-01T09:10-04:00';
  await app.open('six-months', { now });
  const screens = new Map<string, string[]>();
  await visitEveryScreen(app, async (name) => void screens.set(name, await readSnapshotLines(app)));
  await app.openSettings();
  await expect(app.text(/^No backup yet/)).toBeVisible();
  const backup = await new Transfer(app).save(/^Back up now/);
  const sets = await new Transfer(app).save(/^Export CSV/);
  expect(backup.name).toBe('tokkun-backup-2026-06-01.json');
  await expect(app.text(/^Last backup: 1 Jun 2026, 09:1\d$/)).toBeVisible();

  const phone = new App(await (await browser.newContext()).newPage());
  phone.email = app.email;
  await phone.install({ now });
  await phone.signIn();
  await new Transfer(phone).pick('Restore a backup', backup);
  await phone.tap('Restore');
  // The subscription is the store's, and no part of the backup.
  await phone.tap('Subscribe');
  await expect(phone.button('Start')).toBeVisible();
  await expect(phone.text('Your backup is restored.')).toHaveCount(0);

  await visitEveryScreen(phone, (name) => expectSameScreen(phone, name, screens.get(name)!));
  await phone.openSettings();
  expect(await new Transfer(phone).save(/^Export CSV/)).toEqual(sets);
  await phone.page.context().close();
});

test('a restore that is refused or fails changes nothing; one that works replaces all', async ({
  app,
}) => {
  const transfer = new Transfer(app);
  await app.open('squat-60');
  await app.openSettings();
  const backup = await transfer.save(/^Back up now/);
  await app.tap('Back');
  await app.choose('Pounds');
  await app.tab('Home').click();
  await new Logger(app).open();
  await app.page.reload();

  await app.openSettings();
  await transfer.pick(/^Restore a backup/, { ...backup, text: backup.text.slice(0, 900) });
  await expect(app.text(/its end is cut off.*Nothing on this phone was changed/)).toBeVisible();
  await transfer.pick('Choose another file', backup);
  await expect(app.text('Your workout in progress is discarded')).toBeVisible();
  await app.setControls({ diskFull: true });
  await app.tap('Restore');
  await expect(app.text(/That was not saved/)).toBeVisible();
  await app.setControls({ diskFull: false });
  await app.tap('Restore');
  await expect(app.text('Your backup is restored.')).toBeVisible();

  await app.tap('Back');
  await expect(app.page.getByRole('radio', { name: 'Kilograms' })).toBeChecked();
  await app.tab('Home').click();
  await expect(app.button('Start')).toBeVisible();
});

test('an import asks the unit, matches a name, adds nothing twice, and is undone', async ({
  app,
}) => {
  const transfer = new Transfer(app);
  const file = csvFixture('strong-no-unit');
  await app.open('subscribed');
  await app.setControls({ offline: true });
  await transfer.openImport();
  await transfer.pick('Choose a file', file);
  await expect(app.button('Next')).toBeDisabled();
  await transfer.answer('Kilograms');
  await transfer.expectFigures('Workouts: 2', 'Sets: 8', 'Volume: 1,855 kg');
  await expect(app.text('Line 10')).toBeVisible();
  await expect(app.text('Neither reps nor time')).toBeVisible();

  await app.tap('Match Meadows Row');
  await app.field('Search exercises').fill('t-bar');
  await app.tap(/^T-bar row/);
  await expect(app.text('3 sets · joins T-bar row')).toBeVisible();
  await transfer.confirmImport('2 workouts');
  await app.tap('See your progress');
  await app.tab('Records').click();
  await expect(app.button(/^T-bar row.*32\.5 kg/)).toBeVisible();
  await new Game(app).expectXpOnHome(0);

  await app.openSettings();
  const ownExport = await transfer.save(/^Export CSV/);
  await app.tap(/^Import workouts/);
  await transfer.pick('Choose a file', ownExport);
  await expect(app.text('Already in your history: 2 workouts.')).toBeVisible();
  await app.tap('Done');

  await app.tap(`Undo the import of ${file.name}`);
  await app.tap('Undo import');
  await expect(app.text('Your imports')).toHaveCount(0);
  await app.tap('Back');
  await app.tap(/^Export CSV/);
  await expect(app.text('There are no sets to export yet.')).toBeVisible();
});

test('leaving the preview asks before it discards a match', async ({ app }) => {
  const transfer = new Transfer(app);
  await app.open('subscribed');
  await transfer.openImport();
  await transfer.pick('Choose a file', csvFixture('fitnotes-unit-column'));
  await app.tap('Match Svend Press');
  await app.field('Search exercises').fill('landmine chest');
  await app.tap(/^Landmine chest press/);
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.text('2 sets · joins Landmine chest press')).toBeVisible();
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.button(/^Back up now/)).toBeVisible();
});

test('every digit of a weight survives the app’s own build of SQLite', async ({ app }) => {
  const transfer = new Transfer(app);
  const pounds = Array.from({ length: 3000 }, (_, index) => (index * 36 + 1) / 100);
  const rows = pounds.map(
    (weight, index) => `2024-01-${10 + Math.floor(index / 150)},Dip,${weight},5`,
  );
  await app.open('subscribed');
  await transfer.openImport();
  await transfer.pick('Choose a file', {
    name: 'dips.csv',
    text: ['Date,Exercise,Weight (lbs),Reps', ...rows].join('\n'),
  });
  await transfer.confirmImport('20 workouts');
  await app.tap('Back');
  await transfer.pick(/^Restore a backup/, await transfer.save(/^Back up now/));
  await app.tap('Restore');
  await expect(app.text('Your backup is restored.')).toBeVisible();

  const [header, ...lines] = (await transfer.save(/^Export CSV/)).text.trim().split('\r\n');
  const column = header!.split(',').indexOf('Weight (kg)');
  expect(lines.map((line) => Number(line.split(',')[column]))).toEqual(
    pounds.map((weight) => weight * 0.45359237),
  );
});
