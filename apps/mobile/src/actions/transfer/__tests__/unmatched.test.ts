import type { NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { finished, openLifter } from '../../workout/__tests__/lifter';
import { importText, preview } from './files';

const toCsv = (...rows: string[]) =>
  [
    'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time',
    ...rows.map((row) => `${row},,,`),
  ].join('\n');

let account: NodeAccount;
beforeEach(async () => {
  account = await openLifter();
});
const listCustomExercises = () =>
  account.catalog.getState().exercises.filter(({ custom }) => custom);

test('a custom exercise takes its muscle and equipment from its name and category', async () => {
  await importText(
    account,
    toCsv('2026-02-01,Window pulldown machine,Back,40,10', '2026-02-01,Red one,Legs,70,10'),
  );
  expect(listCustomExercises()).toMatchObject([
    { muscles: ['lats'], equipment: ['machine'] },
    { muscles: ['quads'], equipment: [] },
  ]);
});

test('a catalog name at other weights becomes one custom exercise with a name of its own', async () => {
  await importText(account, toCsv('2026-02-01,Pause Squat,Legs,100,3'));
  await importText(account, toCsv('2026-02-08,Pause Squat,Legs,105,3'));
  expect(listCustomExercises()).toMatchObject([{ id: 'custom:1', name: 'Pause Squat (imported)' }]);
  expect((await finished(account, 2)).exercises).toMatchObject([{ exerciseId: 'custom:1' }]);
});

test('the user’s earlier match takes precedence over an automatic one', async () => {
  const match: [string, string] = ['rear delt fly', 'cable-reverse-fly'];
  await importText(account, toCsv('2026-02-01,Rear Delt Fly,Shoulders,25,10'), [match]);
  const { pastMatches } = await preview(account, toCsv('2026-02-08,Rear Delt Fly,Shoulders,15,10'));
  expect([...pastMatches]).toEqual([match]);
});
