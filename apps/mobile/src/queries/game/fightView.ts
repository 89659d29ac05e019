import {
  fightStatus,
  periodDeadline,
  takeTurn,
  type Fight,
  type FightStatus,
  type Instant,
  type LocalDate,
} from '@tokkun/rules';

import type { Account } from '../../account/account';

/** `weekStart` is what `claimBoss` takes. A past fight stays in the world where it was fought. */
export interface FightView extends Fight {
  status: FightStatus;
  /** The boss's drawing, as SVG path data. */
  art: string | undefined;
  /** The last instant of its Sunday. */
  deadline: Instant;
  /** The boss's taunt while it stands, then the world's word on the victory or the escape. */
  line: string;
}

export function fightView(account: Account, fight: Fight, today: LocalDate): FightView {
  const theme = account.catalog.getState().theme(fight.themeId);
  const status = fightStatus(fight, today);
  const lines = {
    active: [fight.boss.taunt],
    defeated: theme.lines.victory,
    escaped: theme.lines.escape,
  };
  return {
    ...fight,
    // A boss that left the catalog took its drawing along.
    art: theme.drawings[fight.boss.drawing] ?? theme.drawings[theme.emblem],
    status,
    deadline: periodDeadline('weekly', fight.weekStart),
    line: takeTurn(lines[status], fight.turn),
  };
}
