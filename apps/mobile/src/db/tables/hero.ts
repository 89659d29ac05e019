import type { HeroLook } from '@tokkun/art';
import type { LocalDate } from '@tokkun/rules';

import { defineTable } from '../defineTable';
import { column, jsonColumn, nullableGroup } from '../fields';

export interface HeroIdentity {
  name: string;
  look: HeroLook;
}

export interface HeroRow {
  id: 1;
  /** Null until the user has chosen one. */
  identity: HeroIdentity | null;
  /** The gear that is worn. */
  gearIds: string[];
}

export const heroTable = defineTable<HeroRow, 'identity' | 'gearIds'>('hero', {
  id: column('id'),
  identity: nullableGroup({ name: column('name'), look: jsonColumn('look') }),
  gearIds: jsonColumn('gear_ids'),
});

export const completedWeeksTable = defineTable<{ weekStart: LocalDate }>('completed_weeks', {
  weekStart: column('week_start'),
});
