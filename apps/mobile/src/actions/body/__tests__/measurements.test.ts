import { addDays, toKg } from '@tokkun/rules';
import range from 'lodash/range';

import { deleteMeasurement, exportMeasurements, saveMeasurement, saveMeasurementGoal } from '..';
import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { deleteImport, insertImport } from '../../../db/importRepo';
import { filterNewMeasurements, insertImportedMeasurements } from '../../../db/measurementRepo';
import { readBodyTrend, readMeasurementsPage } from '../../../queries/body/readBody';
import { readHome } from '../../../queries/game/readHome';
import { changeSettings } from '../../changeSettings';
import { createBackup } from '../../transfer';
import { restoreBackupText } from '../../transfer/__tests__/files';
import { openLifter } from '../../workout/__tests__/lifter';

let account;
beforeEach(async () => (account = await openLifter()));

const getDay = (offset) => addDays(account.today(), offset);
const createWeight = (offset, value) => ({ kind: 'weight', day: getDay(offset), value });
const saveWeight = (offset, value, options = {}) =>
  saveMeasurement(account, { ...createWeight(offset, value), ...options });
const readWeights = async () =>
  (await readMeasurementsPage(account, null, 'weight')).map(({ value }) => value);

function importMeasurements(measurements) {
  return account.db.write(async (sql) => {
    const importId = await insertImport(
      sql,
      { importedAt: 1, source: 'hevy', fileName: 'a.csv' },
      [],
      new Map(),
    );
    await insertImportedMeasurements(sql, importId, measurements);
    return importId;
  });
}

test('a second weigh-in on one day replaces the first', async () => {
  await saveWeight(0, 80);
  await saveWeight(0, 81);
  expect(await readWeights()).toEqual([81]);
});

test('an edit moves an entry to another day', async () => {
  await saveWeight(0, 80);
  await saveWeight(-3, 80, { originalDay: getDay(0) });
  expect(await readMeasurementsPage(account, null, 'weight')).toEqual([createWeight(-3, 80)]);
});

test('deleting the last entry leaves no trend', async () => {
  await saveWeight(0, 80);
  await deleteMeasurement(account, 'weight', getDay(0));
  expect(await readBodyTrend(account, 'weight', 30)).toBeNull();
});

test('a value out of range is refused', () =>
  expect(saveWeight(0, 401)).rejects.toThrow('Enter 20 to 400 kg.'));

test('a future day is refused', () =>
  expect(saveWeight(1, 80)).rejects.toThrow('today or an earlier day'));

test('a large jump is not saved unconfirmed', async () => {
  await saveWeight(-1, 82);
  expect(await saveWeight(0, 28)).toMatchObject({ reference: { value: 82 } });
  expect(await readWeights()).toEqual([82]);
});

test('a past entry is compared with its nearest neighbour', async () => {
  await saveWeight(-400, 100);
  await saveWeight(0, 80, { isConfirmed: true });
  expect(await saveWeight(-401, 101)).toBeNull();
});

test('correcting a confirmed typo needs no confirmation', async () => {
  await saveWeight(-1, 82);
  await saveWeight(0, 28, { isConfirmed: true });
  expect(await saveWeight(0, 82)).toBeNull();
});

test('reaching a goal changes nothing in the game', async () => {
  const expected = await readHome(account);
  await saveWeight(-90, 80);
  await saveMeasurementGoal(account, 'weight', 76);
  await saveWeight(0, 75);
  expect(await readHome(account)).toEqual(expected);
});

test('a backup holds the entries and the goal', async () => {
  await saveWeight(0, toKg(180.4, 'lb'));
  await saveMeasurementGoal(account, 'weight', 76);
  const restored = await openNodeAccount();
  await restoreBackupText(restored, (await createBackup(account)).text);
  expect(await readBodyTrend(restored, 'weight', 30)).toEqual(
    await readBodyTrend(account, 'weight', 30),
  );
});

test('the export uses the units that go with the setting', async () => {
  await changeSettings(account, { unit: 'lb' });
  await saveWeight(-1, toKg(180.4, 'lb'));
  await saveMeasurement(account, { kind: 'waist', day: getDay(0), value: 86.36 });
  expect((await exportMeasurements(account)).text.trim().split('\r\n')).toEqual([
    'Date,Measurement,Value,Unit',
    '2026-03-01,Weight,180.4,lb',
    '2026-03-02,Waist,34,in',
  ]);
});

test('ten years are charted as a sample with both ends', async () => {
  await importMeasurements(range(3653).map((age) => createWeight(-age, 80)));
  const { points } = await readBodyTrend(account, 'weight', null);
  expect(points.length).toBeLessThanOrEqual(121);
  expect([points[0].day, points.at(-1).day]).toEqual([getDay(-3652), getDay(0)]);
});

test('a day’s trend is the same in every range', async () => {
  await importMeasurements(range(200).map((age) => createWeight(-age, 80 + Math.sin(age))));
  const [month, quarter] = await Promise.all(
    [30, 91].map((days) => readBodyTrend(account, 'weight', days)),
  );
  expect(month.points).toEqual(quarter.points.slice(-30));
});

test('only unknown days of a file are new', async () => {
  await saveWeight(0, 80);
  const measurements = [createWeight(0, 81), createWeight(-1, 82), createWeight(-1, 83)];
  expect(await account.db.read((sql) => filterNewMeasurements(sql, measurements))).toEqual([
    measurements[1],
  ]);
});

test('deleting an import keeps only what the user typed', async () => {
  await saveWeight(0, 80);
  const importId = await importMeasurements([
    createWeight(0, 81),
    createWeight(-1, 82),
    createWeight(-2, 83),
  ]);
  await saveWeight(-1, 82.5);
  await account.db.write((sql) => deleteImport(sql, importId));
  expect(await readWeights()).toEqual([80, 82.5]);
});
