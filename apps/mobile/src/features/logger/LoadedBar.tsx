import { PLATES, type Unit } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, radius } from '../../theme/tokens';
import { Row, Text } from '../../ui';

/** Heaviest first, after the colours of competition plates. */
const PLATE_COLORS = ['#FF8A80', '#7DB8FF', '#F5D76E', '#7BD6A0', '#F5F7FA', '#C9CED8', '#A3A9B4'];
const HEIGHT = 104;

/** One end of the bar with its plates. The text beside it says the same. */
export function LoadedBar({
  perSide,
  unit,
}: {
  perSide: readonly number[];
  unit: Unit;
}): ReactNode {
  return (
    <Row aria-hidden justify="center" style={styles.area}>
      <View style={styles.shaft} />
      <View style={styles.collar} />
      {perSide.map((plate, index) => {
        const size = PLATES[unit].indexOf(plate);
        return (
          <View
            key={index}
            style={[
              styles.plate,
              { height: HEIGHT - size * 11, backgroundColor: PLATE_COLORS[size] },
            ]}
          >
            <Text
              variant="caption"
              tone="onBright"
              center
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.figure}
            >
              {plate}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  area: { height: HEIGHT, gap: 2 },
  shaft: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.control,
  },
  collar: { width: 10, height: 32, borderRadius: 3, backgroundColor: colors.muted },
  plate: { width: 32, flexShrink: 1, justifyContent: 'center', borderRadius: 5 },
  figure: { fontFamily: fonts.strong },
});
