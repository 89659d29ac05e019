import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { showBareButton } from './BareButton';
import { showBareTextField } from './BareTextField';
import { configureBrowser } from './configureBrowser';
import { controls } from './controls';
import { DevRoot } from './DevRoot';
import { installDatabase } from './installDatabase';
import { quietSvgPropWarnings } from './quietSvgPropWarnings';
import { expireSubscription } from './standIns/billing';
import { scheduled } from './standIns/notifications';

// The handle through which the browser tests and the benchmark steer the stand-ins.
Object.assign(globalThis, {
  tokkunDev: {
    controls,
    scheduled,
    expireSubscription,
    installDatabase,
    showBareButton,
    showBareTextField,
  },
});
quietSvgPropWarnings();
if (Platform.OS === 'web') configureBrowser();

// In a browser, the sign-in popup comes back to this page only to hand over its answer.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(DevRoot);
