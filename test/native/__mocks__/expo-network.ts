import { controls } from '../../../dev/app/controls';

const getNetworkState = () => ({ isConnected: !controls.getState().offline });

export const getNetworkStateAsync = async () => getNetworkState();
export const addNetworkStateListener = (listener) => ({
  remove: controls.subscribe(() => listener(getNetworkState())),
});
