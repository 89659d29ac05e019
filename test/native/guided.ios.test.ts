import { HOUR, MINUTE, QUESTS, SECOND } from '@tokkun/rules';

import { launchApp, type App } from './support';
import { readXpOnHome, startMission } from './support/game';

let app: App;

const getTimerText = () => app.within('timer').getText();
const getExerciseName = () => app.getNames('heading')[0];
const getProgress = () => app.getNames('progressbar', /sets done$/)[0];
const waitForStart = () => app.advanceClock(MINUTE);

async function selectMenuItem(name: string) {
  await app.press('More options');
  await app.sheet.press(name);
}

async function skipSets(setCount: number) {
  for (let index = 0; index < setCount; index += 1) await app.press('Skip set');
}

async function restartAndResume() {
  await app.restart();
  await app.press('Resume');
}

describe('the offer', () => {
  beforeEach(async () => {
    app = await launchApp('subscribed');
    await app.press('Start');
  });

  test('once declined, leaves the rows and a button', async () => {
    await app.press('Keep the list');
    await restartAndResume();
    expect(app.getText()).not.toContain('Want a coach?');
    expect(app.has('button', 'Guide me')).toBe(true);
  });

  test('once accepted, opens the next workout in the player', async () => {
    await app.press('Guide me');
    await selectMenuItem('Abandon');
    await app.sheet.press('Abandon');
    await app.restart();
    await app.press('Start');
    expect(app.has('button', 'All sets')).toBe(true);
  });
});

describe('a guided workout', () => {
  beforeEach(async () => {
    app = await launchApp('subscribed', { permission: 'granted' });
    await app.press('Start');
    await app.press('Guide me');
  });

  test('shows and speaks a new exercise’s set-up before any clock runs', async () => {
    expect(app.getText()).toContain('Set up');
    expect(app.has('timer')).toBe(false);
    expect(app.getSpokenTexts()).toEqual([
      expect.stringMatching(/^March in place\. 3 minutes\. \w/),
    ]);
  });

  test('says nothing once muted', async () => {
    await app.press('Mute');
    await waitForStart();
    expect(app.getSpokenTexts()).toHaveLength(1);
  });

  test('on a locked phone, finishes the running set and starts no other', async () => {
    await waitForStart();
    await app.setAppState('background');
    await app.advanceClock(10 * MINUTE);
    await app.advanceClock(10 * MINUTE);
    await app.setAppState('active');
    expect(getProgress()).toMatch(/^1 of/);
    expect(app.has('button', 'Start now')).toBe(true);
  });

  test('keeps a paused set through a restart, with no alert pending', async () => {
    await waitForStart();
    await app.advanceClock(30 * SECOND);
    await app.press('Pause');
    const pausedText = getTimerText();
    expect(await app.getNotifications()).toEqual([]);
    await app.advanceClock(HOUR);
    await restartAndResume();
    expect(getTimerText()).toBe(pausedText);
  });

  test('left overnight in a timed set, finishes itself with that set', async () => {
    await waitForStart();
    await app.setAppState('background');
    await app.advanceClock(24 * HOUR);
    await app.setAppState('active');
    expect(app.getRouteName()).toBe('Results');
    expect(app.getNames('group')).toContain('XP earned: +55');
    expect(app.getToasts()).toEqual([expect.stringContaining('You left this running')]);
  });

  test('offers to log a long effort before skipping it', async () => {
    await waitForStart();
    await app.advanceClock(2 * MINUTE);
    await app.press('Skip set');
    await app.sheet.press(/^Log 2:0/);
    expect(getProgress()).toMatch(/^1 of/);
  });

  test('shares its sets and its rest with the rows', async () => {
    await skipSets(3);
    await app.press('Set done');
    await app.press('All sets');
    expect(app.getText()).toMatch(/1 of \d+ sets/);
    expect(app.has('group', 'Rest')).toBe(true);
    await app.press('Guide me');
    expect(app.getText()).toMatch(/Set 2 of \d.*Up next/);
  });

  test('Too hard changes the version for the remaining sets', async () => {
    await skipSets(3);
    await app.press('Set done');
    await app.press('Too hard');
    await app.sheet.press('Just for today');
    expect(getExerciseName()).toBe('Half squat');
    expect(getProgress()).toMatch(/^1 of/);
  });

  test('It hurts stops the clock', async () => {
    await waitForStart();
    await app.press('It hurts');
    await app.advanceClock(10 * MINUTE);
    await app.sheet.press(/^Somewhere else/);
    expect(getProgress()).toMatch(/^0 of/);
    expect(getExerciseName()).toBe('Hip circles');
  });

  test('It hurts swaps the exercise and remembers the limit', async () => {
    await skipSets(3);
    await app.press('It hurts');
    await app.sheet.press('Knees');
    await app.sheet.toggleCheckbox('Always go easy on my knees');
    await app.sheet.press('Do this instead');
    expect(getExerciseName()).toBe('Half squat');
    await app.press('Back');
    await app.selectTab('Plan');
    expect(app.getText()).toContain('Easy on knees');
  });
});

describe('a mission', () => {
  beforeEach(async () => {
    app = await launchApp('subscribed', { now: '2026-06-02T09:00' });
    await startMission(app, /^Morning wake-up/);
  });

  async function playSet() {
    await waitForStart();
    await app.advanceClock(2 * MINUTE);
  }

  test('plays itself to Results, and completes a rest day’s quests', async () => {
    for (let doneCount = 0; doneCount < 20; doneCount += 1) {
      expect(getProgress()).toBe(`${doneCount} of 20 sets done`);
      await playSet();
    }
    expect(app.getNames('group')).toEqual(
      expect.arrayContaining(['XP earned: +100', 'Damage: 50']),
    );
    await app.press('Done');

    expect(app.getNames('heading')).toContain('Done for today');
    expect(app.getNames('button', /^Claim \d+ XP/)).toHaveLength(3);
    await app.press(app.getAll('button', /^Claim \d+ XP/)[0]);
    expect(await readXpOnHome(app)).toBe(100 + QUESTS.xp.restDay);
  });

  test('ticks no set that was not seen', async () => {
    await app.advanceClock(HOUR);
    expect(getTimerText()).toContain('Keep going');
    expect(getProgress()).toBe('0 of 20 sets done');
  });

  test('keeps three skips through a restart', async () => {
    await skipSets(3);
    const exerciseName = getExerciseName();
    await restartAndResume();
    expect(getExerciseName()).toBe(exerciseName);
    expect(app.getTexts('Left side')).toHaveLength(1);
  });

  test('speaks the side', async () => {
    await skipSets(3);
    await playSet();
    expect(app.getSpokenTexts().at(-1)).toMatch(/, right side\. \d+ seconds\.$/);
  });

  test('undoes a skip', async () => {
    await skipSets(4);
    await app.press('Undo skip');
    expect(app.getTexts('Left side')).toHaveLength(1);
    expect(app.getTexts(/^Next: .*, right side/)).toHaveLength(1);
  });

  test('keeps its sets and its pace when an exercise is replaced', async () => {
    await app.press('It hurts');
    await app.sheet.press('Knees');
    await app.sheet.press('Do this instead');
    await playSet();
    expect(getProgress()).toBe('1 of 20 sets done');
    expect(app.has('button', 'Skip rest')).toBe(false);
  });

  test('keeps a set that a full disk refused, until it can be saved', async () => {
    await waitForStart();
    await app.setControls({ diskFull: true });
    await app.advanceClock(2 * MINUTE);
    expect(app.getToasts()).toContainEqual(expect.stringContaining('That was not saved'));
    await app.setControls({ diskFull: false });
    await app.press('End set now');
    expect(getProgress()).toBe('1 of 20 sets done');
  });

  test('can be finished early', async () => {
    await playSet();
    await selectMenuItem('Finish now');
    await app.sheet.press('Finish');
    expect(app.getNames('group')).toContain('XP earned: +52');
  });
});
