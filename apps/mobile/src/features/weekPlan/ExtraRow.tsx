import type { ListedSession } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fonts, space } from '../../theme/tokens';
import { Icon, Stack, Text, Touchable } from '../../ui';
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

/** Extras that follow a session which is still due. One line each keeps Home's boss in view. */
export function QueuedExtras({ sessions }: { sessions: readonly ListedSession[] }): ReactNode {
  if (sessions.length === 0) return null;
  return (
    <Stack gap="xs">
      {sessions.map(({ name, minutes, damage }, index) => (
        <Text key={index} variant="caption">
          <Text variant="caption" tone="text" style={styles.name}>
            Then: {name}
          </Text>{' '}
          (optional) · {minutes} min · {damage} damage
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { fontFamily: fonts.strong },
});
