import type { ReactNode } from 'react';

import { changeSettings } from '../../actions/changeSettings';
import { ListGroup, Section, ToggleRow } from '../../ui';
import { useAudio } from '../audio';
import { useAccount, useSettings, useTask } from '../data';

/** While muted, both switches show as off. Turning one on plays a sample. */
export function SoundSection(): ReactNode {
  const account = useAccount();
  const audio = useAudio();
  const { isMuted, isSoundOn, isVoiceOn } = useSettings();
  const switches = { isSoundOn: isSoundOn && !isMuted, isVoiceOn: isVoiceOn && !isMuted };
  const setSwitch = useTask(async (change: Partial<typeof switches>) => {
    await changeSettings(account, { ...switches, ...change, isMuted: false });
    if (change.isSoundOn) audio.playSound('setEnd');
    if (change.isVoiceOn) audio.speak('Voice is on.');
  });

  return (
    <Section title="Sound">
      <ListGroup>
        <ToggleRow
          icon="musical-notes-outline"
          title="Sounds"
          subtitle="Timers, records and battles. They play over your music, even in silent mode."
          value={switches.isSoundOn}
          onChange={(isOn) => setSwitch.run({ isSoundOn: isOn })}
        />
        <ToggleRow
          icon="megaphone-outline"
          title="Voice"
          subtitle="Says what comes next in guided workouts"
          value={switches.isVoiceOn}
          onChange={(isOn) => setSwitch.run({ isVoiceOn: isOn })}
        />
      </ListGroup>
    </Section>
  );
}
