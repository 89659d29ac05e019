import type { Reaction } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../theme/tokens';
import { useWorld } from '../../theme/WorldProvider';
import { CastFace, Row, Stack, Text } from '../../ui';

const FACE_SIZE = 52;

/** The mentor or the rival, with their line in a speech bubble. */
export function CastLine({ reaction }: { reaction: Reaction | null }): ReactNode {
  const speaker = useWorld().cast?.find(({ id }) => id === reaction?.speaker);
  if (!reaction || !speaker) return null;
  return (
    <Row accessible role="group" aria-label={`${speaker.name}: ${reaction.text}`} gap="sm">
      <CastFace castId={speaker.id} expression={reaction.expression} size={FACE_SIZE} />
      <Stack grow justify="center" style={styles.bubble}>
        <Text>
          <Text variant="strong" tone="accent">
            {speaker.name}
          </Text>{' '}
          {reaction.text}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minHeight: FACE_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.raised,
  },
});
