import { WEEKDAYS } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WeekSummary } from '../../queries/game/readWeekSummary';
import { colors, radius, space } from '../../theme/tokens';
import { Row, Stack } from '../../ui';
import { formatCount, formatDate, formatNumber, weekdayName } from '../../utils/format';
import { BATTLE_LIGHTING } from '../boss/Arena';
import { BossImage } from '../boss/BossImage';
import { CardFrame, CardText, type CardProps } from './CardFrame';

export function WeekCard({ week, ...card }: CardProps & { week: WeekSummary }): ReactNode {
  const { fight, sessionCount, setCount, damage, trainedWeekdays } = week;
  const outcome = fight.hp === 0 ? 'Boss defeated' : `${formatNumber(damage)} damage`;
  const markerSize = card.width * 0.08;
  return (
    <CardFrame
      {...card}
      lighting={fight.hp === 0 ? undefined : BATTLE_LIGHTING}
      expression="fierce"
      figure={<BossImage fight={fight} size={card.width * 0.64} />}
      headline={formatCount(sessionCount, 'session')}
      title={`Week of ${formatDate(fight.weekStart, 'D MMMM')}`}
      caption={`${formatCount(setCount, 'set')} · ${outcome}`}
    >
      <Row gap="xs" style={styles.days}>
        {WEEKDAYS.map((weekday) => {
          const isTrained = trainedWeekdays.includes(weekday);
          const backgroundColor = isTrained ? colors.gold : colors.control;
          return (
            <Stack
              key={weekday}
              justify="center"
              style={[styles.marker, { width: markerSize, height: markerSize, backgroundColor }]}
            >
              <CardText size={markerSize / 2} color={isTrained ? colors.onBright : colors.muted}>
                {weekdayName(weekday).charAt(0)}
              </CardText>
            </Stack>
          );
        })}
      </Row>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  days: { marginTop: space.xs },
  marker: { borderRadius: radius.round },
});
