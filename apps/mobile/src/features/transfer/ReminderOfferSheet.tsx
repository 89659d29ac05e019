import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { ConfirmSheet } from '../../ui';
import { useTask } from '../data';
import { useNotificationPermission } from '../settings/useNotificationPermission';

interface ReminderOfferSheetProps {
  time: string;
  onClose(): void;
}

/** For a restored reminder, which stays silent until this phone allows notifications. */
export function ReminderOfferSheet({ time, onClose }: ReminderOfferSheetProps): ReactNode {
  const { permission, request } = useNotificationPermission();
  const isRefused = permission === 'refused';
  const allow = useTask(async () => {
    await (isRefused ? Linking.openSettings() : request());
    onClose();
  });
  return (
    <ConfirmSheet
      title="Turn your reminder back on?"
      message={`You had a reminder at ${time} on training days. It stays off until you allow notifications on this phone.`}
      confirmLabel={isRefused ? 'Open phone settings' : 'Turn it on'}
      cancelLabel="Not now"
      busy={allow.busy}
      onConfirm={allow.run}
      onClose={onClose}
    />
  );
}
