import { execFile } from 'node:child_process';
import path from 'node:path';

import type { Environment } from '../../settings/fields';

export const CHECKOUT = path.join(__dirname, '../../../../..');

/** Runs Node to its end, with only the given settings. */
export function runNode(args: string[], environment: Environment = {}, cwd = CHECKOUT) {
  const env = { PATH: process.env.PATH, ...environment };
  return new Promise<{ status: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(process.execPath, args, { cwd, env }, (_, stdout, stderr) =>
      resolve({ status: child.exitCode, stdout, stderr }),
    );
  });
}

export const runScript = (args: string[], environment?: Environment) =>
  runNode(['--import', 'tsx', ...args], environment);
