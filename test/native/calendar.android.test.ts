import { HOUR } from '@tokkun/rules';

import { launchApp, type App } from './support';
import { logPushUps, openProgress } from './support/game';
import { launchSquatWorkout } from './support/logger';

let app: App;

async function pickDate(label: string, dayOfMonth: number) {
  await app.press(new RegExp(`^${label}:`));
  await app.sheet.emitLayout();
  const testID = `react-native-paper-dates-day-2026-5-${dayOfMonth}`;
  await app.press(app.sheet.getAll('button').find(({ props }) => props.testID === testID)!);
}

describe('a workout that was left running', () => {
  beforeEach(async () => {
    const launched = await launchSquatWorkout();
    app = launched.app;
    await launched.squat.logSet(1);
  });

  test('shows its Results once, at the next launch', async () => {
    await app.stop();
    await app.advanceClock(48 * HOUR);
    await app.start();
    expect(app.getText()).toContain('Free workout · Mon 1 Jun');
    await app.restart();
    expect(app.getRouteName()).toBe('Home');
  });

  test('replaces the open logger with Results', async () => {
    await app.advanceClock(24 * HOUR);
    expect(app.getRouteName()).toBe('Results');
    await app.press('Done');
    expect(app.getRouteName()).toBe('Home');
    expect(app.has('button', 'Resume')).toBe(false);
  });
});

describe('on a Monday, Wednesday and Friday plan', () => {
  beforeEach(async () => (app = await launchApp('subscribed')));

  test('Not today moves the workout to tomorrow', async () => {
    await app.press('Not today');
    await app.sheet.press(/^Tuesday/);
    expect(app.getText()).toMatch(/Full body A Next: Tuesday/);
  });

  test('a pause until a date shows on Home, and can be ended there', async () => {
    await app.press('Not today');
    await app.sheet.press(/^Pause training/);
    await app.selectRadio('A date');
    await pickDate('Last day', 12);
    await app.press('Pause');
    expect(app.getText()).toContain('Paused through Fri 12 Jun');
    await app.press('Resume training');
    expect(app.has('button', 'Not today')).toBe(true);
  });

  test('a missed day is offered on Home, and shows as made up', async () => {
    await app.setNow('2026-06-02T09:00');
    await app.press(/^Missed Monday/);
    await app.press(app.getAll('checkbox')[0]);
    await app.press('Finish');
    await app.sheet.press('Finish');
    await app.press('Done');
    await openProgress(app, 'Overview');
    expect(app.has('button', 'Monday 1 June, made up')).toBe(true);
  });

  test('a past workout is logged from a day in the calendar', async () => {
    await app.setNow('2026-06-02T09:00');
    await openProgress(app, 'Overview');
    await app.press('Monday 1 June, missed');
    await app.press('Log a workout');
    await app.sheet.press(/^Full body A/);
    await app.press('Save');
    expect(app.getText()).toContain('Full body A · Mon 1 Jun');
    await app.press('Done');
    await openProgress(app, 'Overview');
    expect(app.has('button', 'Monday 1 June, trained')).toBe(true);
  });

  test('a past workout that starts in the future has its error beside the field', async () => {
    await app.setNow('2026-06-02T09:00');
    await app.press('Other ways to train');
    await app.sheet.press(/^Log a past workout/);
    await app.sheet.press(/^Full body A/);
    await pickDate('Date', 2);
    expect(app.getText()).toContain('18:00 A workout cannot start in the future.');
    expect(app.get('button', 'Save')).toBeDisabled();
  });

  test('other weekdays are saved without a new plan', async () => {
    await app.selectTab('Plan');
    await app.press(/^Training settings/);
    await app.toggleCheckbox('Friday');
    await app.toggleCheckbox('Saturday');
    await app.press('Save');
    expect(app.getNames('tab')).toContain('Sat 6, Full body C');
  });
});

test('Home shows one prompt at a time: the reward, and then a shorter workout', async () => {
  app = await launchApp('boss-20');
  await logPushUps(app, 1, 10);
  await app.press('Done');
  await app.setNow('2026-06-22T09:00');
  expect(app.has('button', /^Welcome back/)).toBe(false);
  await app.press(/^1 reward waiting/);
  await app.press('Past fights');
  await app.press(/^Claim rewards/);
  await app.press('Done');
  await app.goBack();
  await app.selectTab('Home');
  await app.press(/^Welcome back.*shorter Full body A/);
  expect(app.getRouteName()).toBe('Logger');
});

describe('the workout that won an unclaimed victory', () => {
  beforeEach(async () => {
    app = await launchApp('boss-20');
    await logPushUps(app, 1, 10);
    await app.press('Done');
    await openProgress(app, 'History');
    await app.press(app.getAll('button', /^Free workout/)[1]);
  });

  test('warns before it is deleted', async () => {
    await app.press('Delete workout');
    expect(app.sheet.getText()).toContain('You will lose your victory');
  });

  test('warns before an edit takes its damage away', async () => {
    await app.press('Edit');
    await app.press('Remove Push-up');
    await app.press('Save');
    expect(app.sheet.getText()).toContain('You will lose your victory');
  });

  test('saves without a warning once the removal is undone', async () => {
    await app.press('Edit');
    await app.press('Remove Push-up');
    await app.press('Undo');
    await app.press('Save');
    expect(app.getRouteName()).toBe('SessionDetail');
    expect(app.getText()).toContain('+140 XP');
  });
});
