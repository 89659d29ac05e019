import { CreditsScreen } from '../../screens/CreditsScreen';
import { OnboardingScreen } from '../../screens/OnboardingScreen';
import { PaywallScreen } from '../../screens/PaywallScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import type { AccountParams } from '../params/account';
import type { ScreensOf } from '../types';

export const accountScreens: ScreensOf<AccountParams> = {
  Onboarding: OnboardingScreen,
  Paywall: PaywallScreen,
  Settings: SettingsScreen,
  Credits: CreditsScreen,
};
