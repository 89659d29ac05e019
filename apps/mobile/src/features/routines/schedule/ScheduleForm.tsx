import {
  convertToRotation,
  convertToWeekdays,
  findClashes,
  findScheduleFault,
  hasRotationDays,
  type Plan,
  type Schedule,
} from '@tokkun/rules';
import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';

import { SCHEDULE_ERRORS, changeSchedule } from '../../../actions/routines';
import { Button, FieldError, Header, Screen, Section, Segmented, Stack, Text } from '../../../ui';
import { ExitGuard } from '../../../ui/ExitGuard';
import { formatCount } from '../../../utils/format';
import { useAction, useCatalog } from '../../data';
import { ClashCard } from '../../plan/ClashCard';
import { RotationList } from './RotationList';
import { WeekdayList } from './WeekdayList';

type Mode = 'weekdays' | 'rotation';

const MODE_OPTIONS = [
  { value: 'weekdays', label: 'Fixed days' },
  { value: 'rotation', label: 'Rotation' },
] as const;

const MODE_HINTS: Record<Mode, string> = {
  weekdays: 'The same routine on the same day, every week.',
  rotation: 'Each training day takes the next routine. It moves on only when you finish one.',
};

function createDrafts(plan: Plan): Record<Mode, Schedule> {
  const { schedule } = plan;
  return hasRotationDays(schedule)
    ? { weekdays: convertToWeekdays(schedule), rotation: schedule }
    : { weekdays: schedule, rotation: convertToRotation(plan, schedule) };
}

export function ScheduleForm({ plan }: { plan: Plan }): ReactNode {
  const { exercise } = useCatalog();
  const [mode, setMode] = useState<Mode>(hasRotationDays(plan.schedule) ? 'rotation' : 'weekdays');
  // Each mode keeps its own draft, so that a look at the other one loses nothing.
  const [drafts, setDrafts] = useState(() => createDrafts(plan));
  const [isSaved, setIsSaved] = useState(false);
  const save = useAction(changeSchedule, () => setIsSaved(true));
  const schedule = drafts[mode];
  const fault = findScheduleFault(plan, schedule);
  const clashes = findClashes({ ...plan, schedule }, exercise);
  const isChanged = !isEqual(schedule, plan.schedule);
  const editSchedule = (change: Partial<Schedule>): void =>
    setDrafts({ ...drafts, [mode]: { ...schedule, ...change } });

  return (
    <Screen
      header={<Header title="Schedule" />}
      footer={
        <>
          {fault && <FieldError>{SCHEDULE_ERRORS[fault]}</FieldError>}
          {!fault && clashes.length > 0 && (
            <Text variant="caption" tone="gold" center>
              Two hard days in a row. See the note under the week.
            </Text>
          )}
          <Button
            label="Save schedule"
            disabled={!isChanged || fault !== null}
            busy={save.busy}
            onPress={() => save.run(schedule)}
          />
        </>
      }
    >
      <Stack gap="sm">
        <Segmented
          kind="choice"
          label="Kind of schedule"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
        <Text tone="muted">{MODE_HINTS[mode]}</Text>
      </Stack>
      {mode === 'rotation' && (
        <Section title="In this order">
          <RotationList
            routines={plan.routines}
            rotation={schedule.rotation}
            onChange={(rotation) => editSchedule({ rotation })}
          />
        </Section>
      )}
      <Section title={`${formatCount(schedule.days.length, 'training day')} a week`}>
        <WeekdayList
          routines={plan.routines}
          days={schedule.days}
          hasRotation={mode === 'rotation'}
          onChange={(days) => editSchedule({ days })}
        />
        <Text variant="caption">A change applies from today. Past days stay as they were.</Text>
      </Section>
      <ClashCard clashes={clashes} />
      <ExitGuard hasChanges={isChanged || !isEqual(drafts, createDrafts(plan))} isSaved={isSaved} />
    </Screen>
  );
}
