import { launchApp } from './support';

const getExerciseNames = (app) => app.getNames('button', /^Swap /).join();

async function openPlan(scenario) {
  const app = await launchApp(scenario);
  await app.selectTab('Plan');
  return app;
}

async function openPlanWithLimit(label) {
  const app = await openPlan('subscribed');
  await app.press(/^Training settings/);
  await app.toggleCheckbox(label);
  await app.press('Save');
  await app.press('Build new plan');
  return app;
}

test('step 4 takes minutes and limits, beside the safety advice', async () => {
  const app = await launchApp(null);
  for (const choice of [/Riftfall/, /^Muscle/, /^Beginner/]) {
    await app.selectRadio(choice);
    await app.press('Next');
  }
  expect(app.get('radio', 'No limit')).toBeChecked();
  await app.selectRadio('3 days');
  await app.selectRadio('20 minutes');
  await app.press(/^Go easy on/);
  expect(app.sheet.getText()).toContain('ask a doctor first');
  await app.toggleCheckbox('Knees');
  await app.press('Done');
  await app.toggleCheckbox('Bodyweight only');
  await app.press('Finish');
  await app.restart();
  await app.selectTab('Profile');
  await app.press(/^Training settings/);
  expect(app.get('radio', '20 minutes')).toBeChecked();
  expect(app.get('checkbox', 'Knees')).toBeChecked();
});

test('15 minutes make each day a circuit', async () => {
  const app = await openPlan('subscribed');
  await app.press(/^Training settings/);
  await app.selectRadio('15 minutes');
  await app.press('Save');
  await app.press('Build new plan');
  expect(app.getText()).toContain('· 15 min ·');
  expect(app.getText()).toContain('Circuit · 3 rounds');
});

test('sore knees take the lunges out, and Plan says so', async () => {
  const app = await openPlanWithLimit('Knees');
  await app.selectTab(/^Wed 3/);
  expect(getExerciseNames(app)).not.toMatch(/lunge/i);
  expect(app.getText()).toMatch(/Lunges.*\(easy on knees\)/);
});

test('the logger’s swap obeys a limit', async () => {
  const app = await openPlanWithLimit('Knees');
  await app.press('Start');
  await app.emitLayout();
  await app.press('Half squat options');
  await app.press(/^Swap/);
  await app.typeText('Search exercises', 'lunge');
  expect(app.sheet.getText()).not.toContain('Reverse lunge');
  expect(app.sheet.getText()).toContain('No exercise matches');
});

test('no floor work hides the missions that are done lying down', async () => {
  const app = await openPlanWithLimit('No floor work');
  await app.selectTab(/^Tue 2/);
  await app.press(/\(easy sessions\)/);
  expect(app.getText()).toContain('Morning wake-up');
  expect(app.getText()).not.toContain('Evening wind-down');
});

test('Swap shows each level, and marks those above the user’s', async () => {
  const app = await openPlan('subscribed');
  await app.press('Swap Bodyweight squat');
  await app.typeText('Search exercises', 'pistol');
  expect(app.sheet.getText()).toContain('Advanced, above your level');
});

test('"Only 10 minutes today" starts a short session', async () => {
  const app = await launchApp('subscribed');
  await app.press('Other ways to train');
  await app.press(/^Only 10 minutes today/);
  expect(app.sheet.getText()).toContain('· 10 min ·');
  await app.sheet.press('Start');
  expect(app.getText()).toMatch(/0 of 1\d sets/);
});

test('a place added on the spot changes that day’s lifts', async () => {
  const app = await openPlan('gym');
  await app.press('Less time or another place');
  await app.press('Add a place');
  await app.typeText('Name', 'Hotel');
  await app.toggleCheckbox('Dumbbells');
  await app.press('Save place');
  expect(app.get('radio', /^Hotel/)).toBeChecked();
  await app.sheet.press('Start');
  await app.emitLayout();
  expect(app.getNames('button')).toContain('How to do Dumbbell floor press');
});

test('a place needs a name, and can be deleted', async () => {
  const app = await openPlan('gym');
  await app.press(/^Places/);
  await app.press('Add a place');
  await app.press('Save place');
  expect(app.sheet.getText()).toContain('Enter a name');
  await app.typeText('Name', 'Park');
  await app.press('Save place');
  await app.sheet.press(/^Park/);
  await app.press('Delete place');
  await app.press('Delete');
  expect(app.has('button', /^Park/)).toBe(false);
});
