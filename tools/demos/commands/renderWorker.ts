import { loadFigure } from '../figure/cache';
import { renderClip } from '../media/clip';
import { fingerprintOf } from '../media/fingerprint';
import { selectSubjects } from '../subjects';
import { run } from './run';

const figure = loadFigure();

process.on('message', (exerciseId: string) =>
  run(async () => {
    for (const subject of selectSubjects([exerciseId])) {
      await renderClip(figure, subject);
      process.send?.(fingerprintOf(subject));
    }
  }),
);
