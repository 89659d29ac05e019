import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { themes } from '@tokkun/content';
import { loadBundledCatalog } from '@tokkun/content/bundled';
import { openingWorld } from '@tokkun/content/openingWorld';
import { splitTheme } from '@tokkun/contract';
import pick from 'lodash/pick';

import { openNodeAccount } from '../../../../../dev/node/nodeAccount';
import { createNodeSqlite } from '../../../../../dev/node/nodeSqlite';
import { createTemporaryDirectory } from '../../__tests__/support/temporaryDirectory';
import { getDatabaseName } from '../../account/account';
import { readHome } from '../../queries/game/readHome';
import { readScene } from '../../queries/game/readScene';
import { startUp } from '../startUp';
import { createBackup } from '../transfer';
import { restoreBackupText } from '../transfer/__tests__/files';

jest.mock('@tokkun/content/bundled', () => {
  const actual = jest.requireActual('@tokkun/content/bundled');
  return { ...actual, loadBundledCatalog: jest.fn(actual.loadBundledCatalog) };
});

const USER_ID = 'sample';
const RELEASED_DATABASE = join(__dirname, '../../__tests__/formats/database-4.db.gz');

let directory;
let account;
beforeEach(() => {
  directory = createTemporaryDirectory();
  writeFileSync(
    join(directory, getDatabaseName(USER_ID)),
    gunzipSync(readFileSync(RELEASED_DATABASE)),
  );
});
afterEach(() => account?.db.close());

async function upgrade() {
  account = await openNodeAccount({ directory, userId: USER_ID, now: '2026-03-06T12:00' });
}

/** Starts the upgraded account again, and returns the JSON values parsed up to Home. */
async function restart() {
  await upgrade();
  await account.db.close();
  loadBundledCatalog.mockClear();
  const parse = jest.spyOn(JSON, 'parse');
  ({ account } = await startUp(account.services, USER_ID));
  await readHome(account);
  const values = parse.mock.results.map(({ value }) => value);
  parse.mockRestore();
  return values;
}

test('start-up does not load a bundled catalog that is installed', async () => {
  await restart();
  expect(loadBundledCatalog).not.toHaveBeenCalled();
});

test('start-up and Home parse only the world in use, without its story', async () => {
  const parsed = (await restart()).filter((value) => value?.chapters);
  expect(parsed).toEqual([splitTheme(themes[0]).world]);
});

test('the opening world is the first world without its story', () => {
  const { interludes, ...world } = splitTheme(themes[0]).world;
  expect(openingWorld).toEqual({ ...world, chapters: [] });
});

test('a format 4 database gets the bundled scripts', async () => {
  await upgrade();
  expect((await readScene(account, 'chapter-1')).script).toEqual(themes[0].chapters[0].script);
});

describe('a format 4 world that the bundle lacks', () => {
  const FORMAT_4_KEYS =
    'name classTitle premise rankNames terms lines quests palette emblem scenery bossPool drawings'.split(
      ' ',
    );
  const chapter = { text: 'One.\n\n“Two.”', script: [{ text: 'One.' }, { text: '“Two.”' }] };

  beforeEach(async () => {
    const { world } = splitTheme(themes[0]);
    const chapters = world.chapters.map((outline) => ({ ...outline, text: chapter.text }));
    const data = JSON.stringify({ ...pick(world, FORMAT_4_KEYS), id: 'tenth', chapters });
    const connection = await createNodeSqlite(directory).open(getDatabaseName(USER_ID));
    await connection.query("INSERT INTO themes VALUES ('tenth', 9, 0, ?)", [data]);
    await connection.exec("UPDATE character SET theme_id = 'tenth'");
    await connection.close();
    await upgrade();
  });

  test('keeps its story', async () => {
    expect((await readScene(account, 'chapter-1')).script).toEqual(chapter.script);
  });

  test('reaches another phone through a backup', async () => {
    const other = await openNodeAccount({ now: account.now() });
    await restoreBackupText(other, (await createBackup(account)).text);
    expect((await readScene(other, 'chapter-1')).script).toEqual(chapter.script);
  });
});
