import { sessionXp, workOf } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { BossStrip } from '../boss/BossStrip';
import { useLoggerState } from './useLogger';

export function useSessionXp(): number {
  return useLoggerState(({ session }) => sessionXp(workOf(session.exercises)).total);
}

export function LiveBossStrip(): ReactNode {
  return <BossStrip xp={useSessionXp()} />;
}
