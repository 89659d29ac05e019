import { MEASUREMENT_NAMES, type MeasurementGoal, type MeasurementKind } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { removeMeasurementGoal, saveMeasurementGoal } from '../../actions/body';
import { Button, Sheet, TextField } from '../../ui';
import { DiscardSheet } from '../../ui/DiscardSheet';
import { useAction } from '../data';
import { useMeasurementInput } from './useMeasurementInput';

interface GoalSheetProps {
  kind: MeasurementKind;
  goal: MeasurementGoal | null;
  onClose(): void;
}

export function GoalSheet({ kind, goal, onClose }: GoalSheetProps): ReactNode {
  const input = useMeasurementInput(kind, 'Goal', goal?.targetValue);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const save = useAction(saveMeasurementGoal, onClose);
  const remove = useAction(removeMeasurementGoal, onClose);

  function submit(): void {
    // Saving an unchanged goal would restart its milestones.
    if (goal && !input.isDirty) return onClose();
    const value = input.validate();
    if (value !== null) void save.run(kind, value);
  }

  return (
    <>
      <Sheet
        title={`${MEASUREMENT_NAMES[kind]} goal`}
        onClose={input.isDirty ? () => setIsDiscarding(true) : onClose}
        footer={<Button label="Save goal" busy={save.busy} onPress={submit} />}
      >
        <TextField
          {...input.fieldProps}
          hint="Higher or lower than today. Milestones follow your trend."
          onSubmitEditing={submit}
        />
        {goal && (
          <Button
            label="Remove goal"
            variant="plainDanger"
            busy={remove.busy}
            onPress={() => remove.run(kind)}
          />
        )}
      </Sheet>
      {isDiscarding && <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </>
  );
}
