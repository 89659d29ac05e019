import type { Account } from '../../account/account';
import { useAccount } from './useAccount';
import { useRereadAll } from './useRead';
import { useTask, type Task } from './useTask';

/** Runs an action as a task, calls `onDone` if it worked, and has every screen read again. */
export function useAction<Args extends unknown[], Result>(
  action: (account: Account, ...args: Args) => Promise<Result>,
  onDone?: (result: Result) => void,
): Task<Args> {
  const account = useAccount();
  const rereadAll = useRereadAll();
  return useTask(async (...args: Args) => {
    try {
      const result = await action(account, ...args);
      onDone?.(result);
    } finally {
      await rereadAll();
    }
  });
}
