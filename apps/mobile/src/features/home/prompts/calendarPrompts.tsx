import { estimateDayMinutes, shortenRoutine } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { formatCount, formatDate } from '../../../utils/format';
import { useCatalog } from '../../data';
import { useStartSession } from '../useStartSession';
import { PromptCard, type PromptProps } from './PromptCard';

export function ShortWorkoutPrompt({ home, fallback }: PromptProps): ReactNode {
  const start = useStartSession();
  const { exercise } = useCatalog();
  const { workout } = home.today;
  if (!home.offersShortWorkout || !workout || home.activeSession) return fallback;
  const minutes = estimateDayMinutes(shortenRoutine(workout, exercise), exercise);
  return (
    <PromptCard
      icon="sparkles"
      title="Welcome back"
      message={`Ease in with a shorter ${workout.name}: about ${minutes} min.`}
      actionIcon="play"
      onPress={() => start.run({ kind: 'planned', routineId: workout.id, isShort: true })}
    />
  );
}

export function MakeUpPrompt({ home, fallback }: PromptProps): ReactNode {
  const start = useStartSession();
  const { today, bestStreak, isComeback, activeSession } = home;
  if (!today.makeUp || activeSession) return fallback;
  const { id: routineId, name, date } = today.makeUp;
  const streakText =
    bestStreak > 0 ? `Your streak starts again (best: ${formatCount(bestStreak, 'day')}). ` : '';
  return (
    <PromptCard
      icon="heart"
      title={isComeback ? 'Welcome back' : `Missed ${formatDate(date, 'dddd')}? It happens.`}
      message={`${streakText}Make up ${name} now.`}
      actionIcon="play"
      onPress={() => start.run({ kind: 'planned', routineId, makeUpFor: date })}
    />
  );
}
