import type { Fight } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { colors, radius, space } from '../../theme/tokens';
import { Keyframed, Row, Stack, Text, type Keyframe } from '../../ui';
import { formatNumber } from '../../utils/format';
import { TIMING } from './timing';

const { impact } = TIMING;
const createStepAtImpact = (opacity: number): Keyframe[] => [
  { at: impact, opacity: 1 - opacity },
  { at: impact + 1, opacity },
];

interface DrainingBarProps {
  fight: Fight;
  hpBefore: number;
  time: SharedValue<number>;
}

/** The boss's name and HP. The part that is lost turns white at the impact, then drains. */
export function DrainingBar({ fight, hpBefore, time }: DrainingBarProps): ReactNode {
  const { hp, maxHp, boss } = fight;
  const formatHp = (value: number): string => `${formatNumber(value)} / ${formatNumber(maxHp)}`;
  const getWidthStyle = (value: number): ViewStyle => ({ width: `${(value / maxHp) * 100}%` });
  return (
    <Stack gap="xs" style={styles.header}>
      <Row gap="sm">
        <Text
          variant="heading"
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
          grow
        >
          {boss.name}
        </Text>
        <View>
          <Keyframed time={time} frames={createStepAtImpact(0)}>
            <Text variant="figure">{formatHp(hpBefore)}</Text>
          </Keyframed>
          <Keyframed time={time} frames={createStepAtImpact(1)} style={styles.hpAfter}>
            <Text variant="figure">{formatHp(hp)}</Text>
          </Keyframed>
        </View>
      </Row>
      <View style={styles.track}>
        <Keyframed
          time={time}
          frames={[
            { at: TIMING.still, scaleX: 1 },
            { at: TIMING.still + 650, scaleX: hp / hpBefore },
          ]}
          style={[styles.fill, styles.lost, getWidthStyle(hpBefore)]}
        />
        <Keyframed
          time={time}
          frames={createStepAtImpact(0)}
          style={[styles.fill, getWidthStyle(hpBefore)]}
        />
        <View style={[styles.fill, getWidthStyle(hp)]} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md },
  hpAfter: { position: 'absolute', right: 0, left: -space.lg, alignItems: 'flex-end' },
  track: {
    height: 14,
    overflow: 'hidden',
    borderRadius: radius.sm / 2,
    backgroundColor: colors.control,
  },
  fill: { position: 'absolute', height: '100%', backgroundColor: colors.health },
  lost: { backgroundColor: colors.text, transformOrigin: 'left' },
});
