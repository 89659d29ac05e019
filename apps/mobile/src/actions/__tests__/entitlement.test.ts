import { openNodeAccount } from '../../../../../dev/node/nodeAccount';
import { recordedBillingFor } from '../../../device/recordedBilling';
import { recordEntitlement, recordGraceEnd, refreshEntitlement } from '../recordEntitlement';

const checkedAt = '2026-03-02T09:00:00Z';
const NEVER_SUBSCRIBED = { active: false, plan: null, expiresAt: null, checkedAt };
const SUBSCRIBED = { active: true, plan: 'monthly', expiresAt: '2026-04-02T09:00:00Z', checkedAt };

test('a check that resolves after a purchase does not overwrite the purchase', async () => {
  const account = await openNodeAccount({ access: 'locked' });
  await refreshEntitlement(account, {
    async getEntitlement() {
      await recordEntitlement(account, SUBSCRIBED);
      return NEVER_SUBSCRIBED;
    },
  });
  expect(account.access()).toBe('active');
});

test('a failed check keeps the cached entitlement', async () => {
  const account = await openNodeAccount();
  const billing = { getEntitlement: () => Promise.reject(new Error('Request timed out')) };
  await expect(refreshEntitlement(account, billing)).rejects.toThrow('Request timed out');
  expect(account.access()).toBe('active');
});

describe('the end of the grace period', () => {
  let account;
  beforeEach(async () => {
    account = await openNodeAccount({ now: '2026-04-05T09:01:00Z' });
    await recordEntitlement(account, SUBSCRIBED);
  });

  test('is not undone by setting the clock back', async () => {
    await recordGraceEnd(account);
    account.setNow('2026-03-20T09:00:00Z');
    expect(account.access()).toBe('lapsed');
  });

  test('is undone by a renewal whose check was already in flight', async () => {
    await refreshEntitlement(account, {
      async getEntitlement() {
        await recordGraceEnd(account);
        return { ...SUBSCRIBED, expiresAt: '2026-05-02T09:00:00Z' };
      },
    });
    expect(account.access()).toBe('active');
    expect(account.entitlement.getState().hasGraceEnded).toBeUndefined();
  });
});

describe("the release entry's billing service", () => {
  const createBilling = (record) =>
    recordedBillingFor({ userId: 'trainee', fetchRecord: async () => record });

  test.each([
    ['locked', NEVER_SUBSCRIBED],
    ['active', SUBSCRIBED],
    ['lapsed', { ...SUBSCRIBED, active: false }],
  ])("derives %s access from the backend's record", async (expectedAccess, record) => {
    const account = await openNodeAccount({ access: 'locked' });
    await refreshEntitlement(account, createBilling(record));
    expect(account.access()).toBe(expectedAccess);
  });
});
