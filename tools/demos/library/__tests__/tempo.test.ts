import { FRAMES_PER_SECOND } from '../../motion/take';
import { standing } from '../stances';
import { createTempoRep } from '../tempo';

test('each phase of a tempo rep lasts its given duration', () => {
  const tempo = { moveSeconds: 1, holdSeconds: 2, returnSeconds: 3 };
  const motion = createTempoRep({ base: standing(), to: { arms: { out: 90 } } }, tempo);
  const { frames, keys } = motion(false);
  const [fromKey, toKey] = keys;

  expect({
    moveSeconds: (frames.indexOf(toKey) - frames.lastIndexOf(fromKey)) / FRAMES_PER_SECOND,
    holdSeconds: (frames.lastIndexOf(toKey) - frames.indexOf(toKey)) / FRAMES_PER_SECOND,
    returnSeconds: (frames.length - frames.lastIndexOf(toKey)) / FRAMES_PER_SECOND,
  }).toEqual(tempo);
});
