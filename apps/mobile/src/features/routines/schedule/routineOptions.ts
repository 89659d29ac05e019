import { isLift, type ExerciseLookup, type Routine } from '@tokkun/rules';
import sortBy from 'lodash/sortBy';

import type { MenuItem } from '../../../ui';
import { describeLength } from '../../plan/wording';

/** Own routines come first. */
export function listRoutineOptions(
  routines: readonly Routine[],
  exerciseOf: ExerciseLookup,
  onSelect: (routineId: string) => void,
): MenuItem[] {
  return sortBy(routines, ({ origin }) => origin !== 'own').map(({ id, name, origin, items }) => ({
    label: name,
    detail: describeLength(items, exerciseOf) + (origin === 'own' ? '' : ' · made for you'),
    icon: items.some(isLift) ? 'barbell-outline' : 'heart-outline',
    onPress: () => onSelect(id),
  }));
}
