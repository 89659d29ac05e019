import {
  findSetFault,
  findStep,
  isValidEffort,
  startRest,
  typeIntoSet,
  type Instant,
  type Rest,
  type Session,
  type SessionSet,
  type SetField,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readActiveSession } from '../../db/sessionReadRepo';
import { clearRest, saveRest } from '../../db/sessionRepo';
import { readActiveSets, saveTick, updateSet } from '../../db/setRepo';
import { UserError } from '../errors';
import { changeActiveSession, restartIfIdle } from './activeSession';

// These run at every tap and keystroke, so they read only their own sets and give back what changed.

export interface Tick {
  set: SessionSet;
  tickedAt: Instant;
  rest: Rest | null;
}

/**
 * Ticks a set and starts the rest that follows it. Null if it is ticked already, or gone.
 * An expired countdown of this set dates the tick at its deadline, and a countdown of another set
 * keeps running. A caller that holds the stored session passes it as `cachedSession` to skip reads.
 */
export function tickSet(
  account: Account,
  setId: number,
  cachedSession?: Session | null,
): Promise<Tick | null> {
  return account.db.write(async (sql) => {
    const session = cachedSession ?? (await readActiveSession(sql));
    const step = session && findStep(session, setId, account.catalog.getState().exercise);
    if (!step || step.set.done) return null;
    const fault = findSetFault(step.set, step.entry.logging, account.settings.getState().unit);
    if (fault) throw new UserError(fault.message);

    const timer = session.rest;
    const now = account.now();
    const tickedAt = timer?.timedSetId === setId ? Math.min(timer.endsAt, now) : now;
    if (!(await saveTick(sql, setId, tickedAt))) return null;
    const set = { ...step.set, done: true };
    if (timer?.timedSetId && timer.timedSetId !== setId) return { set, tickedAt, rest: timer };
    const rest = startRest(step.restSeconds, tickedAt);
    await saveRest(sql, rest);
    return { set, tickedAt, rest };
  });
}

/** Counts down a timed set's seconds, in place of any rest. */
export function startCountdown(account: Account, setId: number): Promise<void> {
  return changeActiveSession(account, async (sql, session) => {
    await restartIfIdle(sql, session, account.now());
    const [set] = await readActiveSets(sql, [setId]);
    const timer = startRest(set?.seconds ?? 0, account.now());
    if (!timer) throw new UserError('Enter a time to count down from.');
    await saveRest(sql, { ...timer, timedSetId: setId });
  });
}

function changeSets(
  account: Account,
  ids: readonly number[],
  change: (set: SessionSet) => SessionSet,
): Promise<SessionSet[]> {
  return account.db.write(async (sql) => {
    const changed = (await readActiveSets(sql, ids)).map(change);
    for (const set of changed) await updateSet(sql, set);
    return changed;
  });
}

/** Also stops the rest. */
export function untickSet(account: Account, setId: number): Promise<void> {
  return account.db.write(async (sql) => {
    const [set] = await readActiveSets(sql, [setId]);
    if (!set?.done) return;
    await updateSet(sql, { ...set, done: false });
    await clearRest(sql);
  });
}

export interface TypedValue {
  setId: number;
  field: SetField;
  /** In the user's unit. Text that is no valid value is kept too, and blocks the tick. */
  text: string;
  /** Sets that take the same value if it is valid and they are still unticked. */
  followerIds?: readonly number[];
  /** The field's values before typing began, by set id. Invalid text restores them. */
  initialValues?: Readonly<Record<number, number | null>>;
}

export function typeSetValue(
  account: Account,
  { setId, field, text, followerIds = [], initialValues = {} }: TypedValue,
): Promise<SessionSet[]> {
  const { unit } = account.settings.getState();
  return changeSets(account, [setId, ...followerIds], (set) => {
    const isFollower = set.id !== setId;
    if (isFollower && set.done) return set;
    const typed = typeIntoSet(set, field, text, unit);
    if (typed.rejected[field] === undefined) return typed;
    // "600" was typed by way of "60", which must not stay behind in any set.
    const { [set.id]: initialValue = set[field] } = initialValues;
    return { ...(isFollower ? set : typed), [field]: initialValue };
  });
}

export type SetMarks = Partial<Pick<SessionSet, 'warmUp' | 'tag' | 'effort'>>;

export function checkEffort(effort?: number | null): void {
  if (!isValidEffort(effort ?? 1)) throw new UserError('Effort runs from 1 to 10.');
}

export async function markSet(
  account: Account,
  { setId, ...marks }: { setId: number } & SetMarks,
): Promise<SessionSet[]> {
  checkEffort(marks.effort);
  return changeSets(account, [setId], (set) => ({ ...set, ...marks }));
}
