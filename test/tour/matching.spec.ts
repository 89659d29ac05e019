import { expect, test } from '../support';
import { Transfer } from '../support/transfer';

const ROWS = [
  'Triceps Extension (Cable),27.5,12',
  'Triceps Extension (Cable),27.5,11',
  'Rear Delt Flies,45,12',
  'Supino Inclinado no Smith (Máquina),50,8',
  'Red one by the window,35,10',
];
const FILE = {
  name: 'workouts.csv',
  text: ['Date,Exercise,Weight (kg),Reps', ...ROWS.map((row) => `2026-01-15,${row}`)].join('\n'),
};

test('tour: suggested matches, and a merge', async ({ app, inspect }) => {
  const transfer = new Transfer(app);
  await app.open('subscribed');
  await transfer.openImport();
  await transfer.pick('Choose a file', FILE);
  await app.choose('Rope pushdown');
  await inspect('import-matches');
  await transfer.confirmImport('1 workout');
  await app.tap('See your progress');
  await app.page.getByRole('tab', { name: 'Records' }).click();
  await app.tap(/^Rear Delt Flies/);
  await app.tap('Edit or remove');
  await app.tap('Merge into another exercise');
  await inspect('merge-picker');
  await app.tap(/^Machine reverse fly/);
  await inspect('merge-confirm');
  await app.tap(/^Merge$/);
  await expect(app.text('Merge these exercises?')).toBeHidden();
  await inspect('merge-done');
});
