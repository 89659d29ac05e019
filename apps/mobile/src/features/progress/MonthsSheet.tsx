import type { LocalDate } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { readMonthsPage } from '../../queries/progress/months';
import { ListGroup, ListRow, Sheet } from '../../ui';
import { formatCount, formatDate } from '../../utils/format';
import { PagedCards } from '../character/PagedCards';
import { usePagedRead } from '../data';

interface MonthsSheetProps {
  onSelect(month: LocalDate): void;
  onClose(): void;
}

export function MonthsSheet({ onSelect, onClose }: MonthsSheetProps): ReactNode {
  const read = usePagedRead(readMonthsPage);
  return (
    <Sheet title="All months" ownScroll onClose={onClose}>
      <PagedCards
        read={read}
        keyExtractor={({ month }) => month}
        renderItem={({ item: { month, workouts, setCount } }) => (
          <ListGroup>
            <ListRow
              title={formatDate(month, 'MMMM YYYY')}
              subtitle={`${formatCount(workouts, 'workout')} · ${formatCount(setCount, 'set')}`}
              onPress={() => {
                onClose();
                onSelect(month);
              }}
            />
          </ListGroup>
        )}
      />
    </Sheet>
  );
}
