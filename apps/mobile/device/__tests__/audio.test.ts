import { SOUND_NAMES } from '../../src/services/audio';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ seekTo: async () => {}, play() {} })),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

async function loadModules() {
  jest.resetModules();
  for (const name of SOUND_NAMES) jest.doMock(`../../assets/sounds/${name}.wav`, () => name);
  return {
    ...(await import('../audio')),
    audio: jest.requireMock('expo-audio'),
    speech: jest.requireMock('expo-speech'),
  };
}

test.each([
  ['a cue', ({ deviceSound }) => deviceSound.play('hit')],
  ['speech', ({ deviceSpeech }) => deviceSpeech.speak('Plank')],
])('%s sets the session to mix with music', async (_name, start) => {
  const modules = await loadModules();
  await start(modules);
  expect(modules.audio.setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }],
  ]);
});

test('a repeated cue reuses one player', async () => {
  const { deviceSound, audio } = await loadModules();
  await deviceSound.play('countdown');
  await deviceSound.play('countdown');
  expect(audio.createAudioPlayer.mock.calls).toEqual([
    ['countdown', { keepAudioSessionActive: true }],
  ]);
});

test('a stop does not overtake the utterance before it', async () => {
  const { deviceSpeech, speech } = await loadModules();
  await Promise.all([deviceSpeech.speak('Plank'), deviceSpeech.stop()]);
  expect(speech.stop.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    speech.speak.mock.invocationCallOrder[0],
  );
});
