import type { Account } from '../account/account';

/** A refusal whose message is written for the user. */
export class UserError extends Error {}

/** The action needs a subscription; the app answers by opening the Paywall. */
export class SubscriptionRequiredError extends Error {}

/** For starting a session and claiming a reward. */
export function requireSubscription(account: Account): void {
  if (account.access() !== 'active') throw new SubscriptionRequiredError();
}

/** For what a lapsed subscriber may still do, such as correcting history or the plan. */
export function requireUnlocked(account: Account): void {
  if (account.access() === 'locked') throw new SubscriptionRequiredError();
}
