import { expect, test } from '../support';

async function skipUntil(app, buttonName) {
  await expect(app.button('Skip set')).toBeVisible();
  while (!(await app.button(buttonName).isVisible())) {
    const nextLine = await app.text(/^Next: /).innerText();
    await app.tap('Skip set');
    await expect(app.text(/^Next: /)).not.toHaveText(nextLine);
  }
}

test('tour: a guided workout at home', async ({ app, inspect }) => {
  await app.open('subscribed');
  await app.tap('Start');
  await expect(app.button('Keep the list')).toBeVisible();
  await inspect('guided-offer');
  await app.tap('Guide me');
  await app.tap('Pause');
  await inspect('guided-set-up');
  await app.tap('Start now');
  await expect(app.button('End set now')).toBeVisible();
  await inspect('guided-countdown');
  await skipUntil(app, 'Set done');
  await inspect('guided-reps');
  await app.tap('Set done');
  await expect(app.button('Skip rest')).toBeVisible();
  await inspect('guided-rest');
  await app.tap('It hurts');
  await inspect('guided-pain');
  await app.tap('Knees');
  await expect(app.button('Do this instead')).toBeVisible();
  await inspect('guided-substitute');
  await app.tap('Do this instead');
  await app.tap('All sets');
  await expect(app.button('Half squat options')).toBeInViewport();
  await inspect('guided-rows');
});

test('tour: a guided lift @screenshots', async ({ app, inspect }) => {
  await app.open('gym');
  await app.tap('Start');
  await app.tap('Guide me');
  await skipUntil(app, 'Set done');
  await app.tap('Too easy');
  await inspect('guided-weight');
});
