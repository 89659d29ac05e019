import type { ReactNode } from 'react';

import { useAccess, useRead } from '../features/data';
import { DeleteSessionButton } from '../features/history/DeleteSessionButton';
import { MissingSession } from '../features/history/MissingSession';
import { SessionSummary } from '../features/history/SessionSummary';
import { useStartSession } from '../features/home/useStartSession';
import { SaveAsRoutineButton } from '../features/routines/SaveAsRoutineButton';
import type { ScreenProps } from '../navigation/types';
import { readSessionDetail } from '../queries/progress/history';
import { Button, Header, Row, Screen } from '../ui';

export function SessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactNode {
  const { sessionId } = route.params;
  const read = useRead(readSessionDetail, sessionId);
  const start = useStartSession();
  const subscribed = useAccess() === 'active';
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
          <Button
            label="Repeat"
            icon={subscribed ? 'repeat' : 'lock-closed'}
            grow
            busy={start.busy}
            onPress={() => start.run({ kind: 'repeat', sessionId })}
          />
        </Row>
      }
    >
      <SessionSummary session={session} />
      <SaveAsRoutineButton sessionId={sessionId} />
    </Screen>
  );
}
