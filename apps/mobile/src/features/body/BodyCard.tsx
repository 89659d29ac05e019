import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { readBodyHeadline } from '../../queries/body/readBody';
import { Card, Icon, Row, Stack, Text } from '../../ui';
import { Loaded, useRead } from '../data';
import { TrendHeadline } from './BodyTrendSection';

/** The link from Progress to the Body screen. */
export function BodyCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <Loaded read={useRead(readBodyHeadline)}>
      {(summary) => (
        <Card onPress={() => navigation.navigate('Body', { kind: summary?.kind ?? 'weight' })}>
          <Row gap="md">
            <Icon name="scale-outline" size={26} tone="accent" />
            <Stack grow>
              {summary ? (
                <TrendHeadline summary={summary} />
              ) : (
                <>
                  <Text variant="strong">Body measurements</Text>
                  <Text variant="caption">Follow your weight, waist and more, if you like.</Text>
                </>
              )}
            </Stack>
            <Icon name="chevron-forward" size={16} tone="muted" />
          </Row>
        </Card>
      )}
    </Loaded>
  );
}
