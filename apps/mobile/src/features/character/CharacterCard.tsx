import type { StatLevel } from '@tokkun/rules';
import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CharacterView } from '../../queries/game/characterView';
import { colors, radius, space } from '../../theme/tokens';
import { Ring, Row, Scene, Stack, StatIcon, Text, useSurface } from '../../ui';
import { labelOf } from '../../utils/labels';
import { XpBar } from './XpBar';

const NARROW_SCREEN = 360;
const SIZES = { narrow: { ring: 48, horizon: 60 }, roomy: { ring: 60, horizon: 80 } };
/** What the margins, the ring and the longest word of a rank's name take from the screen. */
const ROOM_BESIDE_SEAL = 262;

export function CharacterCard({ character }: { character: CharacterView }): ReactNode {
  const { width } = useWindowDimensions();
  const narrow = width < NARROW_SCREEN;
  const seal = clamp(width - ROOM_BESIDE_SEAL, 96, 132);
  const { ring, horizon } = SIZES[narrow ? 'narrow' : 'roomy'];
  const sealCentre = seal / 2 + space.sm;

  return (
    <View role="group" aria-label="Character" style={[useSurface(), styles.card]}>
      <Scene
        shade="left"
        ground={colors.card}
        sealSize={seal}
        sealTop={sealCentre}
        sealRight={sealCentre}
      >
        <Row
          gap="md"
          style={[styles.identity, { marginRight: seal + space.sm, marginBottom: horizon }]}
        >
          <View accessible role="img" aria-label={`Rank ${character.rank}`}>
            <Ring size={ring} width={5} fraction={character.fraction}>
              <Text variant="heading" allowFontScaling={false} style={!narrow && styles.rank}>
                {character.rank}
              </Text>
            </Ring>
          </View>
          <Stack grow>
            <Text variant="label" tone="accent">
              {character.classTitle}
            </Text>
            <Text
              variant={narrow ? 'figure' : 'heading'}
              role="heading"
              maxFontSizeMultiplier={1.1}
              style={!narrow && styles.large}
            >
              {character.rankName}
            </Text>
            {character.title && (
              <Text variant="caption" tone="gold">
                {character.title}
              </Text>
            )}
          </Stack>
        </Row>
      </Scene>
      <Stack gap="md" style={styles.figures}>
        <XpBar progress={character} />
        <Row gap="xs">
          {character.stats.map((stat) => (
            <StatTile key={stat.stat} {...stat} />
          ))}
        </Row>
      </Stack>
    </View>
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
      <Text variant="figure" maxFontSizeMultiplier={1.1} style={styles.large}>
        {level}
      </Text>
      <Row style={styles.statName}>
        <StatIcon stat={stat} size={15} />
        <Text variant="label" maxFontSizeMultiplier={1.1}>
          {stat.slice(0, 3)}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  identity: { marginTop: space.lg, marginLeft: space.md },
  rank: { fontSize: 28, lineHeight: 34 },
  large: { fontSize: 20, lineHeight: 23 },
  figures: { padding: space.md, paddingTop: space.xs },
  statName: { gap: 2 },
  stat: { flex: 1, paddingVertical: 6, borderRadius: radius.md, backgroundColor: colors.page },
});
