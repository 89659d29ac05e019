import type { LocalDate } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { readMonthRecap, type MonthRecap } from '../../queries/progress/months';
import { Button, Card, Icon, Row, Stack, Text, type IconName } from '../../ui';
import { formatCount, formatDate } from '../../utils/format';
import { Loaded, useCatalog, useRead } from '../data';
import { MonthsSheet } from './MonthsSheet';
import { TotalsGrid } from './TotalsGrid';

interface MonthRecapCardProps {
  month: LocalDate;
  onSelectMonth(month: LocalDate): void;
}

/** A month without a workout shows the last one that has any. */
export function MonthRecapCard({ month, onSelectMonth }: MonthRecapCardProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Loaded read={useRead(readMonthRecap, month)}>
      {(recap) =>
        recap && (
          <Card role="group" aria-label="Month recap">
            <Text variant="label" role="heading">
              Recap · {formatDate(recap.month, 'MMMM YYYY')}
            </Text>
            <TotalsGrid totals={recap} />
            <Highlights recap={recap} />
            <Button
              label="All months"
              variant="secondary"
              small
              onPress={() => setIsChoosing(true)}
            />
            {isChoosing && (
              <MonthsSheet onSelect={onSelectMonth} onClose={() => setIsChoosing(false)} />
            )}
          </Card>
        )
      }
    </Loaded>
  );
}

function Highlights({
  recap: { recordCount, mostTrained, previous },
}: {
  recap: MonthRecap;
}): ReactNode {
  const catalog = useCatalog();
  return (
    <Stack gap="xs">
      {recordCount > 0 && (
        <Highlight icon="trophy-outline">
          {formatCount(recordCount, 'record still stands', 'records still stand')}
        </Highlight>
      )}
      {mostTrained && (
        <Highlight icon="barbell-outline">
          Most trained: {catalog.exercise(mostTrained.exerciseId).name},{' '}
          {formatCount(mostTrained.sets, 'set')}
        </Highlight>
      )}
      {previous && (
        <Highlight icon="calendar-outline">
          {formatDate(previous.month, 'MMMM YYYY')} had {formatCount(previous.workouts, 'workout')}
        </Highlight>
      )}
    </Stack>
  );
}

function Highlight({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} tone="accent" />
      <Text grow>{children}</Text>
    </Row>
  );
}
