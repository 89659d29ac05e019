import type { ComponentType, ReactNode } from 'react';

import type { HomeView } from '../../../queries/game/readHome';
import { AccessPrompt } from './AccessPrompt';
import { MakeUpPrompt, ShortWorkoutPrompt } from './calendarPrompts';
import { GracePrompt } from './GracePrompt';
import { HeroPrompt } from './HeroPrompt';
import type { PromptProps } from './PromptCard';
import { PostWorkoutReminderPrompt, ReminderPrompt } from './ReminderPrompt';
import { RewardsPrompt } from './RewardsPrompt';

/** Highest priority first. A source is mounted only if all those before it have nothing to show. */
const PROMPT_SOURCES: readonly ComponentType<PromptProps>[] = [
  AccessPrompt,
  GracePrompt,
  PostWorkoutReminderPrompt,
  RewardsPrompt,
  ShortWorkoutPrompt,
  MakeUpPrompt,
  HeroPrompt,
  ReminderPrompt,
];

/** Shows at most one prompt. */
export function HomePrompt({ home }: { home: HomeView }): ReactNode {
  return PROMPT_SOURCES.reduceRight<ReactNode>(
    (fallback, Source) => <Source home={home} fallback={fallback} />,
    null,
  );
}
