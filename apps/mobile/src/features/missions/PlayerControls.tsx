import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MissionSet } from '../../queries/game/readMission';
import { fonts } from '../../theme/tokens';
import { Button, Card, Ring, Row, Text } from '../../ui';
import type { Player } from './usePlayback';

const DIAL_SHARE = 0.16;
const PHASES = {
  ready: { word: 'Get ready', tone: 'gold' },
  work: { word: 'Go', tone: 'accent' },
} as const;

function nameOf({ exercise, side }: MissionSet): string {
  return side ? `${exercise.name}, ${side.toLowerCase()} side` : exercise.name;
}

export function PlayerControls({ player, next }: { player: Player; next?: MissionSet }): ReactNode {
  const size = Math.min(132, Math.round(useWindowDimensions().height * DIAL_SHARE));
  const { secondsLeft, seconds, paused } = player;
  const { word, tone } = PHASES[player.phase];
  return (
    <Card gap="sm" padding="sm">
      <Row gap="sm">
        <Button
          label={paused ? 'Resume' : 'Pause'}
          variant={paused ? 'primary' : 'secondary'}
          small
          grow
          onPress={paused ? player.resume : player.pause}
        />
        <View accessible role="timer">
          <Ring size={size} fraction={secondsLeft / seconds} tone={paused ? 'muted' : tone}>
            <Text
              allowFontScaling={false}
              style={[styles.seconds, { fontSize: size * 0.38, lineHeight: size * 0.42 }]}
            >
              {secondsLeft}
            </Text>
            <Text variant="caption" tone={paused ? 'muted' : tone} allowFontScaling={false}>
              {paused ? 'Paused' : word}
            </Text>
          </Ring>
        </View>
        <Button label="Skip" variant="secondary" small grow onPress={player.skip} />
      </Row>
      <Text tone="muted" center numberOfLines={1}>
        {next ? `Next: ${nameOf(next)}` : 'This is the last set'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ seconds: { fontFamily: fonts.display } });
