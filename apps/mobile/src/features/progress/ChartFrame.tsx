import type { LocalDate } from '@tokkun/rules';
import uniq from 'lodash/uniq';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { colors, fonts, typography } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { Row, Text } from '../../ui';
import { formatShortDate } from '../../utils/format';

const HEIGHT = 170;

interface ChartFrameProps {
  children(frame: { width: number; height: number; theme: CartesianChartTheme }): ReactNode;
}

/** Gives a chart the width of its card and the world's colours. */
export function ChartFrame({ children }: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  const theme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.muted,
    series: [usePalette().accent],
    typography: { fontFamily: fonts.regular, axisLabelSize: typography.label.fontSize },
  };
  return (
    <View
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children({ width, height: HEIGHT, theme })}
    </View>
  );
}

/** The dates at the two ends of a line chart. */
export function ChartDates({
  firstDay,
  lastDay,
}: Record<'firstDay' | 'lastDay', LocalDate>): ReactNode {
  return (
    <Row aria-hidden justify="space-between">
      {uniq([firstDay, lastDay]).map((day) => (
        <Text key={day} variant="caption">
          {formatShortDate(day)}
        </Text>
      ))}
    </Row>
  );
}
