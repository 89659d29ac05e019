import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useMemo, useState, type ReactNode } from 'react';

import { applyChoices, type ImportPreview } from '../../actions/transfer';
import type { Matches } from '../../db/importRepo';
import { Button, Text } from '../../ui';
import { DiscardSheet } from '../../ui/DiscardSheet';
import { calculateOutcome } from './importOutcome';
import { ImportPage } from './ImportPage';
import { ImportSummary } from './ImportSummary';
import { getImportWording } from './importWording';
import { BodyWeightChoice } from './review/BodyWeightChoice';
import { ChangedWorkouts } from './review/ChangedWorkouts';
import { DeletedWorkouts } from './review/DeletedWorkouts';
import { FutureDates } from './review/FutureDates';
import { NewMeasurements } from './review/NewMeasurements';
import { OmittedData } from './review/OmittedData';
import type { ReviewSectionProps } from './review/reviewProps';
import { UnitCorrection } from './review/UnitCorrection';
import { UnmatchedNames } from './UnmatchedNames';

interface ImportReviewProps {
  preview: ImportPreview;
  onConfirm(preview: ImportPreview, matches: Matches): void;
  onCancel(): void;
}

export function ImportReview({
  preview: initialPreview,
  onConfirm,
  onCancel,
}: ImportReviewProps): ReactNode {
  const [preview, setPreview] = useState(initialPreview);
  const outcome = useMemo(() => calculateOutcome(preview), [preview]);
  const { unmatched, choices } = preview;
  const [matches, setMatches] = useState(preview.pastMatches);
  const [pendingExit, setPendingExit] = useState<{ leave(): void } | null>(null);
  const navigation = useNavigation();
  const hasUnsavedMatches = !isEqual(matches, preview.pastMatches);
  const needsAnswer = preview.bodyWeightQuestion !== null && choices.includesBodyWeight === null;
  const section: ReviewSectionProps = {
    preview,
    onChange: (changes) => setPreview({ ...preview, choices: { ...choices, ...changes } }),
  };

  usePreventRemove(hasUnsavedMatches, ({ data }) =>
    setPendingExit({ leave: () => navigation.dispatch(data.action) }),
  );

  function cancelImport(): void {
    if (hasUnsavedMatches) setPendingExit({ leave: onCancel });
    else onCancel();
  }

  return (
    <ImportPage
      footer={
        outcome.dates ? (
          <>
            {needsAnswer && (
              <Text variant="caption" center>
                Answer the body weight question first.
              </Text>
            )}
            <Button
              label={getImportWording(outcome).action}
              disabled={needsAnswer}
              onPress={() => onConfirm(preview, matches)}
            />
            <Button label="Cancel" variant="plain" small onPress={cancelImport} />
          </>
        ) : (
          <Button label="Done" onPress={onCancel} />
        )
      }
    >
      <ImportSummary preview={preview} outcome={outcome} />
      <BodyWeightChoice {...section} />
      <FutureDates {...section} />
      <UnitCorrection {...section} />
      <ChangedWorkouts {...section} />
      <DeletedWorkouts {...section} />
      {unmatched.length > 0 && outcome.dates && (
        <UnmatchedNames names={unmatched} matches={matches} onChange={setMatches} />
      )}
      <NewMeasurements measurements={applyChoices(preview).measurements} />
      <OmittedData history={preview} />
      {pendingExit && (
        <DiscardSheet onDiscard={pendingExit.leave} onClose={() => setPendingExit(null)} />
      )}
    </ImportPage>
  );
}
