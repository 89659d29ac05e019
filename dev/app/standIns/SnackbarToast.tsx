import { colors } from '@tokkun/mobile/src/theme/tokens';
import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const useToast = create(() => ({ message: '', count: 0 }));

export function snackbarToast(message: string): void {
  useToast.setState(({ count }) => ({ message, count: count + 1 }));
}

/** Like the native toast, it takes no touches. */
export function SnackbarToast(): ReactNode {
  const { message, count } = useToast();
  const { top } = useSafeAreaInsets();
  if (!message) return null;
  return (
    <Snackbar
      key={count}
      visible
      role="alert"
      duration={5000}
      onDismiss={() => useToast.setState({ message: '' })}
      wrapperStyle={{ top: top + 52, bottom: 'auto' }}
      style={{ pointerEvents: 'none', backgroundColor: colors.control }}
    >
      {message}
    </Snackbar>
  );
}
