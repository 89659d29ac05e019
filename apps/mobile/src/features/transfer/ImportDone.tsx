import { useNavigation } from '@react-navigation/native';
import type { HistorySummary } from '@tokkun/transfer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../navigation/types';
import { colors, radius } from '../../theme/tokens';
import { Button, Stack, Text } from '../../ui';
import { Scene } from '../../ui/art/Scene';
import { formatCount } from '../../utils/format';
import { ImportFigures } from './ImportFigures';
import { ImportPage } from './ImportPage';
import { PastImports } from './PastImports';

interface ImportDoneProps {
  summary: HistorySummary;
  onStartOver(): void;
}

export function ImportDone({ summary, onStartOver }: ImportDoneProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  return (
    <ImportPage
      footer={
        <>
          <Button
            label="See your progress"
            onPress={() => navigation.popTo('Tabs', { screen: 'Progress' })}
          />
          <Button label="Import another file" variant="plain" small onPress={onStartOver} />
        </>
      }
    >
      <Scene sealSize={104} sealTop={68} style={styles.scene} />
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {formatCount(summary.workouts, 'workout')} imported
        </Text>
        <Text tone="muted">
          Your history, records and charts are up to date, and the logger knows what you lifted
          last.
        </Text>
      </Stack>
      <ImportFigures summary={summary} />
      <PastImports onUndone={onStartOver} />
    </ImportPage>
  );
}

const styles = StyleSheet.create({
  scene: { height: 156, borderRadius: radius.lg, borderWidth: 1, borderColor: colors.border },
});
