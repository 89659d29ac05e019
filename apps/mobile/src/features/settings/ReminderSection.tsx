import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { changeSettings } from '../../actions/changeSettings';
import { ListGroup, ListRow, Section, Text, ToggleRow } from '../../ui';
import { useAccount, useSettings, useTask } from '../data';
import { TimeSheet } from './TimeSheet';
import { useNotificationPermission } from './useNotificationPermission';

const FIRST_REMINDER_TIME = '18:00';
/** From Android 14 (API level 34), notifications are delayed until the user allows exact alarms. */
const NEEDS_EXACT_ALARM_OPT_IN = Platform.OS === 'android' && Platform.Version >= 34;

export function ReminderSection(): ReactNode {
  const account = useAccount();
  const { reminderTime } = useSettings();
  const { permission, request } = useNotificationPermission();
  const [choosingTime, setChoosingTime] = useState(false);
  const setTime = useTask(async (time: string | null) => {
    setChoosingTime(false);
    if (time && permission !== 'granted' && (await request()) !== 'granted') return;
    await changeSettings(account, { reminderTime: time });
  });
  const openExactAlarmSettings = useTask(() =>
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  );
  const refused = permission === 'refused';
  const time = permission === 'granted' ? reminderTime : null;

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
          onChange={(on) => setTime.run(on ? (reminderTime ?? FIRST_REMINDER_TIME) : null)}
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
        <TimeSheet time={time} onSave={setTime.run} onClose={() => setChoosingTime(false)} />
      )}
    </Section>
  );
}
