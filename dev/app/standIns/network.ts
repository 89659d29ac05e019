import { deviceNetwork } from '@tokkun/mobile/device/network';
import type { NetworkService } from '@tokkun/mobile/src/services/network';

import { controls } from '../controls';

export const switchableNetwork: NetworkService = {
  fetch: (url, init) =>
    controls.getState().offline
      ? Promise.reject(new Error('Offline'))
      : deviceNetwork.fetch(url, init),
  watchOnline(listener) {
    let connected = true;
    const report = (): void => listener(connected && !controls.getState().offline);
    const stops = [
      controls.subscribe(report),
      deviceNetwork.watchOnline((online) => {
        connected = online;
        report();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
