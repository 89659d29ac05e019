import { getLevelProgress } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CharacterView } from '../../queries/game/characterView';
import { space } from '../../theme/tokens';
import { ProgressBar, Ring, Row, Stack, Text } from '../../ui';

/** The text shares the width with the hero, so it has little room to grow. */
const MAX_FONT_SCALE = 1.1;
const MAX_LARGE_NAME_LENGTH = 8;

export function Nameplate({ character }: { character: CharacterView }): ReactNode {
  const { hero, rank, classTitle, rankName, title } = character;
  const { level, xpToGo, fraction } = getLevelProgress(character.xpTotal);
  return (
    <>
      <Row gap="sm" style={styles.standing}>
        <View accessible role="img" aria-label={`Rank ${rank}`}>
          <Ring size={50} width={4} fraction={character.fraction}>
            <Text variant="heading" allowFontScaling={false}>
              {rank}
            </Text>
          </Ring>
        </View>
        <Stack>
          <Text variant="label" tone="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {classTitle}
          </Text>
          <Text variant="figure" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Level {level}
          </Text>
          <ProgressBar
            label={`${xpToGo} XP to level ${level + 1}`}
            fraction={fraction}
            height={3}
          />
        </Stack>
      </Row>
      <Text
        variant={hero.name.length > MAX_LARGE_NAME_LENGTH ? 'figure' : 'title'}
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {hero.name}
      </Text>
      <Text variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {rankName}
      </Text>
      {title && (
        <Text variant="caption" tone="gold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ standing: { marginBottom: space.sm } });
