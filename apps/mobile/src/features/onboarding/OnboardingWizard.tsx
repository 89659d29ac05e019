import { UNRESTRICTED, type Profile } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { completeOnboarding } from '../../actions/completeOnboarding';
import { WorldProvider } from '../../theme/WorldProvider';
import { useAction, useCatalog } from '../data';
import { EquipmentChoice } from './EquipmentChoice';
import { DaysChoice, ExperienceChoice, GoalChoice } from './ProfileChoices';
import { Wizard, type WizardStep } from './Wizard';
import { WorldPicker } from './WorldPicker';
import { WorldPreview } from './WorldPreview';

export function OnboardingWizard({ onDone }: { onDone(): void }): ReactNode {
  const [themeId, setThemeId] = useState<string | null>(null);
  const [draft, setDraft] = useState<Partial<Profile>>({});
  const complete = useAction(completeOnboarding, onDone);
  const answer =
    <Key extends keyof Profile>(key: Key) =>
    (value: Profile[Key]) =>
      setDraft({ ...draft, [key]: value });
  const { goal, experience, equipment, daysPerWeek } = draft;

  const steps: WizardStep[] = [
    {
      title: 'Choose your world',
      subtitle: 'It names your ranks, quests and bosses.',
      answered: !!themeId,
      content: <WorldPicker value={themeId} onChange={setThemeId} />,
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
      answered: !!equipment && !!daysPerWeek,
      content: (
        <>
          <DaysChoice value={daysPerWeek} onChange={answer('daysPerWeek')} />
          <EquipmentChoice value={equipment} onChange={answer('equipment')} />
        </>
      ),
    },
  ];

  function finish(): void {
    if (!themeId || !goal || !experience || !equipment || !daysPerWeek) return;
    void complete.run({
      themeId,
      profile: { ...UNRESTRICTED, goal, experience, equipment, daysPerWeek },
    });
  }

  return (
    <WorldProvider world={useCatalog().theme(themeId)}>
      <Wizard steps={steps} busy={complete.busy} onFinish={finish} />
    </WorldProvider>
  );
}
