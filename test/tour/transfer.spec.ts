import { App, expect, PASSWORD, test } from '../support';
import { csvFixture, Transfer } from '../support/transfer';

test('tour: import, backup and restore', async ({ app, inspect }) => {
  const transfer = new Transfer(app);
  await app.open('squat-60');
  await app.openSettings();
  const backup = await transfer.save(/^Back up now/);
  await app.tap(/^Import workouts/);
  await inspect('import');
  await transfer.pick('Choose a file', { name: 'shopping.csv', text: 'Item,Price\nChalk,4' });
  await expect(app.text('Not imported')).toBeVisible();
  await inspect('import-refused');

  const { name, text } = csvFixture('strong-no-unit');
  const resaved = text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1');
  await transfer.pick('Choose another file', { name, text: resaved });
  await app.choose('Kilograms');
  await inspect('import-questions');
  await transfer.answer('4 March 2024');
  await transfer.expectFigures('Sets: 8');
  await inspect('import-preview');
  await transfer.confirmImport('2 workouts');
  await inspect('import-done');
  await app.tap(/^Undo the import/);
  await inspect('import-undo');
  await app.tap('Cancel');

  await app.tap('Back');
  await transfer.pick(/^Restore a backup/, backup);
  await expect(app.text('On this phone now')).toBeVisible();
  await inspect('restore');
  await app.tap('Restore');
  await app.tap(/^Undo restore/);
  await expect(app.text('Undo the restore?')).toBeVisible();
  await inspect('restore-undo');
  await app.tap('Undo');
  await expect(app.button(/^Redo restore/)).toBeVisible();
  await inspect('restore-undone');
});

test('tour: importing again', { tag: '@screenshots' }, async ({ app, inspect }) => {
  const transfer = new Transfer(app);
  const file = csvFixture('strong-no-unit');
  await app.open('squat-60');
  await transfer.openImport();
  await transfer.pick('Choose a file', file);
  await transfer.answer('Kilograms');
  await transfer.confirmImport('2 workouts');
  await app.tap('Import another file');

  await transfer.pick('Choose a file', file);
  await transfer.answer('Pounds');
  await expect(app.text(/^File: /)).toBeVisible();
  await inspect('import-other-unit');
  await app.tap('Done');

  await transfer.pick('Choose a file', { ...file, text: file.text.replace('122.5', '125') });
  await transfer.answer('Kilograms');
  await app.choose('Take the file’s');
  await inspect('import-changed');
  await app.tap('Correct 1 workout');
  await app.tap('Import another file');

  const text = 'Date,Exercise,kg,Reps,Tempo\n2026-05-04,Pull Up,68.2,8,slow\n2062-05-06,Dip,,9,';
  await transfer.pick('Choose a file', { name: 'my-log.csv', text });
  await expect(app.text(/your body weight\?/)).toBeVisible();
  await inspect('import-body-weight');
  await app.tap('Cancel');

  await transfer.pick('Choose a file', {
    name: 'measurement_data.csv',
    text: 'date,weight_kg,fat_percent,abdomen_cm,waist_cm\n4 May 2026,68.2,210,81,76',
  });
  await expect(app.button('Import 2 measurements')).toBeVisible();
  await inspect('import-measurements');
  await transfer.confirmImport('2 measurements');
  await inspect('import-measurements-done');
});

test('tour: a returning account on a new phone', async ({ app, page, inspect }) => {
  const data = { email: app.email, password: PASSWORD };
  await page.request.post(`${app.apiUrl}/auth/signup`, { data });
  await app.install();
  await app.signIn();
  await expect(app.button('Restore a backup')).toBeVisible();
  await inspect('welcome-back');
  await new Transfer(app).pick('Restore a backup', csvFixture('hevy-pounds'));
  await expect(app.text(/This is not a Tokkun backup/)).toBeVisible();
  await inspect('restore-refused');
});

test('tour: a database that will not open', async ({ app, page, inspect, allowErrors }) => {
  allowErrors(/Access Handle/i);
  await app.open('squat-60');
  const url = page.url();
  await page.goto('about:blank');
  // Another tab takes the file, so this one cannot open it.
  const other = new App(await page.context().newPage());
  await other.page.goto(url);
  await expect(other.tab('Home')).toBeVisible();
  await page.goto(url);
  await expect(app.button('Restore a backup')).toBeVisible();
  await inspect('recovery');
});
