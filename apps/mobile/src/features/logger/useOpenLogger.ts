import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useAccount, useReportFailure } from '../data';
import { useAttempt } from '../shell/useAttempt';
import { openLogger, type Logger } from './loggerStore';

interface LoggerRead {
  data: Logger | null | undefined;
  isError: boolean;
  refetch(): void;
}

export function useOpenLogger(): LoggerRead {
  const account = useAccount();
  const reportFailure = useReportFailure();
  const attempt = useAttempt(
    useCallback(
      () =>
        openLogger(account, (error) => {
          // Leaving the field brings back its stored value, and uncovers the toast.
          Keyboard.dismiss();
          reportFailure(error);
        }),
      [account, reportFailure],
    ),
  );
  return {
    data: attempt.status === 'done' ? attempt.value : undefined,
    isError: attempt.status === 'failed',
    refetch: attempt.retry,
  };
}
