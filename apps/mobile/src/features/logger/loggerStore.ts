import { replaceEqualDeep } from '@tanstack/react-query';
import {
  findNextSet,
  findSetFault,
  getHeldSeconds,
  type Instant,
  type Removal,
  type RemovalTarget,
  type SessionSet,
} from '@tokkun/rules';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '../../account/account';
import {
  removeFromSession,
  restoreToSession,
  skipRest,
  tickSet,
  typeSetValue,
  untickSet,
  type TypedValue,
} from '../../actions/workout';
import { readLogger, type LoggerSession } from '../../queries/workout/readLogger';
import {
  findSet,
  withSets,
  type CountdownChoice,
  type LoggerState,
  type OpenSheet,
} from './loggerState';

interface TickOptions {
  /** When the set's countdown, if any, was stopped. Defaults to now. */
  stoppedAt?: Instant;
  onStored?: () => Promise<void>;
}

/**
 * The open session in memory. Changes are stored one after another and shown only once stored. None
 * rejects: a failure is reported, and gives undefined.
 */
export interface Logger extends StoreApi<LoggerState> {
  /** Runs any action, then reads the session again. */
  edit<Args extends unknown[], Result>(
    action: (account: Account, ...args: Args) => Promise<Result>,
    ...args: Args
  ): Promise<Result | undefined>;
  /** Closes the open sheet and makes its edit, once however often the choice is tapped. */
  choose: Logger['edit'];
  // The next two come at every tap and keystroke, so they read nothing again.
  type(typed: TypedValue): Promise<unknown>;
  /**
   * True if the set became ticked. A set with a fault stays as it is; its row says why.
   * `onStored` is awaited between the commit and the state's update.
   */
  tick(setId: number, onStored?: TickOptions['onStored']): Promise<boolean | undefined>;
  untick(setId: number): Promise<unknown>;
  /**
   * Call before anything that would end a countdown. Offers to log the time so far, through
   * `CountdownSheet`, and resolves to true if no countdown is running afterwards.
   */
  stopCountdown(): Promise<boolean>;
  /** Removes a set or an exercise, and offers to undo it. */
  remove(target: RemovalTarget): Promise<void>;
  /** Undoes the latest removal. */
  undoRemoval(): Promise<void>;
  /** Waits for every change that is under way. */
  settled(): Promise<unknown>;
  /** Waits its turn, so that the sheet opens on what was just typed. */
  show(sheet: OpenSheet): void;
  closeSheet(): void;
}

/** Null when no session is running. */
export async function openLogger(
  account: Account,
  reportFailure: (error: unknown) => void,
): Promise<Logger | null> {
  const session = await readLogger(account);
  if (!session) return null;
  const store = createStore<LoggerState>(() => ({
    session,
    sheet: null,
    removals: [],
    spotlight: null,
    lastTick: null,
    countdownOffer: null,
  }));
  const queue = new Mutex();

  function enqueueMutation<Result>(change: () => Promise<Result>): Promise<Result | undefined> {
    return queue.runExclusive(change).catch((error: unknown) => void reportFailure(error));
  }

  function showSets(sets: SessionSet[]): void {
    store.setState((state) => ({ session: withSets(state.session, sets) }));
  }

  function showSession(stored: LoggerSession): void {
    const isRestorable = (removed: Removal): boolean =>
      removed.kind === 'exercise' ||
      stored.exercises.some(({ id }) => id === removed.sessionExerciseId);
    store.setState((state) => ({
      session: replaceEqualDeep(state.session, stored),
      removals: state.removals.filter(isRestorable),
    }));
  }

  async function tick(
    setId: number,
    { stoppedAt = account.now(), onStored }: TickOptions,
  ): Promise<boolean> {
    const before = store.getState().session;
    const setWithExercise = findSet(before, setId);
    const { unit } = account.settings.getState();
    if (!setWithExercise) return false;
    if (findSetFault(setWithExercise.set, setWithExercise.exercise.logging, unit)) return false;
    const countdown = before.rest?.timedSetId === setId ? before.rest : null;
    const heldSeconds = countdown && getHeldSeconds(countdown, stoppedAt);
    if (heldSeconds !== null) {
      showSets(await typeSetValue(account, { setId, field: 'seconds', text: String(heldSeconds) }));
    }
    const ticked = await tickSet(account, setId, store.getState().session);
    if (!ticked) return false;
    await onStored?.();
    const ticks = [
      ...before.ticks,
      { setId, tickedAt: ticked.tickedAt, seconds: ticked.set.seconds },
    ];
    const skips = before.skips.filter((skip) => skip.setId !== setId);
    const after = { ...withSets(before, [ticked.set]), rest: ticked.rest, ticks, skips };
    const next = findNextSet(after.exercises, setId);
    store.setState({
      session: after,
      spotlight: next && { setId: next.id },
      lastTick: { setId, countdown },
    });
    return true;
  }

  const edit: Logger['edit'] = (action, ...args) =>
    enqueueMutation(async () => {
      const result = await action(account, ...args);
      const stored = await readLogger(account);
      if (stored) showSession(stored);
      return result;
    });

  async function stopCountdown(): Promise<boolean> {
    await queue.waitForUnlock();
    const { session: current, countdownOffer } = store.getState();
    if (countdownOffer) return false;
    const countdown = current.rest;
    const timed = countdown?.timedSetId && findSet(current, countdown.timedSetId);
    if (!timed) return true;

    const stoppedAt = account.now();
    const heldSeconds = getHeldSeconds(countdown, stoppedAt);
    const offer = { exerciseId: timed.exercise.exerciseId, targetSeconds: countdown.seconds };
    const choice = await new Promise<CountdownChoice>((resolve) => {
      if (heldSeconds === null) resolve('discard');
      else store.setState({ countdownOffer: { ...offer, heldSeconds, resolve } });
    });
    if (choice === 'log') await enqueueMutation(() => tick(timed.set.id, { stoppedAt }));
    if (choice === 'discard') await edit(skipRest);
    store.setState({ countdownOffer: null });
    return !store.getState().session.rest?.timedSetId;
  }

  return {
    ...store,
    edit,
    stopCountdown,
    async choose(action, ...args) {
      if (!store.getState().sheet) return undefined;
      store.setState({ sheet: null });
      return edit(action, ...args);
    },
    type: (typed) => enqueueMutation(() => typeSetValue(account, typed).then(showSets)),
    tick: (setId, onStored) => enqueueMutation(() => tick(setId, { onStored })),
    untick: (setId) => edit(untickSet, setId),
    async remove(target) {
      const removed = await edit(removeFromSession, target);
      if (removed) store.setState((state) => ({ removals: [...state.removals, removed] }));
    },
    async undoRemoval() {
      const { removals } = store.getState();
      const removed = removals.at(-1);
      store.setState({ removals: removals.slice(0, -1) });
      if (removed) await edit(restoreToSession, removed);
    },
    settled: () => queue.waitForUnlock(),
    show: (sheet) => void queue.runExclusive(() => store.setState({ sheet, spotlight: null })),
    closeSheet: () => store.setState({ sheet: null }),
  };
}
