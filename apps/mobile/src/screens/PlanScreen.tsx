import type { ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { PlanWeek } from '../features/plan/PlanWeek';
import { readPlan } from '../queries/plan/readPlan';

export function PlanScreen(): ReactNode {
  return <Loaded read={useRead(readPlan)}>{(view) => <PlanWeek view={view} />}</Loaded>;
}
