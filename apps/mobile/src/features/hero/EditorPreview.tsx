import type { Rank } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { HeroDraft } from '../../actions/game/changeHero';
import { colors, radius, space, withAlpha } from '../../theme/tokens';
import { AnimatedHero, Icon, Text, Touchable } from '../../ui';
import { HeroStage } from './HeroStage';

/** The header, the tabs, a row of options and the buttons. The preview takes most of the rest. */
const CONTROLS_HEIGHT = 300;
const PREVIEW_SHARE = 0.58;

interface EditorPreviewProps {
  draft: HeroDraft;
  rank: Rank;
  onRename(): void;
}

export function EditorPreview({ draft, rank, onRename }: EditorPreviewProps): ReactNode {
  const height = Math.round((useWindowDimensions().height - CONTROLS_HEIGHT) * PREVIEW_SHARE);
  return (
    <HeroStage
      rank={rank}
      figure={<AnimatedHero hero={{ ...draft, rank }} width={height} />}
      fadeHeight={height / 5}
      style={{ height }}
    >
      <Touchable aria-label={`Rename ${draft.name}`} onPress={onRename} style={styles.nameTag}>
        <Text variant="figure">{draft.name}</Text>
        <Icon name="pencil" size={16} tone="accent" />
      </Touchable>
    </HeroStage>
  );
}

const styles = StyleSheet.create({
  nameTag: {
    position: 'absolute',
    left: space.lg,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: withAlpha(colors.card, 0.92),
  },
});
