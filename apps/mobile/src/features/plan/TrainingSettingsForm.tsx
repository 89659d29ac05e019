import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { Profile } from '@tokkun/rules';
import isEqual from 'lodash/isEqual';
import { useEffect, useState, type ReactNode } from 'react';

import { changeTrainingSettings } from '../../actions/plan';
import { useTerms } from '../../theme/useTerms';
import { Button, ConfirmSheet, Header, Screen, Section } from '../../ui';
import { DiscardSheet } from '../../ui/DiscardSheet';
import { useAction } from '../data';
import { EquipmentChoice } from '../onboarding/EquipmentChoice';
import { DaysChoice, ExperienceChoice, GoalChoice } from '../onboarding/ProfileChoices';

export function TrainingSettingsForm({ profile }: { profile: Profile }): ReactNode {
  const navigation = useNavigation();
  const { term } = useTerms();
  const [draft, setDraft] = useState(profile);
  const [stage, setStage] = useState<'editing' | 'confirming' | 'saved'>('editing');
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const save = useAction(changeTrainingSettings, () => setStage('saved'));
  const edit = (change: Partial<Profile>): void => setDraft({ ...draft, ...change });
  const unsaved = stage !== 'saved' && !isEqual(draft, profile);

  usePreventRemove(unsaved, ({ data }) => setExit(data.action));
  // Leaving waits for the render that lifts the guard above.
  useEffect(() => {
    if (stage === 'saved') navigation.goBack();
  }, [stage, navigation]);

  return (
    <Screen
      header={<Header title="Training settings" />}
      footer={<Button label="Save" disabled={!unsaved} onPress={() => setStage('confirming')} />}
    >
      <Section title="Goal">
        <GoalChoice value={draft.goal} onChange={(goal) => edit({ goal })} />
      </Section>
      <Section title="Experience">
        <ExperienceChoice
          value={draft.experience}
          onChange={(experience) => edit({ experience })}
        />
      </Section>
      <DaysChoice value={draft.daysPerWeek} onChange={(daysPerWeek) => edit({ daysPerWeek })} />
      <EquipmentChoice value={draft.equipment} onChange={(equipment) => edit({ equipment })} />
      {stage === 'confirming' && (
        <ConfirmSheet
          title="Build a new plan?"
          message={`It replaces your current plan and its swaps from today. Your history and records stay, and so do this week’s ${term('boss')} and ${term('quests')}.`}
          confirmLabel="Build new plan"
          busy={save.busy}
          onConfirm={() => save.run(draft)}
          onClose={() => setStage('editing')}
        />
      )}
      {exit && (
        <DiscardSheet onDiscard={() => navigation.dispatch(exit)} onClose={() => setExit(null)} />
      )}
    </Screen>
  );
}
