import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccess, useAccount } from '../../data';
import { PromptCard, type PromptProps } from './PromptCard';

export function AccessPrompt({ fallback }: Partial<PromptProps>): ReactNode {
  const navigation = useNavigation();
  const access = useAccess();
  const hasGraceEnded = useStore(useAccount().entitlement)?.hasGraceEnded;
  if (access === 'active') return fallback;
  const wordings = {
    locked: {
      title: 'Unlock your training',
      message: 'Subscribe to start your first workout.',
    },
    lapsed: {
      title: 'Your subscription has ended',
      message: 'All you earned is safe. Renew to train, claim rewards and go on with the story.',
    },
    unchecked: {
      title: 'Your subscription could not be checked',
      message: 'All you earned is safe. Go online to carry on, or renew if it has ended.',
    },
  };
  return (
    <PromptCard
      icon="lock-closed"
      {...wordings[hasGraceEnded ? 'unchecked' : access]}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
