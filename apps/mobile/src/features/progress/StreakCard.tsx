import type { LocalDate } from '@tokkun/rules';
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

export function StreakCard({ today }: { today: LocalDate }): ReactNode {
  const { capitalTerm } = useTerms();
  const [monthsBack, setMonthsBack] = useState(0);
  const [openDay, setOpenDay] = useState<LocalDate | null>(null);
  const first = moment.utc(today).subtract(monthsBack, 'months').format('YYYY-MM-01');

  return (
    <Card gap="xs">
      <Loaded read={useRead(readMonth, today, first)}>
        {({ streak, bestStreak, firstDay, days }) => (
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
                  disabled={first <= (firstDay ?? today)}
                  onPress={() => setMonthsBack(monthsBack + 1)}
                />
                <Text variant="figure" aria-live="polite" center grow>
                  {formatDate(first, 'MMMM YYYY')}
                </Text>
                <IconButton
                  icon="chevron-forward"
                  label="Next month"
                  disabled={monthsBack === 0}
                  onPress={() => setMonthsBack(monthsBack - 1)}
                />
              </Row>
              <MonthGrid days={days} today={today} onOpen={setOpenDay} />
            </Stack>
            <MarkLegend />
          </>
        )}
      </Loaded>
      {openDay !== null && <DaySheet day={openDay} onClose={() => setOpenDay(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ wide: { marginHorizontal: -space.sm, marginBottom: space.xs } });
