import { finishSession, type SessionResult } from '../../actions/workout';
import { useAction, useLogError, useServices, type Task } from '../data';

export function useFinishSession(onFinished: (result: SessionResult) => void): Task<[]> {
  const { restAlert } = useServices();
  const logError = useLogError('background');
  return useAction(finishSession, (result) => {
    restAlert.cancel().catch(logError);
    if (result) onFinished(result);
  });
}
