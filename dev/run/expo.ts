import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export interface ExpoServer {
  /** Resolves with the exit status, which is null after a signal. */
  exited: Promise<number | null>;
  stop(): Promise<void>;
}

const APP_FOLDER = path.join(__dirname, '../app');
const STOP_GRACE = 3_000;

/** With these Expo needs no network and adds no files. The user's own values take precedence. */
const EXPO_DEFAULTS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

export function startExpo(port: number, apiUrl: string): ExpoServer {
  const cli = require.resolve('expo/bin/cli', { paths: [APP_FOLDER] });
  const child = spawn(process.execPath, [cli, 'start', '--web', '--port', String(port)], {
    cwd: APP_FOLDER,
    env: { ...EXPO_DEFAULTS, ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    // Given the keyboard, Expo would clear the screen and keep Ctrl-C to itself.
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => child.kill());
  const exited = once(child, 'exit').then(() => child.exitCode);

  return {
    exited,
    async stop() {
      child.kill();
      setTimeout(() => child.kill('SIGKILL'), STOP_GRACE).unref();
      await exited;
    },
  };
}
