import { useState, type ReactNode } from 'react';

import { readImportedPlan } from '../../../queries/routines/readImportedPlan';
import { ListGroup, ListRow, Sheet } from '../../../ui';
import { useRead } from '../../data';
import { AdoptPlanButton } from './AdoptPlanButton';
import { ImportedPlanSummary } from './ImportedPlanSummary';

const TITLE = 'Found in your import';

/** Repeats the offer that follows an import, for a user who passed it by. */
export function ImportedPlanRow(): ReactNode {
  const plan = useRead(readImportedPlan).data;
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  if (!plan) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="sparkles-outline"
          title={TITLE}
          subtitle={plan.routines.map(({ name }) => name).join(', ')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet
          title={TITLE}
          onClose={close}
          footer={<AdoptPlanButton plan={plan} onAdopted={close} />}
        >
          <ImportedPlanSummary plan={plan} />
        </Sheet>
      )}
    </>
  );
}
