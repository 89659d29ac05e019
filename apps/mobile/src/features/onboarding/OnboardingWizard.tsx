import { DEFAULT_HERO } from '@tokkun/art';
import type { Profile, Weekday } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { completeOnboarding } from '../../actions/completeOnboarding';
import { WorldProvider } from '../../theme/WorldProvider';
import { SignedInAs } from '../auth/SignedInAs';
import { useAction, useCatalog } from '../data';
import { ReadyHeroes } from '../hero/ReadyHeroes';
import { EquipmentChoice } from './EquipmentChoice';
import { LimitsRow, MinutesChoice } from './FitChoices';
import { ExperienceChoice, GoalChoice } from './ProfileChoices';
import { isValidWeek, WeekChoice } from './WeekChoice';
import { Wizard, type WizardStep } from './Wizard';
import { WorldPicker } from './WorldPicker';
import { WorldPreview } from './WorldPreview';

/** The first rank whose outfits tell the worlds' classes apart. */
const PREVIEW_RANK = 'C';

export function OnboardingWizard({ onDone }: { onDone(): void }): ReactNode {
  const [themeId, setThemeId] = useState<string | null>(null);
  const [hero, setHero] = useState(DEFAULT_HERO);
  const [draft, setDraft] = useState<Partial<Profile>>({});
  const [weekdays, setWeekdays] = useState<Weekday[]>([]);
  const complete = useAction(completeOnboarding, onDone);
  const answer =
    <Key extends keyof Profile>(key: Key) =>
    (value: Profile[Key]) =>
      setDraft({ ...draft, [key]: value });
  const { goal, experience, equipment, maxMinutes = null, limits = [] } = draft;

  const steps: WizardStep[] = [
    {
      title: 'Choose your world',
      subtitle: 'It names your ranks, quests and bosses.',
      answered: !!themeId,
      header: <SignedInAs />,
      content: (
        <>
          <ReadyHeroes value={hero} onChange={setHero} />
          <WorldPicker
            hero={{ look: hero.look, rank: PREVIEW_RANK }}
            value={themeId}
            onChange={setThemeId}
          />
        </>
      ),
      summary: themeId && <WorldPreview />,
    },
    {
      title: 'What is your goal?',
      subtitle: 'It sets your reps, rest and cardio.',
      answered: !!goal,
      content: <GoalChoice value={goal} onChange={answer('goal')} />,
    },
    {
      title: 'Where do you start?',
      subtitle: 'Every legend opens at rank E. Your plan meets you where you are.',
      answered: !!experience,
      content: <ExperienceChoice value={experience} onChange={answer('experience')} />,
    },
    {
      title: 'Shape your week',
      subtitle: 'A patch of floor is enough to begin.',
      answered: !!equipment && isValidWeek(weekdays),
      content: (
        <>
          <WeekChoice
            weekdays={weekdays}
            experience={experience ?? 'beginner'}
            onChange={setWeekdays}
          />
          <MinutesChoice value={maxMinutes} onChange={answer('maxMinutes')} />
          <LimitsRow value={limits} onChange={answer('limits')} />
          <EquipmentChoice value={equipment} onChange={answer('equipment')} />
        </>
      ),
    },
  ];

  function finish(): void {
    if (!themeId || !goal || !experience || !equipment) return;
    void complete.run({
      themeId,
      hero,
      weekdays,
      profile: { goal, experience, equipment, maxMinutes, limits, daysPerWeek: weekdays.length },
    });
  }

  return (
    <WorldProvider world={useCatalog().theme(themeId)}>
      <Wizard steps={steps} busy={complete.busy} onFinish={finish} />
    </WorldProvider>
  );
}
