import { MEASUREMENT_NAMES, getMeasurementScale, type Measurement, type Unit } from '@tokkun/rules';
import round from 'lodash/round';
import Papa from 'papaparse';

/** Values are in the units that go with `unit`. The byte-order mark is for spreadsheets. */
export function formatMeasurementsCsv(measurements: readonly Measurement[], unit: Unit): string {
  const data = measurements.map(({ kind, day, value }) => {
    const { toDisplayed, symbol } = getMeasurementScale(kind, unit);
    return [day, MEASUREMENT_NAMES[kind], round(toDisplayed(value), 2), symbol];
  });
  return `\uFEFF${Papa.unparse({ fields: ['Date', 'Measurement', 'Value', 'Unit'], data })}\r\n`;
}
