import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';

import type { ImportPreview } from '../../actions/transfer';
import type { Matches } from '../../db/importRepo';
import { Button, ListRow, Section } from '../../ui';
import { DiscardSheet } from '../../ui/DiscardSheet';
import { formatCount } from '../../utils/format';
import { ImportPage } from './ImportPage';
import { ImportSummary } from './ImportSummary';
import { LongList } from './LongList';
import { UnmatchedNames } from './UnmatchedNames';

interface ImportReviewProps {
  preview: ImportPreview;
  onConfirm(preview: ImportPreview, matches: Matches): void;
  onCancel(): void;
}

export function ImportReview({ preview, onConfirm, onCancel }: ImportReviewProps): ReactNode {
  const { workouts, unmatched, skipped } = preview;
  const [matches, setMatches] = useState(preview.pastMatches);
  const [pendingExit, setPendingExit] = useState<{ leave(): void } | null>(null);
  const navigation = useNavigation();
  const hasUnsavedMatches = !isEqual(matches, preview.pastMatches);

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
        workouts.length === 0 ? (
          <Button label="Done" onPress={onCancel} />
        ) : (
          <>
            <Button
              label={`Import ${formatCount(workouts.length, 'workout')}`}
              onPress={() => onConfirm(preview, matches)}
            />
            <Button label="Cancel" variant="plain" small onPress={cancelImport} />
          </>
        )
      }
    >
      <ImportSummary preview={preview} />
      {unmatched.length > 0 && (
        <UnmatchedNames names={unmatched} matches={matches} onChange={setMatches} />
      )}
      {skipped.length > 0 && (
        <Section title={`${formatCount(skipped.length, 'row')} skipped`}>
          <LongList
            items={skipped}
            plural="rows"
            renderRow={({ line, reason }) => (
              <ListRow key={line} title={`Line ${line}`} subtitle={reason} />
            )}
          />
        </Section>
      )}
      {pendingExit && (
        <DiscardSheet onDiscard={pendingExit.leave} onClose={() => setPendingExit(null)} />
      )}
    </ImportPage>
  );
}
