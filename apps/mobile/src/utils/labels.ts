import { EQUIPMENT } from '@tokkun/contract';
import type { Category, Equipment, Experience, Goal, Muscle, Stat } from '@tokkun/contract';
import upperFirst from 'lodash/upperFirst';

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  dumbbell: 'Dumbbells',
  bench: 'Bench',
  band: 'Bands',
  'pull-up-bar': 'Pull-up bar',
  kettlebell: 'Kettlebell',
  barbell: 'Barbell',
  rack: 'Squat rack',
  'ez-bar': 'EZ bar',
  cable: 'Cables',
  machine: 'Machines',
  'dip-bars': 'Dip bars',
  box: 'Box or step',
  'ab-wheel': 'Ab wheel',
  'medicine-ball': 'Medicine ball',
  'jump-rope': 'Jump rope',
  treadmill: 'Treadmill',
  bike: 'Exercise bike',
  rower: 'Rower',
};

export const GOAL_LABELS: Record<Goal, string> = {
  strength: 'Strength',
  muscle: 'Muscle',
  'fat-loss': 'Fat loss',
  general: 'General fitness',
};

/** "upper-back" reads "Upper back". */
export function labelOf(id: Muscle | Category | Stat | Experience): string {
  return upperFirst(id.replace('-', ' '));
}

export function equipmentListLabel(equipment: readonly Equipment[]): string {
  return equipment.map((item) => EQUIPMENT_LABELS[item]).join(', ') || 'No equipment';
}

/** What a user or a place has. */
export function describeEquipment(equipment: readonly Equipment[]): string {
  return equipment.length === EQUIPMENT.length ? 'Full gym' : equipmentListLabel(equipment);
}
