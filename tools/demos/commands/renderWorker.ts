import { renderClip } from '../media/clip';
import { fingerprintOf } from '../media/fingerprint';
import { selectSubjects } from '../subjects';
import { run } from './run';

process.on('message', (exerciseId: string) =>
  run(async () => {
    for (const subject of selectSubjects([exerciseId])) {
      await renderClip(subject);
      process.send?.(fingerprintOf(subject));
    }
  }),
);
