import { isExtraSession, type ListedSession, type LocalDate, type WeekPlan } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, space } from '../../theme/tokens';
import { Card, Icon, Row, Stack, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { useAccount } from '../data';
import { MissionsButton } from '../missions/MissionsButton';
import { describeListedSession, describeOutlook } from './weekPlanText';

interface WeekPlanCardProps {
  plan: WeekPlan;
  hasMissionsButton?: boolean;
}

export function WeekPlanCard({ plan, hasMissionsButton }: WeekPlanCardProps): ReactNode {
  const { title, detail } = describeOutlook(plan);
  return (
    <Card role="group" aria-label={title}>
      <Stack gap="xs">
        <Text variant="figure" role="heading">
          {title}
        </Text>
        <Text tone="muted">{detail}</Text>
      </Stack>
      {plan.outlook !== 'won' &&
        Object.entries(groupBy(plan.sessions, 'date')).map(([date, sessions]) => (
          <DayRow key={date} date={date} sessions={sessions} />
        ))}
      {hasMissionsButton && <MissionsButton />}
    </Card>
  );
}

function DayRow({ date, sessions }: { date: LocalDate; sessions: ListedSession[] }): ReactNode {
  const isToday = date === useAccount().today();
  return (
    <Row accessible gap="md" align="flex-start" style={styles.day}>
      <Text variant="strong" tone={isToday ? 'accent' : 'muted'} style={styles.date}>
        {isToday ? 'Today' : formatDate(date, 'ddd')}
      </Text>
      <Stack gap="sm" grow>
        {sessions.map((session, index) => (
          <Row key={index} gap="sm">
            <Stack grow>
              <Text variant="strong">{session.name}</Text>
              <Text variant="caption">{describeListedSession(session)}</Text>
            </Stack>
            <Icon name={isExtraSession(session) ? 'leaf-outline' : 'barbell'} tone="muted" />
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  date: { minWidth: 48 },
});
