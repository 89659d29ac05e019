import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { ListGroup, ListRow, Section, Text, ToggleRow } from '../../ui';
import { useSettings, useTask } from '../data';
import { TimeSheet } from './TimeSheet';
import { useReminderSettings } from './useReminderSettings';

/** From Android 14 (API level 34), notifications are delayed until the user allows exact alarms. */
const NEEDS_EXACT_ALARM_OPT_IN = Platform.OS === 'android' && Platform.Version >= 34;

export function ReminderSection(): ReactNode {
  const { reminderTime, lastReminderTime, restReminder } = useSettings();
  const { permission, setTrainingReminder, setRestReminder } = useReminderSettings();
  const [choosingTime, setChoosingTime] = useState(false);
  const openExactAlarmSettings = useTask(() =>
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  );
  const refused = permission === 'refused';
  const time = permission === 'granted' ? reminderTime : null;

  function saveTime(chosenTime: string): void {
    setChoosingTime(false);
    void setTrainingReminder.run(chosenTime);
  }

  return (
    <Section title="Reminders">
      <ListGroup>
        <ToggleRow
          icon="notifications-outline"
          title="Remind me to train"
          subtitle={
            refused
              ? 'Notifications are off for Tokkun. Allow them in your phone’s settings.'
              : 'On training days only'
          }
          value={time !== null}
          disabled={refused}
          onChange={(on) => setTrainingReminder.run(on ? (reminderTime ?? lastReminderTime) : null)}
        />
        {refused && (
          <ListRow
            icon="settings-outline"
            title="Open phone settings"
            onPress={() => Linking.openSettings()}
          />
        )}
        {time && (
          <ListRow
            icon="time-outline"
            title="Reminder time"
            right={<Text variant="figure">{time}</Text>}
            onPress={() => setChoosingTime(true)}
          />
        )}
        <ToggleRow
          icon="timer-outline"
          title="Remind me when a rest ends"
          subtitle="When your phone is locked or you are in another app"
          value={permission === 'granted' && restReminder !== 'off'}
          disabled={refused}
          onChange={setRestReminder.run}
        />
        {NEEDS_EXACT_ALARM_OPT_IN && permission === 'granted' && (
          <ListRow
            icon="alarm-outline"
            title="Get alerts on time"
            subtitle="Allow Tokkun under Alarms & reminders, or rest alerts can come late"
            onPress={openExactAlarmSettings.run}
          />
        )}
      </ListGroup>
      {choosingTime && time && (
        <TimeSheet time={time} onSave={saveTime} onClose={() => setChoosingTime(false)} />
      )}
    </Section>
  );
}
