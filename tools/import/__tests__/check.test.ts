import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { checkFile } from '../checkFile';

const FIXTURES = join(__dirname, '../../../packages/transfer/src/__tests__/fixtures');

const run = (...args: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', join(__dirname, '../check.ts'), ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: FIXTURES },
  });

test('prints what a file holds', () => {
  const { status, stdout } = run('strong-no-unit.csv', '--unit', 'kg');
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    source: 'strong',
    workouts: 2,
    sets: 8,
    skipped: 1,
    warmUpSets: 1,
    measurements: 0,
    unmatchedSets: 3,
    volumeKg: 1855,
    firstDate: '2024-03-04',
    lastDate: '2024-05-11',
  });
});

test('exits 1 with the message and the option that answers it', () => {
  expect(run('strong-no-unit.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'This file does not state its unit: kg or lb. Say which with --unit kg|lb.\n',
  });
});

test.each([[[]], [['strong-no-unit.csv', '--unit', 'stone']]])('%j gets the usage', (args) =>
  expect(checkFile(args, FIXTURES)).rejects.toThrow(/^Usage/),
);
