import { useState, type ReactNode } from 'react';

import { useAccount, useAuthState } from '../features/data';
import { OnboardingWizard } from '../features/onboarding/OnboardingWizard';
import { WelcomeBack } from '../features/onboarding/WelcomeBack';
import type { ScreenProps } from '../navigation/types';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const account = useAccount();
  const [offeringRestore, setOfferingRestore] = useState(!useAuthState().signIn?.isNewAccount);

  function enterApp(): void {
    const subscribed = account.access() === 'active';
    navigation.reset({
      routes: subscribed ? [{ name: 'Tabs' }] : [{ name: 'Tabs' }, { name: 'Paywall' }],
    });
  }

  return offeringRestore ? (
    <WelcomeBack onRestored={enterApp} onStartAfresh={() => setOfferingRestore(false)} />
  ) : (
    <OnboardingWizard onDone={enterApp} />
  );
}
