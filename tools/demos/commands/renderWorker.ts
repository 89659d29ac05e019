import { renderClip } from '../media/clip';
import { calculateFingerprint } from '../media/fingerprint';
import { selectSubjects } from '../subjects';
import { run } from './run';

process.on('message', (exerciseId: string) =>
  run(async () => {
    for (const subject of selectSubjects([exerciseId])) {
      await renderClip(subject);
      process.send?.(calculateFingerprint(subject));
    }
  }),
);
