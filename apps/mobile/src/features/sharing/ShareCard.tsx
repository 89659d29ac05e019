import { formatRecord, type Fight, type NewRecord } from '@tokkun/rules';
import type { ReactNode } from 'react';

import type { RankUp } from '../../actions/game/growth';
import type { WeekSummary } from '../../queries/game/readWeekSummary';
import { useWorld } from '../../theme/WorldProvider';
import { formatNumber } from '../../utils/format';
import { VICTORY_LIGHTING } from '../boss/Arena';
import { BossImage } from '../boss/BossImage';
import { useCatalog, useUnit } from '../data';
import { CardFrame, type CardProps } from './CardFrame';
import { WeekCard } from './WeekCard';

export type ShareSubject =
  | { kind: 'rankUp'; rankUp: RankUp }
  | { kind: 'victory'; fight: Fight }
  | { kind: 'record'; record: NewRecord }
  | { kind: 'week'; week: WeekSummary };

export function ShareCard({ subject, ...card }: CardProps & { subject: ShareSubject }): ReactNode {
  switch (subject.kind) {
    case 'rankUp':
      return <RankUpCard {...card} rankUp={subject.rankUp} />;
    case 'victory':
      return <VictoryCard {...card} fight={subject.fight} />;
    case 'record':
      return <RecordCard {...card} record={subject.record} />;
    case 'week':
      return <WeekCard {...card} week={subject.week} />;
  }
}

function RankUpCard({ hero, width, rankUp }: CardProps & { rankUp: RankUp }): ReactNode {
  return (
    <CardFrame
      hero={{ ...hero, rank: rankUp.to }}
      width={width}
      expression="fierce"
      headline={`Rank ${rankUp.to}`}
      title={rankUp.name}
      caption={`Up from rank ${rankUp.from} in ${useWorld().name}`}
    />
  );
}

function VictoryCard({ fight, ...card }: CardProps & { fight: Fight }): ReactNode {
  return (
    <CardFrame
      {...card}
      lighting={VICTORY_LIGHTING}
      expression="happy"
      figure={<BossImage fight={fight} size={card.width * 0.68} />}
      headline="Victory"
      title={fight.boss.name}
      caption={`Rank ${fight.rank} boss · ${formatNumber(fight.maxHp)} HP · Defeated`}
    />
  );
}

function RecordCard({ record, ...card }: CardProps & { record: NewRecord }): ReactNode {
  const { exerciseId, kind, value, previous } = record;
  const unit = useUnit();
  return (
    <CardFrame
      {...card}
      expression="shouting"
      headline={formatRecord(kind, value, unit)}
      title={useCatalog().exercise(exerciseId).name}
      caption={
        previous === null
          ? 'First record'
          : `New record · was ${formatRecord(kind, previous, unit)}`
      }
    />
  );
}
