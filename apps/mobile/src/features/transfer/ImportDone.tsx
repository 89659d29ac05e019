import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../navigation/types';
import { readImportedPlan } from '../../queries/routines/readImportedPlan';
import { colors, radius } from '../../theme/tokens';
import { Button, Card, Spinner, Stack, Text } from '../../ui';
import { Scene } from '../../ui/art/Scene';
import { useRead } from '../data';
import { AdoptPlanButton } from '../routines/imported/AdoptPlanButton';
import { ImportedPlanSummary } from '../routines/imported/ImportedPlanSummary';
import { ImportFigures } from './ImportFigures';
import type { ImportOutcome } from './importOutcome';
import { ImportPage } from './ImportPage';
import { getImportWording } from './importWording';
import { PastImports } from './PastImports';

interface ImportDoneProps {
  outcome: ImportOutcome;
  onStartOver(): void;
}

export function ImportDone({ outcome, onStartOver }: ImportDoneProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const { data: plan, isPending } = useRead(readImportedPlan);
  const openTab = (screen: 'Home' | 'Progress'): void => navigation.popTo('Tabs', { screen });
  // Waiting keeps the main button from changing under a tap.
  if (isPending) {
    return (
      <ImportPage footer={null}>
        <Spinner />
      </ImportPage>
    );
  }

  const startOverButton = (
    <Button label="Import another file" variant="plain" small onPress={onStartOver} />
  );
  return (
    <ImportPage
      footer={
        <>
          {plan && <AdoptPlanButton plan={plan} onAdopted={() => openTab('Home')} />}
          <Button
            label="See your progress"
            variant={plan ? 'plain' : 'primary'}
            small={!!plan}
            onPress={() => openTab('Progress')}
          />
          {!plan && startOverButton}
        </>
      }
    >
      {!plan && <Scene sealSize={104} sealTop={68} style={styles.scene} />}
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {getImportWording(outcome).result}
        </Text>
        <Text tone="muted">
          {outcome.workouts + outcome.corrections > 0
            ? 'Your history, records and charts are up to date, and the logger knows what you lifted last.'
            : 'Your body charts in Progress are up to date.'}
        </Text>
      </Stack>
      {plan && (
        <Card tone="accent" gap="xs">
          <Text variant="label" role="heading">
            Your programme
          </Text>
          <ImportedPlanSummary plan={plan} />
        </Card>
      )}
      <ImportFigures outcome={outcome} />
      <PastImports onUndone={onStartOver} />
      {plan && startOverButton}
    </ImportPage>
  );
}

const styles = StyleSheet.create({
  scene: { height: 156, borderRadius: radius.lg, borderWidth: 1, borderColor: colors.border },
});
