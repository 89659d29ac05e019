import type { Place } from '@tokkun/rules';

import { defineTable } from '../defineTable';
import { column, jsonColumn } from '../fields';

export const placesTable = defineTable<Place, 'id'>('places', {
  id: column('id'),
  name: column('name'),
  equipment: jsonColumn('equipment'),
});
