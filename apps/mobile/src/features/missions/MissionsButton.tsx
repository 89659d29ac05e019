import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTerms } from '../../theme/useTerms';
import { Button } from '../../ui';

export function MissionsButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label={useTerms().capitalTerm('missions')}
      icon="leaf"
      variant="secondary"
      small
      onPress={() => navigation.navigate('Missions')}
    />
  );
}
