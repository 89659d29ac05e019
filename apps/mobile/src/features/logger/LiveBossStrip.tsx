import { sessionXp, workOf } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { BossStrip } from '../boss/BossStrip';
import { useDeferredLoggerState } from './useLogger';

export function useSessionXp(): number {
  return useDeferredLoggerState(({ session }) => sessionXp(workOf(session.exercises)).total);
}

export function LiveBossStrip(): ReactNode {
  return <BossStrip xp={useSessionXp()} />;
}
