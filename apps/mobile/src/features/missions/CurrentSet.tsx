import { formatSeconds } from '@tokkun/rules';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import type { MissionSet } from '../../queries/game/readMission';
import { IconButton, Row, Stack, Text } from '../../ui';
import { DemoVideo } from '../library';
import { Instructions } from '../library/Instructions';
import type { Player } from './usePlayback';

const VIDEO_SHARE = 0.36;

export function CurrentSet({ set, player }: { set: MissionSet; player: Player }): ReactNode {
  const { exercise, side, seconds } = set;
  const height = Math.round(useWindowDimensions().height * VIDEO_SHARE);
  const cue = player.phase === 'work' ? 'Go' : `Get ready: ${exercise.name} ${side ?? ''}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(cue), [cue]);

  return (
    <Stack gap="md">
      <Row>
        <Stack grow>
          <Text variant="heading" role="heading">
            {exercise.name}
          </Text>
          <Text variant="figure" tone={side ? 'gold' : 'muted'}>
            {side && `${side} side · `}
            {formatSeconds(seconds)}
          </Text>
        </Stack>
        {player.skipCount > 0 && (
          <IconButton
            icon="arrow-undo-outline"
            label="Undo skip"
            tone="accent"
            onPress={player.undoSkip}
          />
        )}
      </Row>
      {/* It plays on through a pause, which is when people study it. */}
      <DemoVideo exercise={exercise} height={height} />

      <Instructions exercise={exercise} />
    </Stack>
  );
}
