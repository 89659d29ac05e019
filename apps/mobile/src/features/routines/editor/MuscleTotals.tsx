import { getRoundCount, isLift, type PlanItem } from '@tokkun/rules';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import { Badge, Row, Section } from '../../../ui';
import { labelOf } from '../../../utils/labels';
import { useCatalog } from '../../data';

export function MuscleTotals({ items }: { items: readonly PlanItem[] }): ReactNode {
  const catalog = useCatalog();
  const lifts = items.filter(isLift).flatMap((item) => {
    const exercise = catalog.exercise(item.exerciseId);
    const [muscle] = exercise.muscles;
    return muscle ? { muscle, setCount: getRoundCount(item, exercise) } : [];
  });
  const totals = uniq(lifts.map(({ muscle }) => muscle)).map((muscle) => ({
    muscle,
    setCount: sumBy(lifts, (lift) => (lift.muscle === muscle ? lift.setCount : 0)),
  }));
  if (totals.length === 0) return null;

  return (
    <Section title="Sets by main muscle">
      <Row wrap gap="xs">
        {orderBy(totals, 'setCount', 'desc').map(({ muscle, setCount }) => (
          <Badge key={muscle} tone="muted" label={`${labelOf(muscle)} ${setCount}`} />
        ))}
      </Row>
    </Section>
  );
}
