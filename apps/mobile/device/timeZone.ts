import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

const getSystemTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * Hermes caches Date's UTC offset for the life of the runtime, so after travel every local date
 * would be computed in the previous time zone. Intl reads the system's zone, and a reload creates
 * a new runtime.
 */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getSystemTimeZone();
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && getSystemTimeZone() !== launchTimeZone) {
      reloadAppAsync('The system time zone changed').catch(console.warn);
    }
  });
}
