import type { Mood, StatLevel } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CharacterView } from '../../queries/game/characterView';
import { colors, radius, space } from '../../theme/tokens';
import { AnimatedHero, Row, Stack, StatIcon, Text, useColumnWidth } from '../../ui';
import { labelOf } from '../../utils/labels';
import { HeroStage } from '../hero/HeroStage';
import { Nameplate } from './Nameplate';
import { XpBar } from './XpBar';

const HERO_SIZE = { screenShare: 0.58, maxWidth: 228 };
/** The share of the hero's width, on its left, that is mostly empty and that text may cover. */
const HERO_MARGIN_SHARE = 0.14;
/** The height of the XP bar and the stats. */
const FADE_HEIGHT = 84;

interface CharacterCardProps {
  character: CharacterView;
  mood?: Mood;
}

/** Fills the width of the screen. */
export function CharacterCard({ character, mood }: CharacterCardProps): ReactNode {
  const heroWidth = Math.min(useColumnWidth() * HERO_SIZE.screenShare, HERO_SIZE.maxWidth);
  return (
    <HeroStage
      role="group"
      aria-label="Character"
      rank={character.rank}
      figure={<AnimatedHero hero={character.hero} expression={mood} width={heroWidth} />}
      hasTextOnLeft
      fadeHeight={FADE_HEIGHT}
      style={styles.stage}
    >
      <Stack
        style={[styles.nameplate, { marginRight: heroWidth * (1 - HERO_MARGIN_SHARE) - space.lg }]}
      >
        <Nameplate character={character} />
      </Stack>
      <XpBar progress={character} />
      <Row gap="xs">
        {character.stats.map((stat) => (
          <StatTile key={stat.stat} {...stat} />
        ))}
      </Row>
    </HeroStage>
  );
}

function StatTile({ stat, level }: StatLevel): ReactNode {
  return (
    <Stack
      accessible
      role="group"
      aria-label={`${labelOf(stat)} ${level}`}
      align="center"
      style={styles.stat}
    >
      <Text variant="figure" maxFontSizeMultiplier={1.1} style={styles.statLevel}>
        {level}
      </Text>
      <Row style={styles.statName}>
        <StatIcon stat={stat} size={13} />
        <Text variant="label" maxFontSizeMultiplier={1.1}>
          {stat.slice(0, 3)}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  nameplate: { minHeight: 156, justifyContent: 'center' },
  statLevel: { fontSize: 18, lineHeight: 20 },
  statName: { gap: 2 },
  stat: {
    flex: 1,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
