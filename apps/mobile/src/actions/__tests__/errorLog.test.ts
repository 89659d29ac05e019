import attempt from 'lodash/attempt';

import { createMemoryStorage } from '../../../../../dev/node/nodeAccount';
import { exportErrorLog, logError } from '../errorLog';

let services;
const readLog = async () => (await exportErrorLog(services)).text;

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  let now = 0;
  services = { appVersion: '1.2.3', clock: { now: () => now++ }, storage: createMemoryStorage() };
});

test('an entry has the time, version, source, kind and stack of the error', async () => {
  const saveSet = () => new TypeError('CHECK constraint failed: reps BETWEEN 0 AND 200');
  await logError(services, 'action', saveSet());
  expect(await readLog()).toMatch(
    /^1970-01-01T00:00:00.000Z 1.2.3 action TypeError: CHECK constraint failed\n {2}at saveSet \d+:\d+\n/,
  );
});

test('a Hermes stack keeps its positions and loses its paths', async () => {
  const stack = 'Error: x\n    at tickSet (address at /var/Application/4F2A/main.jsbundle:1:5120)';
  await logError(services, 'render', Object.assign(new Error('x'), { stack }));
  expect(await readLog()).toMatch(/render Error\n {2}at tickSet 1:5120\n$/);
});

test.each([
  ['a name', new Error('No exercise was stored for Sakura’s lift')],
  ['an address', new Error('sakura@example.com is taken')],
  ['a note that looks like a stack frame', new Error('Bad note\n  at sakura (gym:18:30)')],
  ['quoted JSON', attempt(JSON.parse, 'sakura')],
  ['a thrown string', 'sakura'],
])('%s stays out of the log', async (_, error) => {
  await logError(services, 'action', error);
  expect(await readLog()).not.toMatch(/sakura/i);
});

test('only the latest 30 entries are kept', async () => {
  await Promise.all(Array.from({ length: 35 }, () => logError(services, 'read', new Error())));
  const times = (await readLog()).match(/\d{3}Z/g);
  expect([times.length, times[0], times.at(-1)]).toEqual([30, '005Z', '034Z']);
});

test('logging on a full disk does not reject', async () => {
  services.storage.setItem = () => Promise.reject(new Error('disk is full'));
  await expect(logError(services, 'action', new Error())).resolves.toBeUndefined();
});

test('an empty log is not exported', async () => {
  await expect(readLog()).rejects.toThrow('No errors have been recorded.');
});
