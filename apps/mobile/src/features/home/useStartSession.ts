import { useNavigation } from '@react-navigation/native';
import type { SessionKind } from '@tokkun/rules';

import { startSession, type SessionSource } from '../../actions/workout';
import { PLAIN_WORDS } from '../../utils/terms';
import { useAction, useServices, type Task } from '../data';

export const termOfSession = (kind: SessionKind): 'mission' | 'workout' =>
  kind === 'mission' ? 'mission' : 'workout';

/** Starts a session and opens its player. With one already running, it opens that and says so. */
export function useStartSession(): Task<[SessionSource]> {
  const navigation = useNavigation();
  const { toast } = useServices();
  return useAction(startSession, ({ kind, resumed }) => {
    // The second tap of a double tap finds the session that the first one began.
    if (resumed && !navigation.isFocused()) return;
    if (resumed) {
      toast(
        `This ${PLAIN_WORDS[termOfSession(kind)]} is still running. Finish or abandon it first.`,
      );
    }
    navigation.navigate('Logger');
  });
}
