import type { AccountBase } from '../account/accountBase';
import type { Settings } from '../account/settings';

export function changeSettings(account: AccountBase, change: Partial<Settings>): Promise<void> {
  return account.settings.update((settings) => ({ ...settings, ...change }));
}
