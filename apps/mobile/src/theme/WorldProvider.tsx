import type { World } from '@tokkun/contract';
import { createInstance } from 'i18next';
import { createContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';

import { useProvided } from '../utils/useProvided';
import { paperThemeOf } from './paperTheme';

const WorldContext = createContext<World | null>(null);

/** Gives everything inside it one world's colours and terms. */
export function WorldProvider({
  world,
  children,
}: {
  world: World;
  children: ReactNode;
}): ReactNode {
  const paperTheme = useMemo(() => paperThemeOf(world.palette.accent), [world]);
  const i18n = useMemo(() => {
    const instance = createInstance();
    void instance.init({ lng: 'en', resources: { en: { translation: world.terms } } });
    return instance;
  }, [world]);

  return (
    <WorldContext value={world}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
      </I18nextProvider>
    </WorldContext>
  );
}

export const useWorld = (): World => useProvided(WorldContext);
export const usePalette = (): World['palette'] => useWorld().palette;
