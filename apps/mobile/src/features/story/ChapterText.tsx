import type { Chapter } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { fonts, space } from '../../theme/tokens';
import { useWorld } from '../../theme/WorldProvider';
import { Stack, Text } from '../../ui';

export function ChapterText({ chapter }: { chapter: Chapter }): ReactNode {
  return (
    <Stack gap="lg" style={styles.page}>
      <Text variant="title" center>
        {chapter.title}
      </Text>
      <Ornament />
      {chapter.text.split('\n\n').map((paragraph, index) => (
        <Text key={index} variant="prose" style={[styles.paragraph, index === 0 && styles.opening]}>
          {paragraph}
        </Text>
      ))}
      <Ornament />
    </Stack>
  );
}

function Ornament(): ReactNode {
  const { scenery, palette } = useWorld();
  return (
    <Svg aria-hidden width={180} height={18} viewBox="-55 -1 120 12" style={styles.ornament}>
      <Path d="M-55 5L-6 4.4V5.6Z M65 5L16 4.4V5.6Z" fill={palette.accent} opacity={0.6} />
      <Path d={scenery.particle} fill={palette.accent} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  paragraph: { lineHeight: 27 },
  opening: { fontFamily: fonts.strong },
  ornament: { alignSelf: 'center' },
});
