import { addDays, WEEKDAYS } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { BossEntrance } from '../features/newWeek/BossEntrance';
import { LastOutcome, OutcomeStage } from '../features/newWeek/LastOutcome';
import { ShareButton } from '../features/sharing/ShareButton';
import type { ScreenProps } from '../navigation/types';
import { readWeekSummary } from '../queries/game/readWeekSummary';
import { Button, DoubleTapGuard, Row, Screen } from '../ui';

/** The outcome of the last fight, and then the entrance of this week's boss. */
export function NewWeekScreen({ navigation, route }: ScreenProps<'NewWeek'>): ReactNode {
  const { fight, previousWeekStart } = route.params;
  const [isOutcomeSeen, setIsOutcomeSeen] = useState(false);
  const read = useRead(readWeekSummary, previousWeekStart);
  if (isOutcomeSeen) return <BossEntrance fight={fight} onDone={() => navigation.goBack()} />;

  const week = read.data;
  const isLastWeek = addDays(previousWeekStart, WEEKDAYS.length) === fight.weekStart;
  return (
    <Screen
      hasBackdrop={false}
      hero={week && <OutcomeStage fight={week.fight} />}
      footer={
        <DoubleTapGuard>
          <Row gap="sm">
            {week && week.sessionCount > 0 && <ShareButton subject={{ kind: 'week', week }} />}
            <Button label="Meet the new boss" grow onPress={() => setIsOutcomeSeen(true)} />
          </Row>
        </DoubleTapGuard>
      }
    >
      <Loaded read={read}>
        {() =>
          week && <LastOutcome week={week} label={isLastWeek ? 'Last week' : 'Your last fight'} />
        }
      </Loaded>
    </Screen>
  );
}
