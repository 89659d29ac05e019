import type { MeasurementKind } from '@tokkun/rules';
import findKey from 'lodash/findKey';
import mapValues from 'lodash/mapValues';

import { keywordOf } from './text';

/** What other apps measure, with their names for it. The two sides of a limb share a kind. */
export const MEASUREMENT_FIELDS = {
  bodyWeight: { kind: 'weight', names: ['Weight', 'Bodyweight'] },
  bodyFat: { kind: 'body-fat', names: ['Fat Percent', 'Body Fat', 'Body Fat Percentage'] },
  waist: { kind: 'waist', names: ['Waist'] },
  hips: { kind: 'hips', names: ['Hips'] },
  chest: { kind: 'chest', names: ['Chest'] },
  arm: { kind: 'arm', names: ['Arms', 'Arm', 'Biceps'] },
  leftArm: { kind: 'arm', names: ['Left Bicep', 'Upper Arm (Left)'] },
  rightArm: { kind: 'arm', names: ['Right Bicep', 'Upper Arm (Right)'] },
  thigh: { kind: 'thigh', names: ['Thighs', 'Thigh'] },
  leftThigh: { kind: 'thigh', names: ['Left Thigh', 'Thigh (Left)'] },
  rightThigh: { kind: 'thigh', names: ['Right Thigh', 'Thigh (Right)'] },
} satisfies Record<string, { kind: MeasurementKind; names: string[] }>;

export type MeasurementField = keyof typeof MEASUREMENT_FIELDS;

export const MEASUREMENT_HEADINGS = mapValues(MEASUREMENT_FIELDS, ({ names }) => names);

export const isMeasurementField = (field: string): field is MeasurementField =>
  field in MEASUREMENT_FIELDS;

export function findMeasurementField(name: string): MeasurementField | undefined {
  const keyword = keywordOf(name);
  return findKey(MEASUREMENT_HEADINGS, (names) => names.map(keywordOf).includes(keyword)) as
    MeasurementField | undefined;
}
