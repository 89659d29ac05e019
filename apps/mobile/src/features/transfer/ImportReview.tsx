import { useState, type ReactNode } from 'react';

import type { ImportPreview } from '../../actions/transfer';
import type { Matches } from '../../db/importRepo';
import { Button, ListRow, Section } from '../../ui';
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
            <Button label="Cancel" variant="plain" small onPress={onCancel} />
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
    </ImportPage>
  );
}
