import { NavigationContainerRefContext } from '@react-navigation/native';
import { MINUTE } from '@tokkun/rules';
import { use, useCallback, useEffect, useRef } from 'react';

import { rollPeriods } from '../../actions/game/rollPeriods';
import { finishIdleSession, type SessionResult } from '../../actions/workout';
import {
  useAccess,
  useAccount,
  useClock,
  useReportFailure,
  useRereadAll,
  useServices,
  useWhenActive,
} from '../data';

const SESSION_ROUTES = ['Logger', 'Results'];

/** Opens Results, and closes any screen that still shows the session. */
function useShowResult(): (result: SessionResult | null) => void {
  const navigation = use(NavigationContainerRefContext);
  const { toast } = useServices();
  return useCallback(
    (result) => {
      const state = navigation?.getRootState();
      if (!result || !state) return;
      const keptRoutes = state.routes.filter(({ name }) => !SESSION_ROUTES.includes(name));
      const results = { key: `Results-${result.sessionId}`, name: 'Results', params: { result } };
      navigation?.resetRoot({
        ...state,
        routes: [...keptRoutes, results],
        index: keptRoutes.length,
      });
      toast('You left this running, so it finished with the sets you ticked.');
    },
    [navigation, toast],
  );
}

/** Finishes an idle session and rolls the periods as time passes. Start-up has done both once. */
export function useGameClock(startUpResult: SessionResult | null): void {
  const account = useAccount();
  const rereadAll = useRereadAll();
  const reportFailure = useReportFailure();
  const showResult = useShowResult();
  const rollKey = `${useClock(account.today)} ${useAccess()}`;
  const lastRollKey = useRef(rollKey);

  useEffect(() => showResult(startUpResult), [showResult, startUpResult]);

  useWhenActive(
    async () => {
      const result = await finishIdleSession(account);
      showResult(result);
      if (result) await rereadAll();
    },
    { every: MINUTE },
  );

  useEffect(() => {
    if (lastRollKey.current === rollKey) return;
    lastRollKey.current = rollKey;
    let isCurrent = true;
    void rollPeriods(account)
      .then(({ idleResult }) => showResult(idleResult))
      // A sign-in that ends meanwhile closes the database, which is no failure to report.
      .catch((error: unknown) => isCurrent && reportFailure(error))
      .then(rereadAll);
    return () => {
      isCurrent = false;
    };
  }, [account, rollKey, showResult, rereadAll, reportFailure]);
}
