import { expect, test } from './support';
import { Transfer } from './support/transfer';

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
