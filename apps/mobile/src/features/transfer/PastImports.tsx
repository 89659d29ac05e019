import { SOURCE_NAMES } from '@tokkun/transfer';
import { useState, type ReactNode } from 'react';

import { undoImport } from '../../actions/transfer';
import type { PastImport } from '../../db/importRepo';
import { readPastImports } from '../../queries/transfer/readPastImports';
import { Button, ConfirmSheet, ListGroup, ListRow, Section } from '../../ui';
import { Loaded, useAction, useRead } from '../data';
import { formatMoment } from './formatMoment';
import { formatImportCounts } from './importWording';
import { useProgress } from './useProgress';
import { WorkingSheet } from './WorkingSheet';

const describe = (past: PastImport): string =>
  `${formatImportCounts(past)} from ${SOURCE_NAMES[past.source]}`;

export function PastImports({ onUndone }: { onUndone?(): void }): ReactNode {
  const imports = useRead(readPastImports);
  const progress = useProgress();
  const [chosen, setChosen] = useState<PastImport | null>(null);
  const undo = useAction(undoImport, () => {
    setChosen(null);
    onUndone?.();
  });
  if (imports.data?.length === 0) return null;

  return (
    <Section title="Your imports">
      <Loaded read={imports}>
        {(list) => (
          <ListGroup>
            {list.map((past) => (
              <ListRow
                key={past.id}
                title={describe(past)}
                subtitle={`${past.fileName}\n${formatMoment(past.importedAt)}`}
                right={
                  <Button
                    label="Undo"
                    spokenLabel={`Undo the import of ${past.fileName}`}
                    variant="plainDanger"
                    small
                    onPress={() => setChosen(past)}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
      </Loaded>
      {undo.busy && <WorkingSheet title="Undoing the import" progress={progress} />}
      {chosen && !undo.busy && (
        <ConfirmSheet
          danger
          title="Undo this import?"
          message={`This removes ${describe(chosen)}, with any edits you have made to those workouts since, and works out your records again.`}
          confirmLabel="Undo import"
          onConfirm={() => undo.run(chosen.id, progress.begin())}
          onClose={() => setChosen(null)}
        />
      )}
    </Section>
  );
}
