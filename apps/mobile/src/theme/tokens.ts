/** Fixed in every world; the world adds its accent and glow through `usePalette`. */
export const colors = {
  page: '#0B0D10',
  card: '#141820',
  raised: '#1B202B',
  control: '#2A3242',
  border: '#262B36',
  text: '#F5F7FA',
  muted: '#A3A9B4',
  /** Text and icons on the accent, gold, green or red. */
  onBright: '#0B0D10',
  gold: '#F5C451',
  done: '#3FB876',
  danger: '#FF8A80',
  /** Hit points: for bars and rings, not for text. */
  health: '#E5534B',
  bossGlow: '#8E1238',
  flame: '#FF9F43',
  scrim: '#000000B3',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 } as const;

export const layout = { touch: 44, button: 52, column: 480 } as const;

export const fonts = {
  display: 'ChakraPetch_700Bold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

export const typography = {
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  figure: { fontFamily: fonts.display, fontSize: 16, lineHeight: 22 },
  subtitle: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  prose: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.strong,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

/** `color` is #RRGGBB. */
export function withAlpha(color: string, alpha: number): string {
  return (
    color +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
