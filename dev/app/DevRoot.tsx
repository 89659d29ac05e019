import { createApp } from '@tokkun/mobile/src/App';
import { useEffect, useState, type ReactNode } from 'react';

import { BareButton } from './BareButton';
import { BareTextField } from './BareTextField';
import { controls } from './controls';
import { DevPanel } from './panel/DevPanel';
import { devServices } from './services';
import { SnackbarToast } from './standIns/SnackbarToast';

/** Starts the app once the saved controls are read, so that it never sees the wrong clock. */
export function DevRoot(): ReactNode {
  const [App, setApp] = useState<ReturnType<typeof createApp>>();
  useEffect(() => {
    void Promise.resolve(controls.persist.rehydrate()).then(() => {
      const app = createApp({
        ...devServices,
        apiUrl: controls.getState().apiUrl ?? devServices.apiUrl,
      });
      setApp(() => app);
    });
  }, []);

  return (
    App && (
      <App>
        <BareButton />
        <BareTextField />
        <DevPanel />
        <SnackbarToast />
      </App>
    )
  );
}
