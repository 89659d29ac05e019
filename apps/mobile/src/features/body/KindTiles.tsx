import { MEASUREMENT_KINDS, MEASUREMENT_NAMES, getMeasurementScale } from '@tokkun/rules';
import type { MeasurementKind } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { readLatestMeasurements } from '../../queries/body/readBody';
import { radius } from '../../theme/tokens';
import { Card, Row, Text } from '../../ui';
import { useRead, useUnit } from '../data';

interface KindTilesProps {
  value: MeasurementKind;
  onChange(kind: MeasurementKind): void;
}

/** A tab for each kind of measurement, with its newest value. */
export function KindTiles({ value, onChange }: KindTilesProps): ReactNode {
  const unit = useUnit();
  const measurements = useRead(readLatestMeasurements).data;
  return (
    <Row role="tablist" aria-label="Measurement" wrap gap="sm" align="stretch">
      {MEASUREMENT_KINDS.map((kind) => {
        const latest = measurements?.find((measurement) => measurement.kind === kind);
        const tone = kind === value ? 'accent' : undefined;
        return (
          <Card
            key={kind}
            role="tab"
            aria-selected={kind === value}
            tone={tone}
            padding="sm"
            style={styles.tile}
            onPress={() => onChange(kind)}
          >
            <Text variant="strong" tone={tone}>
              {MEASUREMENT_NAMES[kind]}
            </Text>
            <Text variant="caption">
              {latest ? getMeasurementScale(kind, unit).format(latest.value) : '–'}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '21%', alignItems: 'center', gap: 0, borderRadius: radius.md },
});
