import { parseArgs } from 'node:util';

import { SUBSCRIPTION_PLANS } from '@tokkun/contract';
import { z } from 'zod';

import { findAccountByEmail, type Account } from '../account/accounts';
import { canonicalEmailSchema } from '../account/emailAddress';
import { describeEntitlement, grantEntitlement, revokeEntitlement } from '../account/entitlements';
import type { Queryable } from '../db/connection';
import { DAY, later } from '../time';

const USAGE = `Usage: entitlement grant EMAIL [--plan monthly|annual] [--until YYYY-MM-DD]
       entitlement revoke EMAIL
       entitlement show EMAIL`;

const PLAN_LENGTH = { monthly: 31 * DAY, annual: 366 * DAY };

const orderSchema = z.object({
  verb: z.enum(['grant', 'revoke', 'show'], 'Say grant, revoke or show'),
  email: z.string('Name the account by its e-mail address').pipe(canonicalEmailSchema),
  extra: z.array(z.string()).max(0, 'Name one account at a time'),
  plan: z.enum(SUBSCRIPTION_PLANS, '--plan is monthly or annual').default('monthly'),
  until: z.iso.date('--until is a date, like 2031-12-31').optional(),
});
type EntitlementOrder = z.infer<typeof orderSchema>;

export function parseEntitlementOrder(args: string[]): EntitlementOrder {
  const options = { plan: { type: 'string' }, until: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const [verb, email, ...extra] = positionals;
  const result = orderSchema.safeParse({ verb, email, extra, ...values });
  if (!result.success) throw new Error(`${result.error.issues[0]?.message}\n${USAGE}`);
  return result.data;
}

async function requireAccount(db: Queryable, email: string): Promise<Account> {
  const account = await findAccountByEmail(db, email);
  if (!account) throw new Error(`No account has the address ${email}.`);
  return account;
}

function summarize({ user, entitlement }: Account, now: Date): string {
  const { active, plan, expiresAt } = describeEntitlement(entitlement, now);
  if (!plan) return `${user.email}: never subscribed`;
  return `${user.email}: ${plan}, ${active ? 'active until' : 'lapsed at'} ${expiresAt}`;
}

/** Answers a line that describes the record afterwards. */
export async function applyEntitlementOrder(
  db: Queryable,
  { verb, email, plan, until }: EntitlementOrder,
  now: Date,
): Promise<string> {
  const { user } = await requireAccount(db, email);
  if (verb === 'grant') {
    const expiresAt = until ? new Date(`${until}T23:59:59Z`) : later(now, PLAN_LENGTH[plan]);
    if (expiresAt <= now) throw new Error('--until is in the past. To end access, use revoke.');
    await grantEntitlement(db, user.id, { plan, expiresAt });
  }
  if (verb === 'revoke') await revokeEntitlement(db, user.id, now);
  return summarize(await requireAccount(db, email), now);
}
