import { useNavigation } from '@react-navigation/native';
import type { Forecast } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { useTerms } from '../../theme/useTerms';
import { Button, Card, Stack, Text } from '../../ui';
import { forecastText } from './forecastText';

export function ForecastCard({ forecast }: { forecast: Forecast }): ReactNode {
  const navigation = useNavigation();
  const { capitalTerm } = useTerms();
  const { title, message } = forecastText(forecast);
  return (
    <Card tone={forecast.outlook === 'out-of-reach' ? undefined : 'accent'}>
      <Stack gap="xs">
        <Text variant="figure" role="heading">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
      </Stack>
      <Button
        label={capitalTerm('missions')}
        icon="leaf"
        variant={forecast.missionsToday > 0 ? 'primary' : 'secondary'}
        small
        onPress={() => navigation.navigate('Missions')}
      />
    </Card>
  );
}
