import type { Account } from '../account/account';
import type { Settings } from '../account/settings';

export function changeSettings(account: Account, change: Partial<Settings>): Promise<void> {
  return account.settings.update((settings) => ({ ...settings, ...change }));
}
