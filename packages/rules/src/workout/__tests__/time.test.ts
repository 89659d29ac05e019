import moment from 'moment';

import { getRestSecondsAfterSet, restSecondsLeft, shiftRest, startRest, supersetLetters } from '..';
import { calculateSessionTimes, findAutoFinishTime, sessionStartAt } from '..';
import { MINUTE, SECOND } from '../../calendar';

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

describe('a session that starts on Wednesday at 23:00', () => {
  const start = sessionStartAt(at('2026-03-04T23:00'));
  const after = (minutes) => start.startedAt + minutes * MINUTE;
  const createSession = (tickMinutes, seconds = null) => ({
    ...start,
    ticks: tickMinutes.map((minutes) => ({ tickedAt: after(minutes), seconds })),
  });

  test.each([
    { name: 'runs past midnight', ticks: [5, 60, 115], finish: 120, expected: 120 },
    { name: 'is finished hours after its last tick', ticks: [40], finish: 540, expected: 40 },
    { name: 'has a gap of over an hour', ticks: [10, 71, 80], finish: 85, expected: 24 },
    { name: 'is a 90-minute run', ticks: [91], seconds: 5400, finish: 92, expected: 92 },
    { name: 'is finished with the clock set back', ticks: [0], finish: -5000, expected: 0 },
  ])('and $name lasts $expected minutes', ({ ticks, seconds, finish, expected }) => {
    expect(calculateSessionTimes(createSession(ticks, seconds), after(finish))).toEqual({
      ...start,
      endedAt: after(expected),
    });
  });

  test('and has its first tick on Thursday morning is Thursday’s', () => {
    expect(calculateSessionTimes(createSession([540]), after(550))).toMatchObject({
      day: '2026-03-05',
      startTime: '08:00:00',
    });
  });

  test('finishes itself four hours after its last tick, for the date of that tick', () => {
    const session = createSession([5, 60, 115]);
    expect(findAutoFinishTime(session, after(354))).toBeNull();
    expect(findAutoFinishTime(session, after(355))).toEqual({
      finishedAt: after(115),
      finishedOn: '2026-03-05',
    });
  });

  test('never finishes itself with nothing ticked', () => {
    expect(findAutoFinishTime(createSession([]), after(5000))).toBeNull();
  });
});
