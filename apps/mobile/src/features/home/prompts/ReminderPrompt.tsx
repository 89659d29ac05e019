import { useState, type ReactNode } from 'react';

import { useSettings } from '../../data';
import { TimeSheet } from '../../settings/TimeSheet';
import { useReminderSettings } from '../../settings/useReminderSettings';
import { PromptCard, type PromptProps } from './PromptCard';

/** Offers the training reminder once the first workout has earned XP. */
export function ReminderPrompt({ home, fallback }: PromptProps): ReactNode {
  const { reminderTime, lastReminderTime, hasAnsweredReminderOffer } = useSettings();
  const { permission, setTrainingReminder } = useReminderSettings();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const canNotify = permission === 'unasked' || permission === 'granted';
  const isDecided = hasAnsweredReminderOffer || reminderTime !== null;
  if (home.character.xpTotal === 0 || isDecided || !canNotify) return fallback;

  return (
    <>
      <PromptCard
        icon="notifications"
        title="Get a training reminder"
        message="Pick a time for your training days."
        onPress={() => setIsChoosingTime(true)}
      />
      {isChoosingTime && (
        <TimeSheet
          time={lastReminderTime}
          onSave={setTrainingReminder.run}
          onDecline={() => setTrainingReminder.run(null)}
          onClose={() => setIsChoosingTime(false)}
        />
      )}
    </>
  );
}

/** Puts the offer first once today's training is done, since other prompts may never run out. */
export function PostWorkoutReminderPrompt(props: PromptProps): ReactNode {
  return props.home.today.trained ? <ReminderPrompt {...props} /> : props.fallback;
}
