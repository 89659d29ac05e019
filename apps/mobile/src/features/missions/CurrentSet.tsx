import { formatSeconds } from '@tokkun/rules';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import type { MissionSet } from '../../queries/game/readMission';
import { Badge, Row, Stack, Text } from '../../ui';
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
      <DemoVideo exercise={exercise} height={height} />
      <Row gap="sm" wrap>
        <Text variant="heading" role="heading">
          {exercise.name}
        </Text>
        {side && (
          <Badge
            tone="gold"
            icon={side === 'Left' ? 'arrow-back' : 'arrow-forward'}
            label={`${side} side`}
          />
        )}
        <Badge label={formatSeconds(seconds)} />
      </Row>
      <Instructions exercise={exercise} />
    </Stack>
  );
}
