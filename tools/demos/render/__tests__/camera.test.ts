import { createPerformance, sampleScenes } from '../../demo';
import { locate, rep, standing, type Landmark, type View } from '../../language';
import { frameLoop } from '../camera';

const FULL_VIEW: View = [20, 7];
const CROPPED_VIEW: View = [20, 7, 0.9];

/** Returns the landmark's y in the picture: 0 is the top edge and 1 is the bottom edge. */
function projectLandmarkY(view: View, landmark: Landmark): number {
  const motion = rep({ base: standing(), to: { arms: { elbow: 90 } } });
  const scenes = sampleScenes(createPerformance({ view, motion }), 8);
  return locate(scenes[0].body, landmark).applyMatrix4(frameLoop(view, scenes).projection).y;
}

test('a view without cropHeight includes the feet', () => {
  expect(projectLandmarkY(FULL_VIEW, 'feet')).toBeLessThan(1);
});

test('cropHeight excludes the feet', () => {
  expect(projectLandmarkY(CROPPED_VIEW, 'feet')).toBeGreaterThan(1);
});

test('cropHeight keeps the head below the top edge', () => {
  expect(projectLandmarkY(CROPPED_VIEW, 'head')).toBeGreaterThan(0);
});

test('cropTop excludes the head', () => {
  expect(projectLandmarkY([20, 7, 0, 1], 'head')).toBeLessThan(0);
});
