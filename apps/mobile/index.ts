import { registerRootComponent } from 'expo';

import { deviceServices } from './device';
import { reloadOnTimeZoneChange } from './device/timeZone';
import { deviceToast } from './device/toast';
import { createApp } from './src/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the backend’s address, then build again.');

reloadOnTimeZoneChange();
registerRootComponent(createApp({ ...deviceServices, apiUrl, toast: deviceToast }));
