import { act } from '@testing-library/react-native';

import { findCutsceneExit } from './cutscenes';

const REQUIRED_IDLE_ROUNDS = 2;
const MAX_ROUNDS = 200;

const pendingRequests: Promise<unknown>[] = [];
let hasCommitted = false;
let now = 0;

/** The app's clock. It gains a millisecond at each event, which keeps timestamps in order. */
export const clock = {
  now: () => now,
  set(instant: number) {
    now = instant;
    jest.setSystemTime(instant);
  },
};

export function recordCommit() {
  hasCommitted = true;
}

export function trackRequest<Result>(request: Promise<Result>) {
  pendingRequests.push(request);
  return request;
}

/** Runs `emit`, then resolves once the SQL, requests and renders that it caused are complete. */
export async function dispatchEvent(emit: () => unknown) {
  now += 1;
  await act(async () => void emit());
  await waitUntilIdle();
}

export async function waitUntilIdle() {
  for (let round = 0, idleRounds = 0; idleRounds < REQUIRED_IDLE_ROUNDS; round += 1) {
    if (round === MAX_ROUNDS) throw new Error(`The app still renders after ${MAX_ROUNDS} rounds`);
    hasCommitted = false;
    const requests = pendingRequests.splice(0);
    await act(async () => {
      await Promise.allSettled(requests);
      jest.advanceTimersByTime(1);
    });
    const isIdle = !hasCommitted && requests.length + pendingRequests.length === 0;
    idleRounds = isIdle ? idleRounds + 1 : 0;
  }
  const exitCutscene = findCutsceneExit();
  if (exitCutscene) await dispatchEvent(exitCutscene);
}
