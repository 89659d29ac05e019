import type { World } from '@tokkun/contract';

import type { FightView } from '../../queries/game/fightView';
import { colors } from '../../theme/tokens';
import { useCatalog } from '../data';

interface Arena {
  world: World;
  palette: { accent: string; glow: string };
}

/** A boss turns its world's sky red, and the world gets its own colours back when the boss falls. */
export function useArena({ themeId, status }: FightView): Arena {
  const world = useCatalog().theme(themeId);
  const palettes = {
    active: { accent: colors.danger, glow: colors.bossGlow },
    defeated: world.palette,
    escaped: { accent: colors.muted, glow: colors.control },
  };
  return { world, palette: palettes[status] };
}
