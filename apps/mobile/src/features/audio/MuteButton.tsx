import type { ReactNode } from 'react';

import { changeSettings } from '../../actions/changeSettings';
import { IconButton } from '../../ui';
import { useAccount, useSettings, useTask } from '../data';
import { useAudio } from './useAudio';

/** Unmuting restores the Sounds and Voice switches, or turns both on if both were off. */
export function MuteButton(): ReactNode {
  const account = useAccount();
  const { stopSpeaking } = useAudio();
  const { isMuted, isSoundOn, isVoiceOn } = useSettings();
  const areBothOff = !isSoundOn && !isVoiceOn;
  const isSilent = isMuted || areBothOff;
  const toggleMute = useTask(() => {
    stopSpeaking();
    return changeSettings(account, {
      isMuted: !isSilent,
      ...(areBothOff && { isSoundOn: true, isVoiceOn: true }),
    });
  });

  return (
    <IconButton
      icon={isSilent ? 'volume-mute-outline' : 'volume-high-outline'}
      label={isSilent ? 'Unmute' : 'Mute'}
      onPress={() => toggleMute.run()}
    />
  );
}
