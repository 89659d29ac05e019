import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { launchApp } from './support';

describe('sound settings', () => {
  test('start-up loads no sound and leaves the audio session alone', async () => {
    await launchApp('squat-60');
    expect(createAudioPlayer).not.toHaveBeenCalled();
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['Sounds', ['setEnd'], []],
    ['Voice', [], ['Voice is on.']],
  ])('turning %s back on plays a sample', async (name, expectedSounds, expectedTexts) => {
    const app = await launchApp('squat-60');
    await app.openSettings();
    await app.toggleSwitch(name);
    await app.toggleSwitch(name);
    expect(app.getPlayedSounds()).toEqual(expectedSounds);
    expect(app.getSpokenTexts()).toEqual(expectedTexts);
  });
});
