import type { Equipment } from '@tokkun/contract';
import { formatSeconds, getSupersetName, groupBySuperset, type PlanItem } from '@tokkun/rules';
import type { ReactNode } from 'react';

import type { NextTarget } from '../../queries/plan/readNextTargets';
import { ListGroup, ListRow } from '../../ui';
import { formatCount } from '../../utils/format';
import { PlanItemRow } from './PlanItemRow';

interface PlanItemListProps {
  items: PlanItem[];
  ownedEquipment: readonly Equipment[];
  getNextTarget(item: PlanItem): NextTarget | undefined;
  onSwap(exerciseId: string): void;
}

/** Each superset is a card of its own, and the single items between them share one. */
function splitIntoCards(items: PlanItem[]): PlanItem[][] {
  const keyedItems = items.map((item) => ({ item, superset: item.superset ?? -1 }));
  return groupBySuperset(keyedItems).map((group) => group.map(({ item }) => item));
}

export function PlanItemList({
  items,
  ownedEquipment,
  getNextTarget,
  onSwap,
}: PlanItemListProps): ReactNode {
  return splitIntoCards(items).map((group, index) => {
    const last = group.at(-1);
    return (
      <ListGroup key={index}>
        {last && last.superset !== null && (
          <RoundsRow group={group} restSeconds={(getNextTarget(last) ?? last).restSeconds} />
        )}
        {group.map((item) => (
          <PlanItemRow
            key={item.exerciseId}
            item={item}
            next={getNextTarget(item)}
            ownedEquipment={ownedEquipment}
            onSwap={() => onSwap(item.exerciseId)}
          />
        ))}
      </ListGroup>
    );
  });
}

function RoundsRow({ group, restSeconds }: { group: PlanItem[]; restSeconds: number }): ReactNode {
  const roundCount = Math.max(...group.map(({ sets }) => sets));
  return (
    <ListRow
      icon="repeat"
      tone="accent"
      title={`${getSupersetName(group.length)} · ${formatCount(roundCount, 'round')}`}
      subtitle={`One set of each${restSeconds > 0 ? `, then rest ${formatSeconds(restSeconds)}` : ' in turn'}`}
    />
  );
}
