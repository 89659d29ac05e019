import { getBasicTechnique, listTechniques, type StatLevel } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { useWorld } from '../../theme/WorldProvider';
import { ListGroup, ListRow, Section, StatIcon, Text } from '../../ui';
import { labelOf } from '../../utils/labels';
import { Medal } from './Medal';
import { describeStatSource } from './statText';

export function TechniqueList({ stats }: { stats: StatLevel[] }): ReactNode {
  const { name, description } = getBasicTechnique(useWorld());
  return (
    <>
      <Section title="Known from the start">
        <ListGroup>
          <ListRow icon="flash" title={name} subtitle={description} />
        </ListGroup>
      </Section>
      {stats.map((statLevel) => (
        <StatTechniques key={statLevel.stat} {...statLevel} />
      ))}
    </>
  );
}

function StatTechniques({ stat, level }: StatLevel): ReactNode {
  return (
    <Section title={`${labelOf(stat)} ${level}`} right={<StatIcon stat={stat} />}>
      <Text variant="caption">{describeStatSource(stat)}</Text>
      <ListGroup>
        {listTechniques(useWorld(), stat).map(({ name, description, tier, requiredLevel }) => {
          const isUnlocked = level >= requiredLevel;
          return (
            <ListRow
              key={tier}
              left={<Medal mark={'I'.repeat(tier)} status={isUnlocked ? 'active' : 'locked'} />}
              title={name}
              tone={isUnlocked ? 'text' : 'muted'}
              subtitle={isUnlocked ? description : `Unlocks at ${labelOf(stat)} ${requiredLevel}`}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
