import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui';

const DOUBLE_TAP_WINDOW = 600;

/** It appears where Finish or Claim just was, so it lets the second tap of a double tap go by. */
export function DoneButton({ onPress }: { onPress(): void }): ReactNode {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_WINDOW);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      <Button label="Done" onPress={onPress} />
      {!settled && <View collapsable={false} style={{ position: 'absolute', inset: 0 }} />}
    </View>
  );
}
