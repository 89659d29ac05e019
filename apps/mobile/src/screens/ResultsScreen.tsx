import { useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AttackScene } from '../features/attack/AttackScene';
import { hasHitBoss } from '../features/results/outcome';
import { ResultsSummary } from '../features/results/ResultsSummary';
import type { ScreenProps } from '../navigation/types';

export function ResultsScreen({ route }: ScreenProps<'Results'>): ReactNode {
  const { result } = route.params;
  const isMotionReduced = useReducedMotion();
  const [isAttacking, setIsAttacking] = useState(hasHitBoss(result.game) && !isMotionReduced);
  return isAttacking ? (
    <AttackScene result={result} onEnd={() => setIsAttacking(false)} />
  ) : (
    <ResultsSummary result={result} />
  );
}
