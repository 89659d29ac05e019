import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import type { GameOutcome } from '../actions/game/creditSession';
import { BossHero } from '../features/boss/BossHero';
import { useAccount } from '../features/data';
import { CastLine } from '../features/hero/CastLine';
import { termOfSession } from '../features/home/useStartSession';
import { DoneButton } from '../features/results/DoneButton';
import { Headline } from '../features/results/Headline';
import { RankUpHero } from '../features/results/RankUpHero';
import { SessionGains } from '../features/results/SessionGains';
import { XpHero } from '../features/results/XpHero';
import type { ScreenProps } from '../navigation/types';
import { useTerms } from '../theme/useTerms';
import { Screen } from '../ui';
import { formatDate } from '../utils/format';

/** The biggest thing that happened takes the stage. */
function highlightOf(game: GameOutcome): { hero: ReactNode; title?: string; line?: string } {
  const { rankUp, fight } = game;
  if (rankUp)
    return { hero: <RankUpHero rankUp={rankUp} />, title: rankUp.name, line: rankUp.line };
  if (game.hpBefore > 0 && fight.status === 'defeated') {
    return {
      hero: <BossHero fight={fight} struck />,
      title: 'Victory',
      line: fight.line ?? undefined,
    };
  }
  return { hero: <XpHero xp={game.xp.total} tone="accent" /> };
}

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactNode {
  const { result } = route.params;
  const sessionTerm = useTerms().splitTerm(termOfSession(result.kind));
  const plainWord = /workout/i.test(result.name) ? undefined : sessionTerm.caption;
  const complete = `${sessionTerm.label} complete`;
  const isToday = result.day === useAccount().today();
  const label = isToday ? result.name : `${result.name} · ${formatDate(result.day, 'ddd D MMM')}`;
  const { hero, title = complete, line } = highlightOf(result.game);
  return (
    <Screen
      hero={hero}
      footer={<DoneButton onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />}
    >
      <Headline label={compact([plainWord, label]).join(' · ')} title={title} line={line} />
      <CastLine reaction={result.game.reaction} />
      <SessionGains result={result} />
    </Screen>
  );
}
