import { toKg, toMeters, type Unit } from '@tokkun/rules';

import { keywordOf } from './text';

export type Measure = 'weight' | 'distance';

export interface MeasureUnit {
  measure: Measure;
  /** In kilograms or metres. */
  size: number;
  /** Metric or imperial, named by its weight unit as the user's setting is. */
  system: Unit;
}

export function usualUnit(measure: Measure, system: Unit): MeasureUnit {
  return { measure, system, size: measure === 'weight' ? toKg(1, system) : toMeters(1, system) };
}

const SPELLINGS: Record<string, MeasureUnit> = {
  'kg kgs kilo kilos kilogram kilograms кг 公斤 千克': usualUnit('weight', 'kg'),
  'lb lbs pound pounds libras livres libbre фунт фунты 磅': usualUnit('weight', 'lb'),
  'km kms kilometers kilometres км': usualUnit('distance', 'kg'),
  'mi mile miles': usualUnit('distance', 'lb'),
  'm meter meters metre metres metros metri м': { measure: 'distance', system: 'kg', size: 1 },
  cm: { measure: 'distance', system: 'kg', size: 0.01 },
  'in inch inches': { measure: 'distance', system: 'lb', size: 0.0254 },
  'yd yds yard yards': { measure: 'distance', system: 'lb', size: 0.9144 },
  'ft foot feet': { measure: 'distance', system: 'lb', size: 0.3048 },
};

const UNITS_BY_NAME = new Map(
  Object.entries(SPELLINGS).flatMap(([names, unit]) =>
    names.split(' ').map((name) => [name, unit] as const),
  ),
);

export function unitNamed(name: string): MeasureUnit | undefined {
  return UNITS_BY_NAME.get(name) ?? UNITS_BY_NAME.get(keywordOf(name));
}
