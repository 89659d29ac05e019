import type { LoggingKind } from '@tokkun/contract';
import { DISTANCE_UNITS, LOGGED_FIELDS, loadSign, logsTime } from '@tokkun/rules';
import type { SetField, Unit } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';

import { Row, Text } from '../../ui';
import { columns, fieldName, hasPreviousColumn } from './setLayout';

interface SetColumnsProps {
  logging: LoggingKind;
  unit: Unit;
  /** For rows that show last time's set and a tick. */
  live?: boolean;
}

function headingOf(field: SetField, logging: LoggingKind, unit: Unit): string {
  if (field === 'weightKg') return `${loadSign(logging)}${unit}`;
  return field === 'distanceMeters' ? DISTANCE_UNITS[unit] : fieldName(field, logging);
}

/** Hidden from screen readers, which hear each field's own name. */
export function SetColumns({ logging, unit, live }: SetColumnsProps): ReactNode {
  const heading = (text: string, style: TextStyle = columns.value): ReactNode => (
    <Text
      key={text}
      variant="label"
      center
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={[style, { letterSpacing: 0 }]}
    >
      {text}
    </Text>
  );
  return (
    <Row aria-hidden style={columns.row}>
      {heading('Set', columns.control)}
      {live && hasPreviousColumn(logging) && heading('Previous')}
      {LOGGED_FIELDS[logging].map((field) => heading(headingOf(field, logging, unit)))}
      {live && logsTime(logging) && <View style={columns.control} />}
      {live && <View style={columns.control} />}
    </Row>
  );
}
