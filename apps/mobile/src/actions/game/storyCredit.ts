import type { SessionKind, Story } from '@tokkun/rules';

import type { Account } from '../../account/account';

/**
 * The number of the story that a new session counts for. It is null during a lapse, and for a
 * mission, so that the story keeps to the pace of the plan.
 */
export function getCreditedStoryNumber(
  account: Account,
  story: Story,
  kind: SessionKind,
): number | null {
  return account.access() === 'active' && kind !== 'mission' ? story.number : null;
}
