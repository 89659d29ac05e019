import { DISTANCE_UNITS, LOGGED_FIELDS, fieldText, findSetFault, typeIntoSet } from '@tokkun/rules';
import type { SetField } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { Button, Sheet, TextField } from '../../ui';
import { DiscardSheet } from '../../ui/DiscardSheet';
import { useTask, useUnit } from '../data';
import { findSet } from '../logger/loggerState';
import { useLogger } from '../logger/useLogger';
import { KEYPADS } from '../logger/ValueField';
import { PaceText } from '../progress/PaceText';
import type { Step } from './playerState';

interface DistanceSheetProps extends Pick<Step, 'entry' | 'set'> {
  onClose(): void;
}

/** Takes a set's distance and time, and ticks it. */
export function DistanceSheet({ entry, set, onClose }: DistanceSheetProps): ReactNode {
  const logger = useLogger();
  const unit = useUnit();
  const [texts, setTexts] = useState<Partial<Record<SetField, string>>>({});
  const [isErrorShown, setIsErrorShown] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const edits = Object.entries(texts) as [SetField, string][];
  const draft = edits.reduce((typed, [field, text]) => typeIntoSet(typed, field, text, unit), set);
  const fault = findSetFault(draft, entry.logging, unit);

  const save = useTask(async () => {
    if (fault) return setIsErrorShown(true);
    for (const [field, text] of edits) {
      await logger.type({ setId: set.id, field, text });
      const stored = findSet(logger.getState().session, set.id)?.set;
      // The logger has reported the failure, and the sheet keeps the text.
      if (stored?.[field] !== draft[field]) return;
    }
    onClose();
    await logger.tick(set.id);
  });

  return (
    <>
      <Sheet
        title="Distance and time"
        onClose={edits.length > 0 ? () => setIsDiscarding(true) : onClose}
        footer={<Button label="Save set" onPress={save.run} />}
      >
        {LOGGED_FIELDS[entry.logging].map((field) => (
          <TextField
            key={field}
            label={field === 'seconds' ? 'Time' : `Distance (${DISTANCE_UNITS[unit]})`}
            defaultValue={fieldText(set, field, unit)}
            autoFocus={field === (set.distanceMeters ? 'seconds' : 'distanceMeters')}
            selectTextOnFocus
            autoCorrect={false}
            maxLength={8}
            keyboardType={KEYPADS[field]}
            hint={field === 'seconds' ? 'As 25:30 or 1:05:00' : undefined}
            error={isErrorShown && fault?.field === field ? fault.message : null}
            onChangeText={(text) => {
              setTexts((previous) => ({ ...previous, [field]: text }));
              setIsErrorShown(false);
            }}
          />
        ))}
        {!fault && <PaceText exerciseId={entry.exerciseId} set={draft} variant="figure" />}
      </Sheet>
      {isDiscarding && <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </>
  );
}
