import { themes } from '@tokkun/content';

import { buildFrames } from '../buildFrames';

const DOT = { speaker: 'dot', expression: 'calm' };
const HERO = { speaker: 'hero', expression: 'happy' };

const build = (...beats) =>
  buildFrames(
    beats.map((beat) => ({ text: 'Words.', ...beat })),
    themes[0],
    'Mika',
  );

test('a backdrop holds until another is named', () => {
  const frames = build({ backdrop: 'rooftops' }, {}, { backdrop: 'corridor' });
  expect(frames.map(({ backdropId }) => backdropId)).toEqual(['rooftops', 'rooftops', 'corridor']);
});

test.each([
  [HERO, { name: 'Mika', kind: 'hero' }],
  [{ speaker: 'letterbox-hound' }, { name: 'The Letterbox Hound', kind: 'boss' }],
  [
    { ...DOT, voice: 'A stranger' },
    { name: 'A stranger', kind: 'cast' },
  ],
  [{ voice: 'Radio' }, { name: 'Radio', kind: 'voice' }],
  [{}, null],
])('the beat %j has the speaker %j', (beat, expected) => {
  expect(build(beat)[0].speaker).toEqual(expected);
});

test.each([
  ['stays if it speaks next', DOT, 'dot'],
  ['leaves if another speaks next', HERO, undefined],
  ['leaves if the backdrop changes first', { ...DOT, backdrop: 'corridor' }, undefined],
])('during narration, a figure %s', (_, nextBeat, expected) => {
  expect(build(DOT, {}, nextBeat)[1].figure?.id).toBe(expected);
});
