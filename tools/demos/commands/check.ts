import { parseArgs } from 'node:util';

import { checkDemo } from '../checks/check';
import { selectSubjects, strayIds, unposed } from '../subjects';
import { run } from './run';

run(() => {
  const { positionals: filters } = parseArgs({ allowPositionals: true });
  const subjects = selectSubjects(filters);
  const failed = subjects.filter(({ demo, exercise }) => {
    const problems = checkDemo(demo, exercise);
    if (problems.length > 0) console.log([exercise.id, ...problems].join('\n  '));
    return problems.length > 0;
  });
  const missing = filters.length === 0 ? unposed.map(({ id }) => id) : [];
  if (missing.length > 0) console.log(`No demo: ${missing.join(' ')}`);
  if (strayIds.length > 0) console.log(`Not in the catalog, or posed twice: ${strayIds.join(' ')}`);
  console.log(`${subjects.length - failed.length} of ${subjects.length} demos pass.`);
  if (failed.length + missing.length + strayIds.length > 0) process.exitCode = 1;
});
