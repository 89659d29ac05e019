import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccess } from '../../data';
import { PromptCard, type PromptProps } from './PromptCard';

export function AccessPrompt({ fallback }: Partial<PromptProps>): ReactNode {
  const navigation = useNavigation();
  const access = useAccess();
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
  };
  return (
    <PromptCard
      icon="lock-closed"
      {...wordings[access]}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
