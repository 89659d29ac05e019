import { memo, type ReactNode } from 'react';

import { Row } from '../../ui';
import { DropdownFilter } from '../../ui/Dropdown';
import { CATEGORY_OPTIONS, EQUIPMENT_OPTIONS, MUSCLE_OPTIONS } from './options';
import type { ExerciseFilters } from './search';

interface FilterBarProps {
  filters: ExerciseFilters;
  onChange(filters: ExerciseFilters): void;
}

export const FilterBar = memo(function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  return (
    <Row gap="sm" wrap>
      <DropdownFilter
        label="Category"
        options={[{ value: null, label: 'All categories' }, ...CATEGORY_OPTIONS]}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <DropdownFilter
        label="Muscle"
        options={[{ value: null, label: 'All muscles' }, ...MUSCLE_OPTIONS]}
        value={filters.muscle}
        onChange={(muscle) => onChange({ ...filters, muscle })}
      />
      <DropdownFilter<ExerciseFilters['equipment']>
        label="Equipment"
        options={[{ value: null, label: 'All equipment' }, ...EQUIPMENT_OPTIONS]}
        value={filters.equipment}
        onChange={(equipment) => onChange({ ...filters, equipment })}
      />
    </Row>
  );
});
