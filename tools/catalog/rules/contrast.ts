import type { Theme } from '@tokkun/contract';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { colors } from '../../../apps/mobile/src/theme/tokens';
import { faultIf } from '../entry';
import type { Entry, Fault } from '../entry';

extend([a11yPlugin]);

const MIN_CONTRAST = 4.5;
const TOKENS_PLACE = 'apps/mobile/src/theme/tokens.ts: colors';
const TEXT_COLORS = [colors.text, colors.muted];
const SURFACES = [colors.page, colors.card, colors.raised];

function checkPairs(foregrounds: string[], backgrounds: string[], place: string): Fault[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.flatMap((background) => {
      const contrast = colord(foreground).contrast(background);
      return faultIf(
        contrast < MIN_CONTRAST,
        place,
        `${foreground} on ${background} has a contrast of ${contrast}:1; text needs ${MIN_CONTRAST}:1`,
      );
    }),
  );
}

function checkPalette({ value, at }: Entry<Theme>): Fault[] {
  const { accent, backdrop } = value.palette;
  return [
    ...checkPairs([accent], [...SURFACES, ...backdrop], at('palette', 'accent')),
    ...checkPairs([colors.onBright], [accent], at('palette', 'accent')),
    ...checkPairs(TEXT_COLORS, backdrop, at('palette', 'backdrop')),
  ];
}

export function checkContrast(themes: Entry<Theme>[]): Fault[] {
  return [...checkPairs(TEXT_COLORS, SURFACES, TOKENS_PLACE), ...themes.flatMap(checkPalette)];
}
