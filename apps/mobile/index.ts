import { registerRootComponent } from 'expo';

import { deviceServices } from './device';
import { deviceToast } from './device/toast';
import { createApp } from './src/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the backend’s address, then build again.');

registerRootComponent(createApp({ ...deviceServices, apiUrl, toast: deviceToast }));
