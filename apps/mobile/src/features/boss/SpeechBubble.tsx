import { isEnraged } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FightView } from '../../queries/game/fightView';
import { colors, radius, space } from '../../theme/tokens';
import { Text } from '../../ui';

function getCaption(fight: FightView): string | null {
  if (fight.hp === 0) return 'Last words';
  return isEnraged(fight) ? 'Enraged' : null;
}

/** The boss's words, with a tail that points up. */
export function SpeechBubble({ fight }: { fight: FightView }): ReactNode {
  if (!fight.quote) return null;
  const caption = getCaption(fight);
  const fill = { backgroundColor: isEnraged(fight) ? colors.danger : colors.text };
  return (
    <View accessible style={[styles.bubble, fill]}>
      <View style={[styles.tail, fill]} />
      {caption && (
        <Text variant="label" tone="onBright" center>
          {caption}
        </Text>
      )}
      <Text variant="figure" tone="onBright" center>
        “{fight.quote}”
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.xl,
  },
  tail: {
    position: 'absolute',
    top: -8,
    left: '46%',
    width: 18,
    height: 18,
    transform: [{ rotate: '45deg' }],
  },
});
