import { controls } from '../../../dev/app/controls';
import { scheduledNotifications } from '../support/system';

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = {
  DATE: 'date',
  TIME_INTERVAL: 'timeInterval',
};

const STATUSES = { granted: 'granted', refused: 'denied', unasked: 'undetermined' };

export async function getPermissionsAsync() {
  const { permission } = controls.getState();
  return { status: STATUSES[permission], canAskAgain: permission !== 'refused' };
}

export const requestPermissionsAsync = jest.fn(() => {
  controls.setState({ permission: controls.getState().allowNotifications ? 'granted' : 'refused' });
  return getPermissionsAsync();
});

export async function scheduleNotificationAsync(request) {
  scheduledNotifications.set(request.identifier, request);
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  scheduledNotifications.delete(identifier);
}

export const getAllScheduledNotificationsAsync = async () => [...scheduledNotifications.values()];
export const getPresentedNotificationsAsync = async () => [];
export const dismissNotificationAsync = jest.fn(async () => {});
export const setNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationHandler = jest.fn();
