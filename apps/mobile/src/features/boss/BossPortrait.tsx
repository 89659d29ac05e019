import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FightView } from '../../queries/game/fightView';
import { colors, radius } from '../../theme/tokens';
import { Drawing, Scene } from '../../ui';
import { FallenBoss } from './FallenBoss';
import { Recoil } from './Recoil';
import { useArena } from './useArena';

const SIZE = 76;
const FIGURE_SIZE = 58;

export function BossPortrait({ fight, struck }: { fight: FightView; struck?: boolean }): ReactNode {
  const arena = useArena(fight);
  const figure =
    fight.status === 'defeated' ? (
      <FallenBoss art={fight.art} size={FIGURE_SIZE} />
    ) : (
      <Drawing path={fight.art} size={FIGURE_SIZE} color={arena.palette.accent} />
    );
  return (
    <Scene
      {...arena}
      sealSize={SIZE + 16}
      figure={struck ? <Recoil size={FIGURE_SIZE}>{figure}</Recoil> : figure}
      style={styles.portrait}
    />
  );
}

const styles = StyleSheet.create({
  portrait: { width: SIZE, height: SIZE, borderRadius: radius.md, backgroundColor: colors.page },
});
