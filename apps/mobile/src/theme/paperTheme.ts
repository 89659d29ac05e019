import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts, withAlpha } from './tokens';

export function paperThemeOf(accent: string): MD3Theme {
  return {
    // Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles all of Paper.
    ...DefaultTheme,
    dark: true,
    // Android falls back to the system face when a custom one is also given a weight.
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: accent,
      onPrimary: colors.onBright,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.raised,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.raised,
      onSurfaceDisabled: colors.muted,
      outline: colors.control,
      error: colors.danger,
      inverseSurface: colors.control,
      inverseOnSurface: colors.text,
      inversePrimary: accent,
      // The date and time pickers use these.
      primaryContainer: withAlpha(accent, 0.18),
      onPrimaryContainer: accent,
      backdrop: colors.scrim,
      elevation: { ...DefaultTheme.colors.elevation, level3: colors.card },
    },
  };
}
