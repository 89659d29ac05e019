import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_WINDOW_MS = 600;

/** For controls that appear where the user has just tapped: absorbs a second tap. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      {children}
      {isGuarding && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
