import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import { stopRequested } from '../../apps/backend/src/commands/process';
import { parseEnvironment, wholeNumber } from '../../apps/backend/src/settings/fields';
import { sampleAccounts } from '../sampleAccounts';
import type { DevApi, SiteOptions } from '../server/site';
import { startExpo } from './expo';
import { requireFreePort } from './ports';

type StartApi = (options: SiteOptions & { appOrigins: string[] }) => Promise<DevApi>;

const environmentSchema = z.object({
  API_PORT: wholeNumber(1, 65_535).default(8787),
  APP_PORT: wholeNumber(1, 65_535).default(8081),
  EXPO_PUBLIC_API_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http(s) address' })
    .optional(),
});

function printWelcome(appUrl: string, { url, inboxUrl }: DevApi): void {
  const mail = inboxUrl ? `${inboxUrl} (codes are printed here too)` : 'none';
  const logins = sampleAccounts.map(
    ({ email, password, scenario }) => `  ${email.padEnd(22)}${password}   (${scenario})`,
  );
  console.log(`
Tokkun is starting. The first page load builds the app. Ctrl-C stops everything.

  App    ${appUrl}
  API    ${url}
  Mail   ${mail}

Sample logins:
${logins.join('\n')}
`);
}

/** npm passes SIGTERM only to its shell, and Debian's shell then ends without passing it on. */
async function parentEnded(): Promise<void> {
  const parent = process.ppid;
  while (process.ppid === parent) await sleep(250, undefined, { ref: false });
}

/** Runs an API and the app's dev server until a signal comes or the dev server ends. */
export async function runWithApp(startApi: StartApi): Promise<void> {
  const { API_PORT, APP_PORT, EXPO_PUBLIC_API_URL } = parseEnvironment(
    environmentSchema,
    process.env,
  );
  const orphaned = parentEnded();
  await requireFreePort(API_PORT, 'API_PORT');
  await requireFreePort(APP_PORT, 'APP_PORT');

  const apiUrl = EXPO_PUBLIC_API_URL ?? `http://localhost:${API_PORT}`;
  const { hostname } = new URL(apiUrl);
  const appOrigins = ['localhost', '127.0.0.1', hostname].map(
    (host) => `http://${host}:${APP_PORT}`,
  );
  const api = await startApi({ port: API_PORT, hostname, appOrigins });

  const stopping = Promise.race([stopRequested(), orphaned]);
  const expo = startExpo(APP_PORT, apiUrl);
  printWelcome(`http://localhost:${APP_PORT}`, api);

  const status = await Promise.race([stopping.then(() => 0), expo.exited]);
  await Promise.all([expo.stop(), api.stop()]);
  if (status) throw new Error(`Expo stopped with status ${status}.`);
}
