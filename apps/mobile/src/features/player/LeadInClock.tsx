import { SECOND } from '@tokkun/rules';
import words from 'lodash/words';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Text } from '../../ui';
import { useCountdownCue } from '../audio';
import { useClock, useServices, useUnit } from '../data';
import { getAnnouncement } from './announcements';
import type { PlayerState } from './playerState';

const READY_SECONDS = { firstSet: 8, laterSet: 5 };
const SPOKEN_WORDS_PER_SECOND = 3;

interface LeadInClockProps {
  state: PlayerState;
  onEnd(): void;
}

/** Counts from its mount. A first-time exercise gets the time to hear its set-up before the count. */
export function LeadInClock({ state, onEnd }: LeadInClockProps): ReactNode {
  const { clock } = useServices();
  const unit = useUnit();
  const [startedAt] = useState(() => clock.now());
  const { isFirstTime, isFirstSet } = state;
  const readySeconds = READY_SECONDS[isFirstSet && !isFirstTime ? 'firstSet' : 'laterSet'];
  const wordCount = isFirstTime ? words(getAnnouncement(state, unit)).length : 0;
  const totalSeconds = readySeconds + Math.ceil(wordCount / SPOKEN_WORDS_PER_SECOND);
  const secondsLeft = useClock(
    (now) => Math.max(0, Math.ceil(totalSeconds - Math.abs(now - startedAt) / SECOND)),
    SECOND / 4,
  );

  useCountdownCue(secondsLeft);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (secondsLeft === 0) end();
  }, [secondsLeft]);

  return secondsLeft > readySeconds ? (
    <Text variant="figure" tone="gold" center>
      Get into position
    </Text>
  ) : (
    <Text role="timer" variant="figure" tone="gold" center>
      Starts in {secondsLeft}
    </Text>
  );
}
