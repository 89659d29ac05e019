import { parseArgs } from 'node:util';

import { formatReport } from './report';
import { playRuns, summarizeRun } from './runs';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { json: { type: 'boolean' } } });
  const runs = playRuns();
  process.stdout.write(
    values.json ? `${JSON.stringify(runs.map(summarizeRun), null, 2)}\n` : await formatReport(runs),
  );
}

main().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});
