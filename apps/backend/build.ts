import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import manifest from './package.json';
import { runCommand } from './src/commands/process';

// Workspace code is bundled in, so the output needs only the packages under `dependencies`.
runCommand(async () => {
  const outdir = path.resolve(process.argv[2] ?? __dirname, 'dist');
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: __dirname,
    entryPoints: { main: 'src/main.ts', entitlement: 'src/commands/entitlement.ts' },
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20.19',
    external: Object.keys(manifest.dependencies),
    sourcemap: true,
    logLevel: 'info',
  });
  await cp(path.join(__dirname, 'src/db/migrations'), path.join(outdir, 'migrations'), {
    recursive: true,
  });
});
