import { exportMeasurements } from '../../actions/body';
import { changeSettings } from '../../actions/changeSettings';
import { useAccount, useServices, useTask } from '../data';

interface BodyOptions {
  shareCsv(): Promise<void>;
  setIsShown(isShown: boolean): Promise<void>;
}

export function useBodyOptions(): BodyOptions {
  const account = useAccount();
  const { files } = useServices();
  return {
    shareCsv: useTask(async () => files.share(await exportMeasurements(account))).run,
    setIsShown: useTask((isBodyShown: boolean) => changeSettings(account, { isBodyShown })).run,
  };
}
