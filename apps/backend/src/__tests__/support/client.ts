import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { ERROR_STATUS, authReplySchema, type AuthReply, type ErrorCode } from '@tokkun/contract';

export const PASSWORD = 'one hundred push-ups';

export const newEmail = (domain = 'tokkun.test') => `${randomUUID()}@${domain}`;

type Headers = Record<string, string>;

export const bearer = ({ accessToken }: Pick<AuthReply, 'accessToken'>) => ({
  Authorization: `Bearer ${accessToken}`,
});

/** For `toMatchObject`: the whole of an error reply. */
export const failure = (code: ErrorCode) => ({
  status: ERROR_STATUS[code],
  body: { code, message: expect.any(String), requestId: expect.any(String) },
});

export function createClient(url: string) {
  async function send(path: string, init: RequestInit = {}) {
    const response = await fetch(new URL(path, url), { redirect: 'manual', ...init });
    const text = await response.text();
    const isJson = text && response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  const get = (path: string, headers: Headers = {}) => send(path, { headers });
  const post = (path: string, body?: unknown, headers: Headers = {}) =>
    send(path, {
      method: 'POST',
      body: JSON.stringify(body),
      headers: { 'Content-Type': 'application/json', ...headers },
    });

  return {
    url,
    send,
    get,
    post,
    signUp: async (email = newEmail()) =>
      authReplySchema.parse((await post('/auth/signup', { email, password: PASSWORD })).body),
    logIn: (email: string, password = PASSWORD) => post('/auth/login', { email, password }),
    refresh: ({ refreshToken }: Pick<AuthReply, 'refreshToken'>) =>
      post('/auth/refresh', { refreshToken }),
    account: (signIn: Pick<AuthReply, 'accessToken'>) => get('/account', bearer(signIn)),
    deleteAccount: (signIn: AuthReply) =>
      send('/account', { method: 'DELETE', headers: bearer(signIn) }),
  };
}
export type Client = ReturnType<typeof createClient>;

/** Repeats a check until it passes, for what happens after a reply. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  for (let triesLeft = 800; ; triesLeft--) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await sleep(25);
    }
  }
}

export const atOnce = <T>(count: number, act: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));
