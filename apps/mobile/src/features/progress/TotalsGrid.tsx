import { formatDistance, formatDuration, formatVolume, type Unit } from '@tokkun/rules';
import pickBy from 'lodash/pickBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TrainingTotals } from '../../db/tables';
import { Row, Stack, Text } from '../../ui';
import { formatNumber } from '../../utils/format';
import { useUnit } from '../data';

function listFigures(totals: TrainingTotals, unit: Unit): [label: string, value: string][] {
  const { workouts, missions, setCount, seconds, volumeKg, distanceMeters } = totals;
  const figures = {
    Workouts: workouts > 0 && formatNumber(workouts),
    'Easy sessions': missions > 0 && formatNumber(missions),
    Time: seconds >= 1 && formatDuration(seconds),
    Sets: formatNumber(setCount),
    Lifted: volumeKg > 0 && formatVolume(volumeKg, unit),
    Distance: distanceMeters > 0 && formatDistance(distanceMeters, unit),
  };
  return Object.entries(pickBy(figures, (value) => value !== false));
}

/** The totals that are not zero, in two columns. */
export function TotalsGrid({ totals }: { totals: TrainingTotals }): ReactNode {
  return (
    <Row wrap gap="md" align="flex-start">
      {listFigures(totals, useUnit()).map(([label, value]) => (
        <Stack key={label} accessible style={styles.cell}>
          <Text variant="caption">{label}</Text>
          <Text variant="heading">{value}</Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: '47%' } });
