import { useEffect } from 'react';
import { DevSettings, Platform } from 'react-native';

/** F2 in a browser; "Tokkun dev panel" in a phone's developer menu. */
export function usePanelRequest(toggle: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return DevSettings.addMenuItem('Tokkun dev panel', toggle);
    const onKey = ({ key }: KeyboardEvent): void => void (key === 'F2' && toggle());
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [toggle]);
}
