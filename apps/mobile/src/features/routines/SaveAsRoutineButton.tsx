import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../ui';

export function SaveAsRoutineButton({ sessionId }: { sessionId: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label="Save as routine"
      icon="bookmark-outline"
      variant="secondary"
      small
      onPress={() => navigation.navigate('EditRoutine', { kind: 'workout', sessionId })}
    />
  );
}
