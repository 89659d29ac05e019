import type { ReactNode } from 'react';

import { useRead } from '../features/data';
import { DeleteSessionButton } from '../features/history/DeleteSessionButton';
import { MissingSession } from '../features/history/MissingSession';
import { SessionSummary } from '../features/history/SessionSummary';
import type { ScreenProps } from '../navigation/types';
import { readSessionDetail } from '../queries/progress/history';
import { Button, Header, Row, Screen } from '../ui';

export function SessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactNode {
  const { sessionId } = route.params;
  const read = useRead(readSessionDetail, sessionId);
  const session = read.data;
  if (!session) return <MissingSession read={read} />;

  return (
    <Screen
      header={
        <Header
          title={session.name}
          right={<DeleteSessionButton workout={session} onDeleted={navigation.goBack} />}
        />
      }
      footer={
        <Row gap="sm">
          <Button
            label="Edit"
            icon="create-outline"
            variant="secondary"
            grow
            onPress={() => navigation.navigate('EditSession', { sessionId })}
          />
        </Row>
      }
    >
      <SessionSummary session={session} />
    </Screen>
  );
}
