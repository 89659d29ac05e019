import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTerms } from '../../theme/useTerms';
import { Button, Card, Text } from '../../ui';

export function RestDay(): ReactNode {
  const navigation = useNavigation();
  const { capitalTerm } = useTerms();
  return (
    <Card role="tabpanel" aria-label={capitalTerm('restDay')}>
      <Text variant="heading" role="heading">
        {capitalTerm('restDay')}
      </Text>
      <Text tone="muted">
        Muscles rebuild on rest days, and a rest day never breaks your streak. If you want to move,
        keep it easy.
      </Text>
      <Button
        label={capitalTerm('missions')}
        icon="leaf"
        variant="secondary"
        small
        onPress={() => navigation.navigate('Missions')}
      />
    </Card>
  );
}
