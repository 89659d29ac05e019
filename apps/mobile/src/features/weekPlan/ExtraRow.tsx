import type { ListedSession } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { Icon, Row, Stack, Text, Touchable } from '../../ui';
import { useAccess } from '../data';
import { useStartSession } from '../home/useStartSession';
import { describeListedSession } from './weekPlanText';

interface ExtraRowProps {
  session: ListedSession;
  isBossDefeated?: boolean;
}

/** A finisher or mission that starts with one tap. */
export function ExtraRow({ session, isBossDefeated }: ExtraRowProps): ReactNode {
  const start = useStartSession();
  const isSubscribed = useAccess() === 'active';
  return (
    <Touchable
      accessibilityHint="Starts this session"
      onPress={() => start.run({ kind: 'mission', missionId: session.id })}
      style={styles.row}
    >
      <Stack grow>
        <Text variant="figure">{session.name}</Text>
        <Text variant="caption">{describeListedSession(session, isBossDefeated)}</Text>
      </Stack>
      {isSubscribed ? (
        <Icon name="play-circle" size={44} tone="accent" />
      ) : (
        <Icon name="lock-closed" tone="gold" />
      )}
    </Touchable>
  );
}

/** An extra that follows a workout which is still due, and so is not started from here. */
export function QueuedExtraRow({ session }: { session: ListedSession }): ReactNode {
  return (
    <Row accessible gap="sm">
      <Icon name="leaf-outline" tone="accent" />
      <Stack grow>
        <Text variant="strong">Then: {session.name}</Text>
        <Text variant="caption">{describeListedSession(session)}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
