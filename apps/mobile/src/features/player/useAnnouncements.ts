import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAudio } from '../audio';
import { useAccount } from '../data';
import { getAnnouncement } from './announcements';
import type { PlayerState } from './playerState';
import { useIsVisible } from './useIsVisible';

/** Speaks each phase as it comes into view. With the voice off, a screen reader gets the text. */
export function useAnnouncements(state: PlayerState): void {
  const account = useAccount();
  const { speak, stopSpeaking } = useAudio();
  const isVisible = useIsVisible();
  const { phase, step } = state;
  const timer = 'timer' in phase ? phase.timer : null;
  const isPaused = timer !== null && timer.pausedAt !== null;

  const announce = useEffectEvent(() => {
    if (timer && timer.endsAt <= account.now()) return;
    const { unit, isVoiceOn, isMuted } = account.settings.getState();
    const text = getAnnouncement(state, unit);
    if (isVoiceOn && !isMuted) speak(text);
    else AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => {
    if (isVisible && !isPaused) announce();
    else stopSpeaking();
  }, [phase.name, step.set.id, isVisible, isPaused, stopSpeaking]);
  useEffect(() => stopSpeaking, [stopSpeaking]);
}
