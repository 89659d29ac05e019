import { readRecordsOf } from '@tokkun/mobile/src/db/recordRepo';
import { readPastFights } from '@tokkun/mobile/src/queries/game/readBoss';
import { readHome } from '@tokkun/mobile/src/queries/game/readHome';
import { readStory } from '@tokkun/mobile/src/queries/game/readStory';

import { scenarios } from '..';
import { openNodeAccount } from '../../node/nodeAccount';

async function play(name, now) {
  const account = await openNodeAccount({ now });
  const startedAt = account.now();
  const statements = await account.watch(() => scenarios[name].play(account, account.setNow));
  expect(account.now()).toBe(startedAt);
  const future = 'SELECT id FROM sessions WHERE ended_at > ?';
  expect(await account.db.read((sql) => sql.all(future, startedAt))).toEqual([]);
  return { account, statements, home: await readHome(account) };
}

describe.each(['2026-03-02T00:00', '2026-03-05T14:00', '2026-03-08T23:59'])('at %s', (now) => {
  test.each([
    ['subscribed', { character: { xpTotal: 0 }, fight: { hp: 300 } }],
    ['gym', { character: { xpTotal: 0 }, fight: { hp: 400 } }],
    ['xp-990', { character: { xpTotal: 990, rank: 'E' }, fight: { hp: 300 } }],
    ['boss-20', { fight: { hp: 20, status: 'active' } }],
    ['quest-complete', { quests: [{ status: 'complete' }, {}, {}] }],
  ])('%s shows on Home', async (name, expected) => {
    expect((await play(name, now)).home).toMatchObject(expected);
  });

  test('squat-60 holds that record', async () => {
    const { account } = await play('squat-60', now);
    const records = await account.db.read((sql) => readRecordsOf(sql, ['barbell-back-squat']));
    expect(records.find(({ kind }) => kind === 'weight').value).toBe(60);
  });

  test('chapter-5 has four chapters done', async () => {
    const { account } = await play('chapter-5', now);
    expect((await readStory(account)).chaptersDone).toBe(4);
  });
});

test('six months hold victories, escapes and a title, in few enough statements for a browser', async () => {
  const { account, home, statements } = await play('six-months', '2026-03-05T14:00');
  const fights = await readPastFights(account, null);
  expect(new Set(fights.map(({ status }) => status))).toEqual(new Set(['defeated', 'escaped']));
  expect(home.character.title).toEqual(expect.any(String));
  expect(home.unclaimed.bosses).toBe(1);
  expect(home.streak).toBeGreaterThan(7);
  expect(statements.length).toBeLessThan(16_000);
});

test('the lapsed trainee has lost the streak and is welcomed back', async () => {
  const { home } = await play('lapsed', '2026-03-05T14:00');
  expect(home).toMatchObject({ streak: 0, isComeback: true });
});
