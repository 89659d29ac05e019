import type {
  DatedReminder,
  ReminderService,
  RestAlertService,
} from '@tokkun/mobile/src/services/reminders';
import { createStore } from 'zustand/vanilla';

import { controls } from '../controls';

interface Scheduled {
  reminders: { time: string; days: DatedReminder[] } | null;
  restAlert: { inSeconds: number } | null;
}

export const scheduled = createStore<Scheduled>(() => ({ reminders: null, restAlert: null }));

export const memoryReminders: ReminderService = {
  getPermission: async () => controls.getState().permission,
  async requestPermission() {
    const permission = controls.getState().allowNotifications ? 'granted' : 'refused';
    controls.setState({ permission });
    return permission;
  },
  schedule: async (time, days) => scheduled.setState({ reminders: { time, days } }),
  cancel: async () => scheduled.setState({ reminders: null }),
};

export const memoryRestAlert: RestAlertService = {
  async schedule(inSeconds) {
    if (controls.getState().permission === 'granted')
      scheduled.setState({ restAlert: { inSeconds } });
  },
  cancel: async () => scheduled.setState({ restAlert: null }),
};
