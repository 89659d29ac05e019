import { listHighlights } from '../highlights';

const HIT = { rankUp: null, hpBefore: 100, fight: { hp: 70 } };
const VICTORY = { ...HIT, fight: { hp: 0 } };
const RANK_UP = { rankUp: { from: 'E', to: 'D' } };

describe.each([
  ['a hit', HIT, ['xp'], ['attack']],
  ['a victory', VICTORY, ['victory'], ['victory', 'attack']],
  ['a rank-up', { ...HIT, ...RANK_UP }, ['rankUp'], ['rankUp', 'attack']],
  ['both', { ...VICTORY, ...RANK_UP }, ['rankUp'], ['rankUp', 'victory', 'attack']],
  ['a session after the victory', { ...VICTORY, hpBefore: 0 }, ['xp'], ['xp']],
])('%s', (_, game, expectedWithMotion, expectedWithoutMotion) => {
  test('has one picture after the animated attack', () => {
    expect(listHighlights(game, false)).toEqual(expectedWithMotion);
  });

  test('has a picture of each event with reduced motion', () => {
    expect(listHighlights(game, true)).toEqual(expectedWithoutMotion);
  });
});
