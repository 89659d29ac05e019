import type { ReactNode } from 'react';

import { fonts, withAlpha } from '../../theme/tokens';
import { useTone, type Tone } from '../../theme/useTone';
import { Text } from '../Text';

interface GlyphProps {
  size: number;
  glow?: Tone;
  children: ReactNode;
}

/** A letter or a figure that stands in a seal, so it is sized as art and not as text. */
export function Glyph({ size, glow = 'accent', children }: GlyphProps): ReactNode {
  const blur = size / 6;
  return (
    <Text
      allowFontScaling={false}
      center
      style={{
        fontFamily: fonts.display,
        fontSize: size,
        lineHeight: size * 1.15,
        // A phone clips the glow at the text's own box.
        padding: blur,
        margin: -blur,
        textShadowColor: withAlpha(useTone(glow), 0.8),
        // iOS draws no shadow unless an offset is set.
        textShadowOffset: { width: 0, height: 0 },
        textShadowRadius: blur,
      }}
    >
      {children}
    </Text>
  );
}
