import { expect, test } from '../support';
import { Library } from '../support/library';
import { openProgress, SQUAT } from '../support/progress';

test('tour: the library, and Progress before any workout', async ({ app, inspect }) => {
  const library = new Library(app);
  await app.open('subscribed');
  for (const [section, text] of [
    ['Overview', 'No streak now'],
    ['Records', 'No records yet'],
    ['History', 'Start one from Home'],
  ] as const) {
    await openProgress(app, section);
    await expect(app.text(text)).toBeVisible();
    await inspect(`progress-${section.toLowerCase()}-empty`);
  }

  await library.open();
  await inspect('library');
  // Not inspected while open: react-native-select-dropdown offers no way to name its dialog.
  await library.select('Muscle', 'Hamstrings');
  await app.field('Search exercises').fill('tyre flip');
  await inspect('library-no-match');
  await app.tap('Create exercise');
  await inspect('custom-exercise');
  await app.tap('Close');
  await app.tap('Clear filters');

  await library.show(SQUAT);
  await library.expectPlaying();
  await inspect('exercise');
  await app.text('Easier version').scrollIntoViewIfNeeded();
  await inspect('exercise-muscles');
  await app.tab('Your history').click();
  await expect(app.text('Nothing logged yet')).toBeVisible();
  await inspect('exercise-history-empty');
  await app.setControls({ offline: true });
  await app.tab('How to').click();
  await inspect('exercise-offline');
});
