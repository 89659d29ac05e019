import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { exercises, missions, themes } from '@tokkun/content';

import { checkContent } from '../checkContent';
import { CONTENT_FOLDER, contentCopy, faultAt } from './contentCopy';

const content = contentCopy();

function runCommand() {
  const script = join(__dirname, '../check.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', script, content.folder()], {
    encoding: 'utf8',
  });
}

test('the catalog has no faults and reads exactly as the app bundles it', () => {
  const { faults, ...catalog } = checkContent(CONTENT_FOLDER);
  expect(faults).toEqual([]);
  expect(catalog).toEqual({ exercises, missions, themes });
});

test.each([
  ['[{"id": }]', 'SyntaxError'],
  ['', 'SyntaxError'],
  ['{}', 'Must be a list'],
  ['[]', 'Must be a list'],
  ['[null]', 'expected object'],
])('a file holding %j is the only fault reported', (text, words) => {
  content.write('exercises/squats.json', text);
  expect(content.faults()).toEqual([expect.stringMatching(`^exercises/squats.json: .*${words}`)]);
});

test('a file that index.ts does not bundle is a fault', () => {
  content.write('missions/extra.json', JSON.stringify([{ ...missions[0], id: 'x', name: 'X' }]));
  expect(content.faults()).toEqual([faultAt('missions/extra.json', '[0].id', 'does not bundle')]);
});

test('a file that index.ts imports must exist', () => {
  content.remove('exercises/curls.json');
  expect(content.faults()).toEqual([expect.stringMatching('^exercises/index.ts: .*curls.json')]);
});

test('a missing folder is named', () => {
  content.remove('missions');
  expect(content.faults()).toEqual(['missions: There is no such folder']);
});

test('the command succeeds on sound content, and prints faults and fails otherwise', () => {
  content.copyImages();
  expect(runCommand()).toMatchObject({ status: 0, stdout: expect.stringContaining('No faults') });

  content.change('exercises/squats.json', '[1].name', undefined);
  expect(runCommand()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('exercises/squats.json: [1].name: Missing'),
  });
});
