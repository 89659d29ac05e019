import type { Exercise } from '@tokkun/contract';
import {
  BARS,
  formatWeight,
  getInitialBarKg,
  limitMessage,
  parseField,
  platesFor,
  shownWeight,
  toKg,
} from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { Segmented, Sheet, Stack, Text, TextField } from '../../ui';
import { useAccount, useSettings, useTask } from '../data';
import { LoadedBar } from './LoadedBar';

interface PlateCalculatorProps {
  exercise: Exercise;
  weightKg: number | null;
}

export function PlatesSheet({
  onClose,
  ...calculator
}: PlateCalculatorProps & { onClose(): void }): ReactNode {
  return (
    <Sheet title="Plate calculator" onClose={onClose}>
      <PlateCalculator {...calculator} />
    </Sheet>
  );
}

function PlateCalculator({ exercise: { equipment }, weightKg }: PlateCalculatorProps): ReactNode {
  const account = useAccount();
  const settings = useSettings();
  const { unit } = settings;
  const [barKg, setBarKg] = useState(() => getInitialBarKg(equipment, settings));
  const [text, setText] = useState(String(shownWeight(weightKg ?? barKg, unit)));
  const totalKg = parseField('weightKg', text, unit);
  const { perSide, shortKg } = platesFor(totalKg ?? barKg, barKg, unit);
  const chooseBar = useTask(async (bar: number) => {
    const chosenKg = toKg(bar, unit);
    setBarKg(chosenKg);
    // The saved bar also sets the first weight and the warm-ups of every barbell lift.
    if (equipment.includes('barbell') && chosenKg > 0) {
      await account.settings.update((current) => ({ ...current, barKg: chosenKg }));
    }
  });

  return (
    <>
      <LoadedBar perSide={perSide} unit={unit} />
      <Stack aria-live="polite">
        <Text variant="subtitle" center>
          {perSide.length > 0 ? `Each side: ${perSide.join(' + ')} ${unit}` : 'No plates'}
        </Text>
        {shortKg !== 0 && (
          <Text variant="caption" center>
            {shortKg < 0
              ? 'The bar alone is heavier than that.'
              : `That leaves ${formatWeight(shortKg, unit)} which the plates cannot make up.`}
          </Text>
        )}
      </Stack>
      <TextField
        label={`Total weight (${unit})`}
        value={text}
        onChangeText={setText}
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        error={totalKg === undefined ? limitMessage('weightKg', unit) : null}
      />
      <Stack gap="xs">
        <Text variant="label">Bar ({unit})</Text>
        <Segmented
          kind="choice"
          label="Bar"
          options={BARS[unit].map((value) => ({ value, label: String(value || 'None') }))}
          value={shownWeight(barKg, unit)}
          onChange={chooseBar.run}
        />
      </Stack>
    </>
  );
}
