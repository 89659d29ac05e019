import type { RankProgress } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius } from '../../theme/tokens';
import { MovingBar, ProgressBar, Row, Stack, Text } from '../../ui';
import { formatNumber } from '../../utils/format';

interface XpBarProps {
  progress: RankProgress;
  /** Makes the bar fill up from there. */
  before?: RankProgress;
}

export function XpBar({ progress, before }: XpBarProps): ReactNode {
  const { rank, xpTotal, next, fraction } = progress;
  return (
    <Stack gap="xs">
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="strong">{formatNumber(xpTotal)} XP</Text>
        <Text variant="caption" style={styles.remaining}>
          {next ? `${formatNumber(next.xpToGo)} to rank ${next.rank}` : 'Top rank reached'}
        </Text>
      </Row>
      {before ? (
        <MovingBar from={before.rank === rank ? before.fraction : 0} to={fraction} />
      ) : (
        <ProgressBar label="XP towards the next rank" fraction={fraction} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // On the character card, this text lies over the hero.
  remaining: { paddingHorizontal: 6, borderRadius: radius.sm, backgroundColor: colors.card },
});
