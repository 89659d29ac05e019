import { createPerformance, sampleScenes } from '../../demo';
import { volumesOf } from '../../rig/volumes';
import { subjects } from '../../subjects';
import { INSET_DISC, frameLoop } from '../camera';

const subjectsWithInset = subjects.filter(({ demo }) => demo.inset);

test.each(subjectsWithInset)('the inset of $exercise.id does not cover the athlete', ({ demo }) => {
  const scenes = sampleScenes(createPerformance(demo), 12);
  const { projection, span } = frameLoop(demo.view, scenes, { hasInset: true });
  const distances = scenes
    .flatMap(({ body }) => volumesOf(body))
    .map(
      ({ centre, radius }) =>
        INSET_DISC.centre.distanceTo(centre.applyMatrix4(projection)) - radius / span,
    );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(INSET_DISC.radius);
});
