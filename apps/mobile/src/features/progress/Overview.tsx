import { getMonthRange, localDateOf, type LocalDate } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { readOverview } from '../../queries/progress/overview';
import { readThenAndNow } from '../../queries/progress/thenAndNow';
import { BelowFold, Card, Text } from '../../ui';
import { BodyCard } from '../body/BodyCard';
import { Loaded, useClock, useRead, useSettings } from '../data';
import { MonthRecapCard } from './MonthRecapCard';
import { MusclesCard } from './MusclesCard';
import { StreakCard } from './StreakCard';
import { ThenAndNowCard } from './thenAndNow/ThenAndNowCard';
import { TotalsGrid } from './TotalsGrid';
import { TrainingWeeks } from './TrainingWeeks';
import { WeeklyXpCard } from './WeeklyXpCard';

export function Overview(): ReactNode {
  const today = useClock(localDateOf);
  const { isBodyShown } = useSettings();
  const thenAndNow = useRead(readThenAndNow, isBodyShown);
  return (
    <Loaded read={useRead(readOverview, today)}>
      {({ weeks, totals }) => (
        <>
          <Loaded read={thenAndNow}>{(view) => <ThenAndNowCard {...view} />}</Loaded>
          <WeeklyXpCard weeks={weeks} />
          <BelowFold>
            <MonthCards today={today} />
            {isBodyShown && <BodyCard />}
            <TrainingWeeks today={today} />
            <MusclesCard today={today} />
            {totals.setCount > 0 && (
              <Card role="group" aria-label="All time">
                <Text variant="label" role="heading">
                  All time
                </Text>
                <TotalsGrid totals={totals} />
              </Card>
            )}
          </BelowFold>
        </>
      )}
    </Loaded>
  );
}

/** The calendar and the recap, which show the same month. */
function MonthCards({ today }: { today: LocalDate }): ReactNode {
  const [currentMonth] = getMonthRange(today);
  const [pastMonth, setPastMonth] = useState<LocalDate | null>(null);
  const month = pastMonth ?? currentMonth;
  const selectMonth = (selected: LocalDate): void =>
    setPastMonth(selected < currentMonth ? selected : null);
  return (
    <>
      <StreakCard today={today} month={month} onSelectMonth={selectMonth} />
      <MonthRecapCard month={month} onSelectMonth={selectMonth} />
    </>
  );
}
