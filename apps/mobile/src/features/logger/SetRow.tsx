import type { LoggingKind } from '@tokkun/contract';
import {
  LOGGED_FIELDS,
  RACES,
  fieldText,
  findPastSetFault,
  findSetFault,
  formatSet,
  isPartialInput,
  isRaceKind,
} from '@tokkun/rules';
import type { DraftSet, RecordKind, SetField, SetValues, Unit } from '@tokkun/rules';
import isEmpty from 'lodash/isEmpty';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, withAlpha } from '../../theme/tokens';
import { FieldError, Icon, Row, Stack, Text } from '../../ui';
import { PaceText } from '../progress/PaceText';
import { CountdownButton, SetNumber, type Countdown } from './SetControls';
import { columns, fieldName, hasPreviousColumn, setName } from './setLayout';
import { Tick, type ToggleTick } from './Tick';
import { ValueField } from './ValueField';

export interface SetRowProps {
  exerciseId: string;
  set: DraftSet;
  /** From `setNumbers`. */
  number: number;
  logging: LoggingKind;
  unit: Unit;
  onType(field: SetField, text: string): unknown;
  onMenu(): void;
  onFocus?(field: SetField): void;
  /** Only for a row of a running workout, like the props below. Resolves to false if refused. */
  onTick?: ToggleTick;
  previous?: SetValues | null;
  record?: RecordKind;
  countdown?: Countdown;
  /** Stands in the time field's place while it counts down. */
  clock?: ReactNode;
}

function describeRecordKind(kind: RecordKind): string {
  if (isRaceKind(kind)) return RACES[kind].name;
  return kind === 'seconds' ? 'time' : kind;
}

export function SetRow({
  exerciseId,
  set,
  number,
  logging,
  unit,
  onType,
  onMenu,
  onFocus,
  onTick,
  previous,
  record,
  countdown,
  clock,
}: SetRowProps): ReactNode {
  const [tickTried, setTickTried] = useState(false);
  const name = setName(set.warmUp, number);
  const ticked = !!onTick && set.done;
  const hasBadText = !isEmpty(set.rejected);
  const findFault = onTick ? findSetFault : findPastSetFault;
  // An empty field is no fault until the set is meant to count.
  const fault = hasBadText || tickTried || set.done ? findFault(set, logging, unit) : null;

  return (
    <Stack gap="xs">
      <View style={[styles.box, ticked && styles.ticked, record && styles.record]}>
        <Row style={[columns.row, styles.row]}>
          <SetNumber set={set} number={number} onPress={onMenu} />
          {onTick && hasPreviousColumn(logging) && (
            <Text variant="caption" center maxFontSizeMultiplier={1.2} style={columns.value}>
              {previous ? formatSet(previous, logging, unit, { compact: true }) : '–'}
            </Text>
          )}
          {LOGGED_FIELDS[logging].map((field) =>
            field === 'seconds' && clock ? (
              <Stack key={field} align="center" style={columns.value}>
                {clock}
              </Stack>
            ) : (
              <ValueField
                key={field}
                field={field}
                label={`${fieldName(field, logging)}, ${name.toLowerCase()}`}
                text={fieldText(set, field, unit)}
                invalid={fault?.field === field || set.rejected[field] !== undefined}
                quiet={ticked}
                isPartial={(text) => isPartialInput(set, field, text)}
                onType={(text) => onType(field, text)}
                onFocus={() => onFocus?.(field)}
              />
            ),
          )}
          {countdown && (
            <CountdownButton name={name} disabled={ticked || hasBadText} {...countdown} />
          )}
          {onTick && (
            <Tick
              name={name}
              isDone={set.done}
              disabled={hasBadText}
              onToggle={onTick}
              onRefused={() => setTickTried(true)}
            />
          )}
        </Row>
        {logging === 'time-distance' && !hasBadText && (
          <PaceText exerciseId={exerciseId} set={set} tone="text" center style={styles.lastTime} />
        )}
        {previous && !hasPreviousColumn(logging) && (
          <Text variant="caption" center style={styles.lastTime}>
            Previous: {formatSet(previous, logging, unit)}
          </Text>
        )}
        {record && (
          <View
            accessible
            role="img"
            aria-label={`New ${describeRecordKind(record)} record`}
            style={styles.medal}
          >
            <Icon name="trophy" size={12} tone="onBright" />
          </View>
        )}
      </View>
      {fault && (
        <Stack align="center">
          <FieldError>{fault.message}</FieldError>
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  row: { borderWidth: 0, paddingVertical: 3 },
  ticked: {
    borderColor: withAlpha(colors.done, 0.7),
    backgroundColor: withAlpha(colors.done, 0.16),
  },
  record: { borderColor: colors.gold },
  lastTime: { paddingBottom: space.xs },
  medal: {
    position: 'absolute',
    top: -5,
    left: -5,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.gold,
    pointerEvents: 'none',
  },
});
