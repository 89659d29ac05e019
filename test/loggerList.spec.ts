import { expect, test } from './support';
import { Logger } from './support/logger';

test('logger: scrolls to an exercise added beyond the mounted cards', async ({ app }) => {
  const logger = new Logger(app);
  await app.open('gym');
  await logger.open();

  await app.tap('Workout options');
  await app.tap('Add exercise', app.page.getByRole('dialog'));
  const addedCard = await logger.pick('Sumo squat');

  await expect(addedCard.box(1)).toBeInViewport();
});
