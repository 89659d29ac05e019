import { describeMeasurementLimits, getMeasurementScale, parseMeasurement } from '@tokkun/rules';
import type { MeasurementKind } from '@tokkun/rules';
import round from 'lodash/round';
import { useState } from 'react';

import type { TextFieldProps } from '../../ui';
import { useUnit } from '../data';

interface MeasurementInput {
  fieldProps: TextFieldProps;
  isDirty: boolean;
  /** Returns the stored value, or shows the field's error and returns null. */
  validate(): number | null;
}

/** The state of a field named `name`, whose label gains the unit. */
export function useMeasurementInput(
  kind: MeasurementKind,
  name: string,
  initialValue?: number,
): MeasurementInput {
  const unit = useUnit();
  const { symbol, toDisplayed } = getMeasurementScale(kind, unit);
  const initialText = initialValue === undefined ? '' : String(round(toDisplayed(initialValue), 1));
  const [text, setText] = useState(initialText);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const isDirty = text !== initialText;

  return {
    isDirty,
    fieldProps: {
      label: `${name} (${symbol})`,
      // Uncontrolled, since a value that travels through a sheet's portal arrives a frame late.
      defaultValue: initialText,
      autoFocus: true,
      selectTextOnFocus: true,
      keyboardType: 'decimal-pad',
      maxLength: 7,
      error: isErrorShown ? describeMeasurementLimits(kind, unit) : null,
      onChangeText(typed) {
        setText(typed);
        setIsErrorShown(false);
      },
    },
    validate() {
      const value = isDirty ? parseMeasurement(kind, text, unit) : (initialValue ?? null);
      setIsErrorShown(value === null);
      return value;
    },
  };
}
