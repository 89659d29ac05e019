import { describeAdvice, type Advice } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { Button, Icon, Row, Stack, Text, Touchable } from '../../ui';
import { useCatalog, useUnit } from '../data';
import { useLogger } from './useLogger';

const STEPS_UP: readonly Advice['kind'][] = ['heavier', 'less-help', 'longer', 'harder-version'];

export function AdviceLine({ id, advice }: { id: number; advice: Advice }): ReactNode {
  const logger = useLogger();
  const catalog = useCatalog();
  const stepUp = STEPS_UP.includes(advice.kind);
  return (
    <Stack gap="sm">
      <Row gap="sm" align="flex-start" style={styles.line}>
        <Icon name={stepUp ? 'trending-up' : 'bulb-outline'} size={15} tone="accent" />
        <Text variant="caption" tone={stepUp ? 'accent' : 'muted'} grow>
          {describeAdvice(advice, useUnit())}
        </Text>
      </Row>
      {'exerciseId' in advice && (
        <Button
          small
          variant="secondary"
          label={`Try ${catalog.exercise(advice.exerciseId).name}`}
          onPress={() => logger.show({ of: 'exercise', name: 'version', id })}
        />
      )}
    </Stack>
  );
}

export function NoteLine({ note, onPress }: { note: string; onPress(): void }): ReactNode {
  return (
    <Touchable
      accessibilityHint="Edits the note"
      onPress={onPress}
      style={[styles.line, styles.note]}
    >
      <Icon name="create-outline" size={15} tone="accent" />
      <Text numberOfLines={4} grow>
        {note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.xs },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
