import { CATEGORIES, EQUIPMENT, MUSCLES } from '@tokkun/contract';
import sortBy from 'lodash/sortBy';

import { EQUIPMENT_LABELS, labelOf } from '../../utils/labels';

export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: labelOf(value) }));

export const MUSCLE_OPTIONS = sortBy(
  MUSCLES.map((value) => ({ value, label: labelOf(value) })),
  'label',
);

export const EQUIPMENT_OPTIONS = [
  { value: 'none' as const, label: 'No equipment' },
  ...sortBy(
    EQUIPMENT.map((value) => ({ value, label: EQUIPMENT_LABELS[value] })),
    'label',
  ),
];
