import { CreditsScreen } from '../../screens/CreditsScreen';
import { OnboardingScreen } from '../../screens/OnboardingScreen';
import { PaywallScreen } from '../../screens/PaywallScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import type { ScreensOf } from '../types';

export type AccountParams = {
  Onboarding: undefined;
  Paywall: undefined;
  Settings: undefined;
  Credits: undefined;
};

export const accountScreens: ScreensOf<AccountParams> = {
  Onboarding: OnboardingScreen,
  Paywall: PaywallScreen,
  Settings: SettingsScreen,
  Credits: CreditsScreen,
};
