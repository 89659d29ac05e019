import { themes } from '@tokkun/content';
import findKey from 'lodash/findKey';

import { exerciseOf, logSession } from '../../../../../../dev/scenarios/sessions';
import { readHome } from '../../../queries/game/readHome';
import { pauseTraining } from '../../plan';
import { doRoutine, march, openPlayer, trainOn, openAppAt } from './player';

let account;
beforeEach(async () => {
  account = await openPlayer();
});

const findSituation = ({ reaction }) =>
  findKey(themes[0].reactions, (lines) => lines.some(({ text }) => text === reaction.text));

describe('Home', () => {
  async function describeHomeOn(date) {
    await openAppAt(account, `${march(date)}T20:00`);
    const home = await readHome(account);
    return `${findSituation(home)}, ${home.mood}`;
  }

  test.each([
    [2, 'trainedToday, happy'],
    [3, 'restDay, calm'],
    [4, 'trainingDay, fierce'],
    [5, 'missedDay, calm'],
    [9, 'longAbsence, fierce'],
  ])('on %i March, after only Monday’s workout, is %s', async (date, expected) => {
    await doRoutine(account, 2, 'A');
    expect(await describeHomeOn(date)).toBe(expected);
  });

  test('still calls for the planned workout after a free one', async () => {
    await trainOn(account, [2]);
    expect(await describeHomeOn(2)).toBe('trainingDay, fierce');
  });

  test('shows a tired hero on the rest day after two sessions', async () => {
    await trainOn(account, [2, 2]);
    expect(await describeHomeOn(3)).toBe('restDay, tired');
  });

  test('does not call a long pause an absence', async () => {
    await doRoutine(account, 2, 'A');
    await pauseTraining(account, { firstDay: march(3), lastDay: null });
    expect(await describeHomeOn(16)).toBe('paused, tired');
  });
});

describe('Results', () => {
  test.each([
    ['firstWorkout', [2]],
    ['workout', [2, 2]],
    ['workout', [2, 4]],
    ['afterMissedDay', [2, 6]],
    ['workout', [2, 6, 6]],
    ['comeback', [2, 9]],
  ])('reacts with %s to equal workouts on %j', async (expected, dates) => {
    expect(findSituation((await trainOn(account, dates)).at(-1))).toBe(expected);
  });

  test('reacts to a beaten record', async () => {
    await trainOn(account, [2]);
    const { game } = await logSession(account, {
      source: { kind: 'empty' },
      perform: () => [exerciseOf(account, 'bodyweight-squat', 1, { reps: 11 })],
    });
    expect(findSituation(game)).toBe('record');
  });

  test('reacts to a full week', async () => {
    await doRoutine(account, 2, 'A');
    await doRoutine(account, 4, 'B');
    expect(findSituation((await doRoutine(account, 6, 'C')).game)).toBe('fullWeek');
  });
});
