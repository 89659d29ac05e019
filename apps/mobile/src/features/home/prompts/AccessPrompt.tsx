import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTerms } from '../../../theme/useTerms';
import { useAccess } from '../../data';
import { PromptCard, type PromptProps } from './PromptCard';

export function AccessPrompt({ fallback }: Partial<PromptProps>): ReactNode {
  const navigation = useNavigation();
  const { term } = useTerms();
  const access = useAccess();
  if (access === 'active') return fallback;
  const wordings = {
    locked: {
      title: 'Unlock your training',
      message: `Subscribe to start your first ${term('workout')}.`,
    },
    lapsed: {
      title: 'Your subscription has ended',
      message: `All you earned is safe. Renew to train, claim rewards and go on with the ${term('story')}.`,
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
