import { isExtraSession, type ListedSession, type WeekPlan } from '@tokkun/rules';
import compact from 'lodash/compact';
import partition from 'lodash/partition';

import { formatCount } from '../../utils/format';

const KIND_LABELS = { workout: null, finisher: 'Optional finisher', mission: 'Optional' };

/** "Optional · 6 min · 37 damage". A defeated boss takes no damage, so none is shown. */
export function describeListedSession(
  { kind, minutes, damage }: ListedSession,
  isBossDefeated = false,
): string {
  const parts = [KIND_LABELS[kind], `${minutes} min`, !isBossDefeated && `${damage} damage`];
  return compact(parts).join(' · ');
}

/** "3 workouts and 2 easy sessions" */
function formatSessionCounts(sessions: readonly ListedSession[]): string {
  const [extras, workouts] = partition(sessions, isExtraSession);
  return compact([
    workouts.length > 0 && formatCount(workouts.length, 'workout'),
    extras.length > 0 && formatCount(extras.length, 'easy session'),
  ]).join(' and ');
}

interface OutlookText {
  title: string;
  /** For the card on Plan and the Boss screen. */
  detail: string;
  /** For Home. Null if Home has nothing to say about the fight. */
  summary: string | null;
}

function describeGoal({ sessions, damageDealt, damageGoal }: WeekPlan): OutlookText {
  if (sessions.length === 0) {
    const detail = `You dealt ${damageDealt} damage. Monday brings a fresh fight.`;
    return { title: 'Goal met', detail, summary: `Goal met. ${detail}` };
  }
  const goal = `Aim for ${damageGoal} damage instead: ${formatSessionCounts(sessions)} to go.`;
  return {
    title: 'Out of reach this week',
    detail: `No need to chase it. ${goal} You keep all the XP, and Monday brings a fresh fight.`,
    summary: `This fight is out of reach, and that’s fine. ${goal}`,
  };
}

export function describeOutlook(plan: WeekPlan): OutlookText {
  const summary = `To win this week: ${formatSessionCounts(plan.sessions)}`;
  switch (plan.outlook) {
    case 'won':
      return {
        title: 'This week’s fight is won',
        detail: 'Nothing extra is needed.',
        summary: null,
      };
    case 'workouts':
      return { title: 'On course to win', detail: 'Your planned workouts are enough.', summary };
    case 'extras':
      return {
        title: 'How to win this week',
        detail:
          'Workouts alone won’t do it, so easy sessions make up the rest. They are optional: skip one, and this list adjusts.',
        summary,
      };
    case 'out-of-reach':
      return describeGoal(plan);
    case 'paused':
      return {
        title: 'This fight can go',
        detail: 'Enjoy your break. There will be a fresh fight when you are back.',
        summary: null,
      };
  }
}
