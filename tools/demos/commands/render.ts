import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import difference from 'lodash/difference';

import { ATHLETES } from '../athletes';
import { loadFigure } from '../figure/cache';
import { requireFfmpeg } from '../media/ffmpeg';
import { clipFile, posterFile, readManifest, writeManifest, type Manifest } from '../media/files';
import { isCurrent } from '../media/fingerprint';
import { writePosterIndex } from '../media/posterIndex';
import { selectSubjects, subjects, type Subject } from '../subjects';
import { run } from './run';

/** Starts a process that takes exercises from the shared queue until it is empty. */
async function drain(
  queue: Subject[],
  onRendered: (videoId: string, fingerprint: string) => void,
): Promise<void> {
  const worker = fork(new URL('renderWorker.ts', import.meta.url));
  worker.on('exit', (code) => code === 0 || process.exit(1));
  for (let subject = queue.shift(); subject; subject = queue.shift()) {
    worker.send(subject.exercise.id);
    const [fingerprint] = (await once(worker, 'message')) as [string];
    onRendered(subject.exercise.videoId, fingerprint);
  }
  worker.disconnect();
}

function removeOrphans(manifest: Manifest): void {
  for (const videoId of difference(
    Object.keys(manifest),
    subjects.map(({ exercise }) => exercise.videoId),
  )) {
    rmSync(clipFile(videoId), { force: true });
    rmSync(posterFile(videoId), { force: true });
    delete manifest[videoId];
  }
  writeManifest(manifest);
}

run(async () => {
  const manifest = readManifest();
  const chosen = selectSubjects(parseArgs({ allowPositionals: true }).positionals);
  const queue = chosen.filter((subject) => !isCurrent(subject, manifest));
  const total = queue.length;
  console.log(`${total} to render, ${chosen.length - total} up to date.`);
  if (total > 0) {
    requireFfmpeg();
    // Sculpted here once, rather than by every worker at the same time.
    for (const athlete of ATHLETES) loadFigure(athlete);
  }

  let done = 0;
  const record = (videoId: string, fingerprint: string): void => {
    manifest[videoId] = fingerprint;
    writeManifest(manifest);
    console.log(
      `${++done}/${total} ${videoId} ${Math.round(statSync(clipFile(videoId)).size / 1000)} KB`,
    );
  };
  await Promise.all(
    Array.from({ length: Math.min(total, availableParallelism()) }, () => drain(queue, record)),
  );
  removeOrphans(manifest);
  await writePosterIndex(Object.keys(manifest));
});
