import type { ReactNode } from 'react';

import { adoptImportedPlan } from '../../../actions/routines';
import type { ImportedPlan } from '../../../queries/routines/readImportedPlan';
import { Button } from '../../../ui';
import { useAction, useServices } from '../../data';

interface AdoptPlanButtonProps {
  plan: ImportedPlan;
  onAdopted(): void;
}

export function AdoptPlanButton({ plan, onAdopted }: AdoptPlanButtonProps): ReactNode {
  const { toast } = useServices();
  const adopt = useAction(adoptImportedPlan, () => {
    toast('Your own programme is now your plan.');
    onAdopted();
  });
  return <Button label="Make this my plan" busy={adopt.busy} onPress={() => adopt.run(plan)} />;
}
