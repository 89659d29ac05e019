import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { readWeekSummary } from '../../queries/game/readWeekSummary';
import { ListGroup, ListRow } from '../../ui';
import { useRead } from '../data';
import { ShareButton } from '../sharing/ShareButton';

interface BossLinksProps {
  weekStart: LocalDate;
  hasPastFights: boolean;
}

export function BossLinks({ weekStart, hasPastFights }: BossLinksProps): ReactNode {
  const navigation = useNavigation();
  const week = useRead(readWeekSummary, weekStart).data;
  return (
    <ListGroup>
      <ListRow
        icon="skull-outline"
        title="Bestiary"
        subtitle="Every boss you have met"
        onPress={() => navigation.navigate('Bestiary')}
      />
      {hasPastFights && (
        <ListRow
          icon="time-outline"
          title="Past fights"
          onPress={() => navigation.navigate('PastFights')}
        />
      )}
      {week?.fight.hp === 0 && (
        <ShareButton variant="row" subject={{ kind: 'victory', fight: week.fight }} />
      )}
      {week && week.sessionCount > 0 && (
        <ShareButton variant="row" subject={{ kind: 'week', week }} />
      )}
    </ListGroup>
  );
}
