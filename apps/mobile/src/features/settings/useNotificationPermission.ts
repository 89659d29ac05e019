import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '../../services/reminders';
import { useServices, useWhenActive } from '../data';

const queryKey = ['notification-permission'];

interface PermissionControl {
  permission: NotificationPermission | undefined;
  request(): Promise<NotificationPermission>;
}

/** Checked again on each return to the foreground, as it can change in the phone's settings. */
export function useNotificationPermission(): PermissionControl {
  const { reminders } = useServices();
  const client = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey,
    queryFn: () => reminders.getPermission(),
    networkMode: 'always',
    enabled: false,
  });
  useWhenActive(refetch);
  return {
    permission,
    async request() {
      const answer = await reminders.requestPermission();
      client.setQueryData(queryKey, answer);
      return answer;
    },
  };
}
