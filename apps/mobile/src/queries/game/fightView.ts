import {
  fightStatus,
  getBossQuote,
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
  /** The last instant of its Sunday. */
  deadline: Instant;
  /** The boss's taunt, rage or last words. */
  quote: string | null;
  /** The world's narration of the victory or the escape. Null while the fight is active. */
  line: string | null;
}

export function fightView(account: Account, fight: Fight, today: LocalDate): FightView {
  const theme = account.catalog.getState().theme(fight.themeId);
  const status = fightStatus(fight, today);
  const lines = {
    defeated: theme.lines.victory,
    escaped: theme.lines.escape,
  };
  return {
    ...fight,
    status,
    deadline: periodDeadline('weekly', fight.weekStart),
    quote: getBossQuote(theme, fight),
    line: status === 'active' ? null : takeTurn(lines[status], fight.turn),
  };
}
