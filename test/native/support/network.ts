import type { NetworkService } from '@tokkun/mobile/src/services/network';

import { controls } from '../../../dev/app/controls';
import { trackRequest } from './scheduler';

export const API_URL = 'https://api.tokkun.test';

/** Calls the test file's API, and buffers the body so that nothing is in flight afterwards. */
export async function requestApi(path: string, init?: RequestInit) {
  const response: Response = await globalThis.fetchFromApi(path, init);
  return new Response((await response.text()) || null, response);
}

export async function postToApi(path: string, body: object) {
  const headers = { 'Content-Type': 'application/json' };
  return requestApi(path, { method: 'POST', headers, body: JSON.stringify(body) });
}

/** Polls, because the backend sends mail after it responds. */
export async function readMailedCode(email: string, subjectPrefix: string): Promise<string> {
  for (;;) {
    const mails = await (await requestApi(`/dev/inbox?to=${email}`)).json();
    const mail = mails.find(({ subject }) => subject.startsWith(subjectPrefix));
    if (mail) return mail.code;
  }
}

/** `fetch` is a Jest mock, so that a test can replace a response. */
export function createNetwork() {
  return {
    fetch: jest.fn(async (url: string, init: RequestInit) => {
      if (controls.getState().offline) throw new Error('Offline');
      return trackRequest(requestApi(url.slice(API_URL.length), init));
    }),
    watchOnline(listener) {
      listener(!controls.getState().offline);
      return controls.subscribe(({ offline }) => listener(!offline));
    },
  } satisfies NetworkService;
}
