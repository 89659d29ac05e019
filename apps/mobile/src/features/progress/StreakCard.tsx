import { getMonthRange, type LocalDate } from '@tokkun/rules';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { readMonth } from '../../queries/progress/overview';
import { space } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import { Badge, Card, IconButton, Row, Stack, Text } from '../../ui';
import { formatDate, formatNumber } from '../../utils/format';
import { Loaded, useRead } from '../data';
import { DaySheet } from '../history/DaySheet';
import { MarkLegend } from './DayMarker';
import { MonthGrid } from './MonthGrid';

interface StreakCardProps {
  today: LocalDate;
  /** Its first day. */
  month: LocalDate;
  onSelectMonth(month: LocalDate): void;
}

export function StreakCard({ today, month, onSelectMonth }: StreakCardProps): ReactNode {
  const { capitalTerm } = useTerms();
  const [openDay, setOpenDay] = useState<LocalDate | null>(null);
  const shiftMonth = (count: number): void =>
    onSelectMonth(moment.utc(month).add(count, 'months').format('YYYY-MM-DD'));

  return (
    <Card gap="xs">
      <Loaded read={useRead(readMonth, today, month)}>
        {({ streak, bestStreak, firstDay, firstWorkoutDay, days, importedDays }) => (
          <>
            <Row gap="sm" wrap>
              <Text variant="label" role="heading" grow>
                {capitalTerm('streak')}
              </Text>
              <Badge
                icon="flame"
                tone={streak > 0 ? 'flame' : 'muted'}
                label={streak > 0 ? `${formatNumber(streak)}-day streak` : 'No streak now'}
              />
              {bestStreak > 0 && (
                <Badge icon="trophy" tone="gold" label={`Best: ${formatNumber(bestStreak)}`} />
              )}
            </Row>
            <Stack style={styles.wide}>
              <Row>
                <IconButton
                  icon="chevron-back"
                  label="Previous month"
                  disabled={[firstDay, firstWorkoutDay].every((day) => month <= (day ?? today))}
                  onPress={() => shiftMonth(-1)}
                />
                <Text variant="figure" aria-live="polite" center grow>
                  {formatDate(month, 'MMMM YYYY')}
                </Text>
                <IconButton
                  icon="chevron-forward"
                  label="Next month"
                  disabled={today <= getMonthRange(month)[1]}
                  onPress={() => shiftMonth(1)}
                />
              </Row>
              <MonthGrid
                days={days}
                importedDays={importedDays}
                today={today}
                onOpen={setOpenDay}
              />
            </Stack>
            <MarkLegend hasImports={importedDays.length > 0} />
          </>
        )}
      </Loaded>
      {openDay !== null && <DaySheet day={openDay} onClose={() => setOpenDay(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ wide: { marginHorizontal: -space.sm, marginBottom: space.xs } });
