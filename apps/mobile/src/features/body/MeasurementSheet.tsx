import { MEASUREMENT_NAMES, getMeasurementScale } from '@tokkun/rules';
import type { MeasurementKind, Reading } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { deleteMeasurement, saveMeasurement, type UnconfirmedJump } from '../../actions/body';
import { readPreviousReading } from '../../queries/body/readBody';
import { Button, ConfirmSheet, Sheet, TextField } from '../../ui';
import { DateField } from '../../ui/DateField';
import { DiscardSheet } from '../../ui/DiscardSheet';
import { formatShortDate } from '../../utils/format';
import { useAccount, useAction, useRead, useUnit } from '../data';
import { useMeasurementInput } from './useMeasurementInput';
import { MEASURING_TIPS, getAddLabel } from './wording';

interface MeasurementSheetProps {
  kind: MeasurementKind;
  /** Leave out to add an entry. */
  entry?: Reading;
  onSaved?(): void;
  onClose(): void;
}

export function MeasurementSheet({
  kind,
  entry,
  onSaved,
  onClose,
}: MeasurementSheetProps): ReactNode {
  const today = useAccount().today();
  const { format } = getMeasurementScale(kind, useUnit());
  const name = MEASUREMENT_NAMES[kind];
  const input = useMeasurementInput(kind, name, entry?.value);
  const [day, setDay] = useState(entry?.day ?? today);
  const [prompt, setPrompt] = useState<'discard' | 'delete' | null>(null);
  const [jump, setJump] = useState<UnconfirmedJump | null>(null);
  const previous = useRead(readPreviousReading, kind, day).data;
  const remove = useAction(deleteMeasurement, onClose);
  const save = useAction(saveMeasurement, (unconfirmedJump) => {
    if (unconfirmedJump) return setJump(unconfirmedJump);
    onClose();
    onSaved?.();
  });

  const describeReading = (reading: Reading): string =>
    `${format(reading.value)} on ${formatShortDate(reading.day)}`;

  function getHint(): string | undefined {
    if (previous === null) return MEASURING_TIPS[kind];
    if (!previous || previous.day === entry?.day) return undefined;
    return `${previous.day === day ? 'Replaces' : 'Last:'} ${describeReading(previous)}`;
  }

  function submit(isConfirmed = false): void {
    const value = input.validate();
    if (value !== null) void save.run({ kind, day, value, originalDay: entry?.day, isConfirmed });
  }

  return (
    <>
      <Sheet
        title={entry ? `Edit ${name.toLowerCase()}` : getAddLabel(kind)}
        onClose={input.isDirty ? () => setPrompt('discard') : onClose}
        footer={<Button label="Save" busy={save.busy && !jump} onPress={submit} />}
      >
        <TextField {...input.fieldProps} hint={getHint()} onSubmitEditing={() => submit()} />
        <DateField label="Day" value={day} maxDate={today} onChange={setDay} />
        {entry && (
          <Button label="Delete entry" variant="plainDanger" onPress={() => setPrompt('delete')} />
        )}
      </Sheet>
      {jump && (
        <ConfirmSheet
          title={`Is ${format(jump.value)} right?`}
          message={`That is over 10% away from your ${describeReading(jump.reference)}.`}
          confirmLabel="Yes, save it"
          cancelLabel="Change it"
          busy={save.busy}
          onConfirm={() => submit(true)}
          onClose={() => setJump(null)}
        />
      )}
      {prompt === 'discard' && <DiscardSheet onDiscard={onClose} onClose={() => setPrompt(null)} />}
      {prompt === 'delete' && entry && (
        <ConfirmSheet
          title="Delete this entry?"
          message={`${name}: ${describeReading(entry)}`}
          confirmLabel="Delete"
          danger
          busy={remove.busy}
          onConfirm={() => remove.run(kind, entry.day)}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}
