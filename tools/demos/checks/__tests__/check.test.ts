import {
  VIEW,
  balanced,
  createBarbell,
  box,
  cycle,
  flatBack,
  highPlank,
  kneesTrackToes,
  rack,
  rep,
  squatDepth,
  standing,
  straightBody,
} from '../../language';
import { checkDemo } from '../check';

const problems = (demo, needs = []) =>
  checkDemo({ view: VIEW.side, ...demo }, { equipment: needs }, 3).join('\n');
const standThen = (to) => rep({ base: standing(), to });
const still = standThen({});

test('a sound demo has no problems', () => {
  expect(problems({ motion: still, form: [flatBack, balanced] })).toBe('');
});

test.each([
  ['a pin out of reach', { motion: standThen({ arms: { at: [0.2, 3, 0] } }) }, /^reach:/m],
  ['an over-bent elbow', { motion: standThen({ arms: { elbow: 175 } }) }, /joints: left elbow/],
  [
    'feet under the floor',
    { motion: standThen({ legs: { at: [0.13, -0.1, 0.13] } }) },
    /floor: the left (foot|toes)/,
  ],
  ['legs inside a box', { motion: still, props: [box([0, 0.5, 0])] }, /props: the box/],
  [
    'a hand inside the chest',
    { motion: standThen({ leftArm: { on: 'chest', at: [0, -0.1, 0] } }) },
    /^self:/m,
  ],
  ['feet that skate', { motion: standThen(standing({ width: 0.4 })) }, /slide: the \w+ foot/],
  [
    'hands that slide along a bar',
    { motion: standThen({ arms: { out: 60 } }), props: [createBarbell()] },
    /slide: each hand/,
  ],
  [
    'a loop that does not close',
    { motion: cycle((angle) => [standing(), { arms: { forward: angle / 2 } }], 1.05) },
    /^jump:/m,
  ],
  ['a figure in mid-air', { motion: rep({ to: {} }) }, /^support:/m],
  ['a round back', { motion: standThen({ curl: 40 }), form: [flatBack] }, /rounding of the back/],
  [
    'a quarter squat',
    { motion: standThen({ legs: { knee: 50 } }), form: [squatDepth] },
    /hips over the knees/,
  ],
  [
    'knees that cave',
    { motion: standThen({ legs: { knee: 80, kneeTo: [-0.3, 0, 1] } }), form: [kneesTrackToes] },
    /inward fall/,
  ],
  [
    'a fall backward',
    { motion: standThen({ place: { hips: { z: -0.3 } } }), form: [balanced] },
    /beyond the feet/,
  ],
  [
    'a piked plank',
    {
      motion: rep({ base: highPlank, to: { straight: false, place: { hips: { y: 0.6 } } } }),
      form: [straightBody()],
    },
    /sag or pike/,
  ],
])('catches %s', (_, demo, expected) => {
  expect(problems(demo)).toMatch(expected);
});

test('names equipment that the catalog lists and the demo lacks', () => {
  expect(problems({ motion: still, props: [rack()] }, ['rack', 'band'])).toBe(
    'equipment: no band is shown',
  );
});

test('a check can be waived with a reason', () => {
  expect(
    problems({ motion: standThen(standing({ width: 0.4 })), allow: { slide: 'The feet glide.' } }),
  ).toBe('');
});
