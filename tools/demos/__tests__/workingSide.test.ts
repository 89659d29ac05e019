import maxBy from 'lodash/maxBy';

import { createPerformance, sampleScenes } from '../demo';
import { OTHER, SIDES, locate } from '../language';
import { PALETTE, pixelOf } from '../render/palette';
import { getFigureTones } from '../render/tones';
import { selectSubjects, subjects } from '../subjects';

function listLitSides(muscle, muscles, workingSide) {
  return SIDES.filter((side) => {
    const tones = getFigureTones(
      { material: 'shirt', muscle, side },
      PALETTE,
      muscles,
      workingSide,
    );
    return tones.light !== pixelOf(PALETTE.shirt[0]);
  });
}

/** The lit sides of `muscle` in the frame where `measure` most favours `side`. */
function listLitSidesAtPeak(exerciseId, muscle, measure, side) {
  const [{ demo, exercise }] = selectSubjects([exerciseId]);
  const peakScene = maxBy(
    sampleScenes(createPerformance(demo), 8),
    ({ body }) => measure(body, side) - measure(body, OTHER[side]),
  );
  return listLitSides(muscle, exercise.muscles, peakScene.workingSide);
}

const getKneeBend = (body, side) => body.legs[side].bend;
const getKneeHeight = (body, side) => locate(body, `${side}Knee`).y;
const getFootHeight = (body, side) => locate(body, `${side}Foot`).y;
const getFootDepth = (body, side) => -getFootHeight(body, side);
const getFootSetback = (body, side) => -locate(body, `${side}Foot`).z;
const getHandHeight = (body, side) => locate(body, `${side}Hand`).y;

test('every per-side exercise declares its working side', () => {
  const undeclared = subjects.filter(({ exercise, demo }) => exercise.perSide && !demo.workingSide);
  expect(undeclared.map(({ exercise }) => exercise.id)).toEqual([]);
});

test('a two-sided move lights both sides', () => {
  expect(listLitSides('biceps', ['biceps'], 'both')).toEqual(['left', 'right']);
});

test('a one-sided move lights its secondary muscles on the working side only', () => {
  expect(listLitSides('biceps', ['lats', 'biceps'], 'right')).toEqual(['right']);
});

test('a one-sided move lights the whole of the abs', () => {
  expect(listLitSides('abs', ['shoulders', 'abs'], 'left')).toEqual(['left', 'right']);
});

test('a muscle omitted from a workingSide record lights on both sides', () => {
  expect(listLitSides('traps', ['obliques', 'traps'], { obliques: 'right' })).toEqual(SIDES);
});

test('an area lit as part of a larger muscle follows the side of that muscle', () => {
  expect(listLitSides('abductors', ['glutes'], { glutes: 'right' })).toEqual(['right']);
});

test.each([
  ['pistol-squat', 'the bent leg', getKneeBend],
  ['single-leg-deadlift', 'the standing leg', getFootDepth],
  ['single-leg-glute-bridge', 'the planted leg', getFootDepth],
  ['side-lying-leg-raise', 'the top leg', getFootHeight],
  ['cable-lateral-raise', 'the raised arm', getHandHeight],
  ['standing-quad-stretch', 'the bent leg', getKneeBend],
  ['wall-calf-stretch', 'the back leg', getFootSetback],
  ['kneeling-hip-flexor-stretch', 'the back leg', getFootSetback],
  ['wall-chest-stretch', 'the side of the raised arm', getHandHeight],
])('%s lights %s', (exerciseId, _, measure) => {
  const [{ demo, exercise }] = selectSubjects([exerciseId]);
  const { keys, sceneAt } = createPerformance(demo);
  const { body, workingSide } = sceneAt(keys.at(-1));
  const expectedSide = maxBy(SIDES, (side) => measure(body, side));
  expect(listLitSides(exercise.muscles[0], exercise.muscles, workingSide)).toEqual([expectedSide]);
});

describe.each(SIDES)('an alternating move, on its %s rep', (side) => {
  test.each([
    ['forward-lunge', 'quads', 'the front leg', getKneeHeight],
    ['dumbbell-walking-lunge', 'quads', 'the front leg', getKneeHeight],
    ['cossack-squat', 'quads', 'the bent leg', getKneeBend],
    ['glute-bridge-march', 'glutes', 'the planted leg', getFootDepth],
    ['bird-dog', 'glutes', 'the raised leg', getFootHeight],
    ['step-and-curl', 'hamstrings', 'the curled leg', getKneeBend],
  ])('%s lights the %s of %s', (exerciseId, muscle, _, measure) => {
    expect(listLitSidesAtPeak(exerciseId, muscle, measure, side)).toEqual([side]);
  });
});
