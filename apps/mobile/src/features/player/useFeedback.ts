import type { Feedback } from '@tokkun/rules';

import { adjustRemainingSets } from '../../actions/workout';
import { readAdjustment } from '../../queries/workout/readAlternatives';
import { useAudio } from '../audio';
import { useAccount, useServices, useTask, useUnit, type Task } from '../data';
import { findSet } from '../logger/loggerState';
import { useLogger } from '../logger/useLogger';
import { formatSpokenTarget } from './announcements';
import { interruptCountdown } from './interruptCountdown';
import type { Step } from './playerState';

const BAND_HINTS: Record<Feedback, string> = {
  'too-hard': ' Or use a lighter band.',
  'too-easy': ' Or use a stronger band.',
};

/** Too hard and Too easy. A new value applies at once; another version is shown first. */
export function useFeedback(step: Step): Task<[Feedback]> {
  const account = useAccount();
  const logger = useLogger();
  const unit = useUnit();
  const { toast } = useServices();
  const { speak } = useAudio();
  const { entry, exercise, set } = step;

  return useTask(async (feedback: Feedback) => {
    if (!(await interruptCountdown(logger, account.now()))) return;
    const findUntickedSet = (): Step['set'] | undefined =>
      findSet(logger.getState().session, set.id)
        ?.exercise.sets.slice(entry.sets.indexOf(set))
        .find(({ done }) => !done);
    if (!findUntickedSet()) return;

    const adjustment = await readAdjustment(account, logger.getState().session, step, feedback);
    if (adjustment.kind === 'version') {
      return logger.show({
        of: 'player',
        name: 'version',
        id: entry.id,
        advice: adjustment.advice,
      });
    }
    const previousValue = findUntickedSet()?.[adjustment.field];
    await logger.edit(
      adjustRemainingSets,
      { sessionExerciseId: entry.id, setId: set.id },
      adjustment,
    );
    const adjustedSet = findUntickedSet();
    if (!adjustedSet || adjustedSet[adjustment.field] === previousValue) return;

    const hint = exercise.equipment.includes('band') ? BAND_HINTS[feedback] : '';
    const message = `Now ${formatSpokenTarget({ ...step, set: adjustedSet }, unit)}.${hint}`;
    toast(message);
    speak(message);
  });
}
