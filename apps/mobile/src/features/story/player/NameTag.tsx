import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { space } from '../../../theme/tokens';
import { useTone } from '../../../theme/useTone';
import { Row, Text } from '../../../ui';
import type { Frame } from '../buildFrames';
import { SPEAKER_TONES } from '../sceneText';

export function NameTag({ name, kind }: NonNullable<Frame['speaker']>): ReactNode {
  const color = useTone(SPEAKER_TONES[kind]);
  return (
    <Row aria-hidden align="stretch" style={styles.tag}>
      <Text
        variant="figure"
        tone="onBright"
        numberOfLines={1}
        style={[styles.name, { backgroundColor: color }]}
      >
        {name}
      </Text>
      <View style={styles.tail}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 24 30"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path d="M0 0H13L1 30H0Z M18 0H23L11 30H6Z" fill={color} />
        </Svg>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { zIndex: 1, marginBottom: -space.md, marginHorizontal: space.md, pointerEvents: 'none' },
  name: { flexShrink: 1, paddingVertical: space.xs, paddingLeft: space.lg, paddingRight: space.md },
  tail: { width: 24, marginLeft: -1 },
});
