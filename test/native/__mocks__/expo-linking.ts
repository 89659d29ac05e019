import { DeviceEventEmitter } from 'react-native';

export const getLinkingURL = jest.fn(() => null);
export const clearInitialURL = jest.fn();
export const addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);
