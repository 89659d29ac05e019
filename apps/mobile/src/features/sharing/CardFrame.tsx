import type { PortraitExpression } from '@tokkun/art';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { HeroView } from '../../queries/game/readHero';
import { colors, fonts } from '../../theme/tokens';
import { useWorld } from '../../theme/WorldProvider';
import { Drawing, EdgeFade, HeroPortrait, OutlinedText, Row, Stack } from '../../ui';
import { LOGO_PATH } from '../../ui/art/logo';
import { Arena, type Lighting } from '../boss/Arena';

/** Width divided by height. */
export const CARD_ASPECT_RATIO = 4 / 5;

export interface CardProps {
  hero: HeroView;
  width: number;
}

interface CardFrameProps extends CardProps {
  /** Defaults to the world's palette. */
  lighting?: Lighting;
  expression: PortraitExpression;
  /** Stands on the left, behind the hero. */
  figure?: ReactNode;
  headline: string;
  title: string;
  caption: string;
  /** Goes under the caption. */
  children?: ReactNode;
}

/** The layout of every share card. All sizes follow `width`, since the card is a picture. */
export function CardFrame(props: CardFrameProps): ReactNode {
  const { hero, width, lighting, expression, figure, headline, title, caption, children } = props;
  const { palette, classTitle } = useWorld();
  const height = width / CARD_ASPECT_RATIO;
  const unit = width / 100;
  const byline = `${hero.name} · Rank ${hero.rank} ${classTitle}`;
  return (
    <View
      accessible
      role="img"
      aria-label={[headline, title, caption, byline].join('. ')}
      style={[styles.card, { width, height, padding: 4 * unit }]}
    >
      <Arena lighting={lighting ?? palette} width={width} height={height} focusY={height * 0.4} />
      <View style={[styles.layer, { left: -2 * unit, top: 14 * unit }]}>{figure}</View>
      <View style={[styles.layer, { left: (figure ? 25 : 1) * unit, bottom: 0 }]}>
        <HeroPortrait hero={hero} expression={expression} width={98 * unit} />
      </View>
      <EdgeFade edge="top" size="18%" />
      <EdgeFade edge="bottom" size="52%" />
      <Row gap="xs">
        <Drawing path={LOGO_PATH} size={6 * unit} color={palette.accent} />
        <CardText size={4.6 * unit}>TOKKUN</CardText>
        <Stack grow align="flex-end">
          <CardText size={3.4 * unit}>{byline}</CardText>
        </Stack>
      </Row>
      <Stack align="center" gap="xs">
        <View style={styles.headline}>
          <OutlinedText size={Math.min(17, 125 / headline.length) * unit}>{headline}</OutlinedText>
        </View>
        <CardText size={6.2 * unit}>{title}</CardText>
        <CardText size={3.9 * unit} color={colors.gold}>
          {caption}
        </CardText>
        {children}
      </Stack>
    </View>
  );
}

interface CardTextProps {
  size: number;
  color?: string;
  children: string;
}

export function CardText({ size, color = colors.text, children }: CardTextProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, { color, fontSize: size, lineHeight: size * 1.25 }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', overflow: 'hidden', backgroundColor: colors.page },
  layer: { position: 'absolute' },
  headline: { transform: [{ rotate: '-4deg' }] },
  text: { fontFamily: fonts.display, textAlign: 'center' },
});
