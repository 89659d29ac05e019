import { useNavigation } from '@react-navigation/native';

import type { Account } from '../../account/account';
import type { Claim } from '../../actions/game/claims';
import { useAction, useServices, type Task } from '../data';
import { celebrate } from './celebrate';

/** Claims a quest or a boss. A title or a new rank gets a screen of its own. */
export function useClaim(
  action: (account: Account, key: string) => Promise<Claim | null>,
): Task<[string]> {
  const navigation = useNavigation();
  const { toast } = useServices();
  return useAction(action, (claim) => {
    if (!claim) return;
    celebrate();
    if (claim.title || claim.rankUp) navigation.navigate('Reward', { claim });
    else if (claim.newLevel) toast(`Level up! You are now level ${claim.newLevel}.`);
  });
}
