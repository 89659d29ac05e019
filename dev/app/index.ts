import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { controls } from './controls';
import { DevRoot } from './DevRoot';
import { quietSvgPropWarnings } from './quietSvgPropWarnings';
import { expireSubscription } from './standIns/billing';
import { scheduled } from './standIns/notifications';

// The browser tests' handle on what the dev panel does.
Object.assign(globalThis, { tokkunDev: { controls, scheduled, expireSubscription } });
quietSvgPropWarnings();

// In a browser, the sign-in popup comes back to this page only to hand over its answer.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(DevRoot);
