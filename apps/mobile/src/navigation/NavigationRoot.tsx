import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';

import { colors } from '../theme/tokens';
import { usePalette } from '../theme/WorldProvider';
import { SheetHost } from '../ui/SheetHost';

const documentTitle = { formatter: (): string => 'Tokkun' };

export function NavigationRoot({ children }: { children: ReactNode }): ReactNode {
  const { accent, backdrop } = usePalette();
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      colors: {
        ...DarkTheme.colors,
        primary: accent,
        background: colors.page,
        card: colors.card,
        border: colors.border,
      },
    }),
    [accent],
  );
  useEffect(() => void setBackgroundColorAsync(backdrop[0]), [backdrop]);

  return (
    <NavigationContainer theme={theme} documentTitle={documentTitle} onReady={hideSplash}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
