import { followersOf, logsTime, matchingSet, setNumbers } from '@tokkun/rules';
import type { SetField } from '@tokkun/rules';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { memo, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { startCountdown, type TypedValue } from '../../actions/workout';
import { useUnit } from '../data';
import { findLiveRecord, findSet } from './loggerState';
import { SetRow } from './SetRow';
import { TimeLeft } from './TimeLeft';
import { useLogger, useLoggerState } from './useLogger';
import { useSpotlightRef } from './useSpotlight';

interface LiveSetProps {
  sessionExerciseId: number;
  setId: number;
}

/** A row of the running workout. It follows its own set, so a tick draws no other. */
export const LiveSet = memo(function LiveSet({
  sessionExerciseId,
  setId,
}: LiveSetProps): ReactNode {
  const logger = useLogger();
  const unit = useUnit();
  const spotlightRef = useSpotlightRef(setId);
  // Chosen at focus, so that a set is not swept along because "100" passed through "10".
  const carryOver = useRef<Pick<TypedValue, 'followerIds' | 'initialValues'>>({});
  const row = useLoggerState(({ session }) => {
    const exercise = session.exercises.find(({ id }) => id === sessionExerciseId);
    const set = exercise?.sets.find(({ id }) => id === setId);
    if (!exercise || !set) return null;
    const { exerciseId, sets, logging } = exercise;
    const number = setNumbers(sets)[sets.indexOf(set)] ?? 1;
    return {
      exerciseId,
      set,
      number,
      logging,
      previous: matchingSet(exercise.previous, set.warmUp, number),
      record: set.done ? findLiveRecord(session, exercise, setId) : undefined,
      timer: session.rest?.timedSetId === setId ? session.rest : null,
    };
  });
  if (!row) return null;
  const { timer, ...shown } = row;

  function focus(field: SetField): void {
    const sets = findSet(logger.getState().session, setId)?.exercise.sets ?? [];
    carryOver.current = {
      followerIds: followersOf(sets, setId, field),
      initialValues: Object.fromEntries(sets.map((set) => [set.id, set[field]])),
    };
    logger.setState({ spotlight: { setId } });
  }

  async function toggleTick(onStored: () => Promise<void>): Promise<boolean> {
    Keyboard.dismiss();
    if (shown.set.done) return logger.untick(setId).then(() => true);
    const isTicked = (await logger.tick(setId, onStored)) ?? false;
    if (isTicked) void impactAsync(ImpactFeedbackStyle.Medium);
    return isTicked;
  }

  async function toggleCountdown(): Promise<void> {
    Keyboard.dismiss();
    const isStopped = await logger.stopCountdown();
    if (isStopped && !timer) await logger.edit(startCountdown, setId);
  }

  return (
    <View ref={spotlightRef} collapsable={false}>
      <SetRow
        {...shown}
        unit={unit}
        countdown={
          logsTime(shown.logging) ? { running: !!timer, onPress: toggleCountdown } : undefined
        }
        clock={timer && <TimeLeft timer={timer} />}
        onFocus={focus}
        onType={(field, text) => logger.type({ setId, field, text, ...carryOver.current })}
        onTick={toggleTick}
        onMenu={() => logger.show({ of: 'set', name: 'menu', id: setId })}
      />
    </View>
  );
});
