import { useNavigation } from '@react-navigation/native';
import type { ThenAndNow } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup, ListRow, Text } from '../../../ui';
import { formatShortDate } from '../../../utils/format';
import { useCatalog, useUnit } from '../../data';
import { ComparisonRow } from './ComparisonRow';
import { formatReading } from './describeComparison';
import { HeroBanner } from './HeroBanner';

export function ThenAndNowCard({ comparisons, baselines }: ThenAndNow): ReactNode {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const unit = useUnit();
  return (
    <View role="group" aria-label="Then and now">
      <ListGroup>
        <HeroBanner hasChange={comparisons.length > 0} />
        {comparisons.map((comparison, index) => (
          <ComparisonRow key={index} comparison={comparison} />
        ))}
        {baselines.map(({ exerciseId, ...reading }) => (
          <ListRow
            key={exerciseId}
            title={catalog.exercise(exerciseId).name}
            subtitle={`To beat, from ${formatShortDate(reading.day)}`}
            right={
              <Text variant="figure">
                {formatReading({ exerciseId, ...reading }, catalog, unit)}
              </Text>
            }
            onPress={() =>
              navigation.navigate('ExerciseDetail', { exerciseId, section: 'history' })
            }
          />
        ))}
        {comparisons.length + baselines.length === 0 && (
          <ListRow
            title="One workout sets it"
            subtitle="From then on, you’ll see here how far you have come."
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
        )}
      </ListGroup>
    </View>
  );
}
