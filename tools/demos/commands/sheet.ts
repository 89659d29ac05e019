import { parseArgs } from 'node:util';

import { checkDemo } from '../checks/check';
import { describeKeys } from '../checks/describe';
import { requireFfmpeg } from '../media/ffmpeg';
import { writeSheet } from '../media/sheet';
import { selectSubjects } from '../subjects';
import { run } from './run';

const USAGE =
  'Usage: npm run demos:sheet -- OUT.png FILTER... [--size=260] [--frames=3] [--view=90,5] [--quiet] [--numbers]';

function integer(text: string | undefined, least: number, most: number): number {
  const value = Number(text);
  if (Number.isInteger(value) && value >= least && value <= most) return value;
  throw new Error(`"${text}" is not a whole number from ${least} to ${most}.\n${USAGE}`);
}

run(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', default: '260' },
      frames: { type: 'string', default: '3' },
      view: { type: 'string' },
      quiet: { type: 'boolean' },
      numbers: { type: 'boolean' },
    },
  });
  const [file, ...filters] = positionals;
  if (!file?.endsWith('.png') || filters.length === 0) throw new Error(USAGE);
  const angles = values.view?.split(',');
  const options = {
    size: integer(values.size, 100, 1600),
    frames: integer(values.frames, 1, 48),
    view: angles && ([integer(angles[0], -360, 360), integer(angles[1], 1, 89)] as const),
  };
  const subjects = selectSubjects(filters);
  requireFfmpeg();
  await writeSheet(file, subjects, options);

  for (const { demo, exercise } of subjects) {
    const notes = values.quiet ? [] : [exercise.instructions.replace(/\s+/g, ' ')];
    if (values.numbers) notes.push(...describeKeys(demo));
    notes.push(...checkDemo(demo, exercise).map((problem) => `FAILS ${problem}`));
    if (notes.length > 0)
      console.log([`${exercise.id} (${exercise.muscles.join(', ')})`, ...notes].join('\n  '));
  }
});
