import moment from 'moment';

import { getRestSecondsAfterSet, restSecondsLeft, shiftRest, startRest, supersetLetters } from '..';
import { sessionEndAt, sessionStartAt, startsAfresh } from '..';
import { SECOND } from '../../calendar';

const at = (time: string) => moment(time).valueOf();

describe('rest', () => {
  const rest = startRest(90, 0);

  test('90 s with the phone locked for 60 leaves 30', () => {
    expect(restSecondsLeft(rest, 60 * SECOND)).toBe(30);
    expect(restSecondsLeft(rest, 200 * SECOND)).toBe(0);
    expect(restSecondsLeft(rest, -3600 * SECOND)).toBe(90);
  });

  test('adjusting moves the deadline, and cannot revive a rest that is over', () => {
    expect(shiftRest(rest, 15, 0)).toMatchObject({ endsAt: 105 * SECOND, seconds: 105 });
    expect(shiftRest(rest, -15, 80 * SECOND)).toBeNull();
    expect(shiftRest(rest, 15, 95 * SECOND)).toBeNull();
  });

  test.each([
    ['waits for a partner that is behind', { position: 0, ticked: 1, total: 3 }, 0],
    ['rests once a later partner is level', { position: 2, ticked: 2, total: 3 }, 90],
    ['rests when a shorter partner has no sets left', { position: 2, ticked: 1, total: 1 }, 90],
    ['waits for a later partner of another length', { position: 2, ticked: 2, total: 4 }, 0],
    ['rests after an earlier partner of another length', { position: 0, ticked: 1, total: 2 }, 90],
  ])('the second of three sets in a superset %s', (_, partner, expectedSeconds) => {
    const progress = { position: 1, ticked: 2, total: 3 };
    expect(
      getRestSecondsAfterSet({ warmUp: false, restSeconds: 90, progress, partners: [partner] }),
    ).toBe(expectedSeconds);
  });

  test('a swapped-in exercise waits for a later partner with the same set count', () => {
    const swappedOut = { position: 0, ticked: 1, total: 1 };
    const progress = { position: 1, ticked: 1, total: 3 };
    const laterPartner = { position: 2, ticked: 1, total: 3 };
    const partners = [swappedOut, laterPartner];
    expect(getRestSecondsAfterSet({ warmUp: false, restSeconds: 90, progress, partners })).toBe(0);
  });

  test('a warm-up set rests a minute at most', () => {
    const progress = { position: 0, ticked: 0, total: 3 };
    expect(getRestSecondsAfterSet({ warmUp: true, restSeconds: 180, progress, partners: [] })).toBe(
      60,
    );
  });

  test('supersets are lettered in order, and one exercise alone is none', () => {
    const exercises = [7, 7, null, 4, 2, 2].map((superset) => ({ superset }));
    expect(supersetLetters(exercises)).toEqual(['A', 'A', null, null, 'B', 'B']);
  });
});

describe('when a session starts and ends', () => {
  const start = sessionStartAt(at('2026-03-04T23:00'));

  test('Wednesday 23:00 to 01:00 is one session on Wednesday', () => {
    const session = { ...start, lastTickAt: at('2026-03-05T00:55') };
    expect(start).toMatchObject({ day: '2026-03-04', startTime: '23:00:00' });
    expect(startsAfresh(session, at('2026-03-05T01:00'))).toBe(false);
    expect(sessionEndAt(session, at('2026-03-05T01:00'))).toBe(at('2026-03-05T01:00'));
  });

  test('one finished hours after its last tick ends at that tick', () => {
    const lastTickAt = at('2026-03-04T23:40');
    expect(sessionEndAt({ ...start, lastTickAt }, at('2026-03-05T08:00'))).toBe(lastTickAt);
  });

  test('one resumed on a later day with nothing ticked starts then', () => {
    expect(startsAfresh({ ...start, lastTickAt: null }, at('2026-03-04T23:50'))).toBe(false);
    expect(startsAfresh({ ...start, lastTickAt: null }, at('2026-03-06T09:00'))).toBe(true);
  });

  test('a clock set back gives no negative length', () => {
    const session = { ...start, lastTickAt: start.startedAt };
    expect(sessionEndAt(session, at('2026-03-01T09:00'))).toBe(start.startedAt);
  });
});
