import { getWeekdays, type Plan, type Profile, type Weekday } from '@tokkun/rules';
import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';

import { changeTrainingSettings } from '../../actions/plan';
import { Button, ConfirmSheet, Header, Screen, Section } from '../../ui';
import { ExitGuard } from '../../ui/ExitGuard';
import { shortWeekdayName } from '../../utils/format';
import { useAction } from '../data';
import { EquipmentChoice } from '../onboarding/EquipmentChoice';
import { LimitsChoice, MinutesChoice } from '../onboarding/FitChoices';
import { ExperienceChoice, GoalChoice } from '../onboarding/ProfileChoices';
import { isValidWeek, WeekChoice } from '../onboarding/WeekChoice';
import { describeRebuild } from '../routines/wording';

interface TrainingSettingsFormProps {
  profile: Profile;
  plan: Plan;
}

export function TrainingSettingsForm({ profile, plan }: TrainingSettingsFormProps): ReactNode {
  const savedWeekdays = getWeekdays(plan.schedule);
  const [draft, setDraft] = useState(profile);
  const [weekdays, setWeekdays] = useState(savedWeekdays);
  const [stage, setStage] = useState<'editing' | 'confirming' | 'saved'>('editing');
  const save = useAction(changeTrainingSettings, () => setStage('saved'));
  const edit = (change: Partial<Profile>): void => setDraft({ ...draft, ...change });
  const needsNewPlan = !isEqual(draft, profile);
  const unsaved = stage !== 'saved' && (needsNewPlan || !isEqual(weekdays, savedWeekdays));

  function changeWeekdays(changed: Weekday[]): void {
    setWeekdays(changed);
    edit({ daysPerWeek: changed.length });
  }

  return (
    <Screen
      header={<Header title="Training settings" />}
      footer={
        <Button
          label="Save"
          disabled={!unsaved || !isValidWeek(weekdays)}
          busy={save.busy}
          onPress={() => (needsNewPlan ? setStage('confirming') : save.run(draft, weekdays))}
        />
      }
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
      <WeekChoice weekdays={weekdays} experience={draft.experience} onChange={changeWeekdays} />
      <MinutesChoice value={draft.maxMinutes} onChange={(maxMinutes) => edit({ maxMinutes })} />
      <Section title="Go easy on">
        <LimitsChoice value={draft.limits} onChange={(limits) => edit({ limits })} />
      </Section>
      <EquipmentChoice value={draft.equipment} onChange={(equipment) => edit({ equipment })} />
      {stage === 'confirming' && (
        <ConfirmSheet
          title="Build a new plan?"
          message={`${describeRebuild(plan) ?? 'It replaces your current plan and its swaps from today.'} You will train on ${weekdays.map(shortWeekdayName).join(', ')}. Your harder versions, history and records stay, and so do this week’s boss and quests.`}
          confirmLabel="Build new plan"
          busy={save.busy}
          onConfirm={() => save.run(draft, weekdays)}
          onClose={() => setStage('editing')}
        />
      )}
      <ExitGuard hasChanges={unsaved} isSaved={stage === 'saved'} />
    </Screen>
  );
}
