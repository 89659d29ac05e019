import type { Exercise } from '@tokkun/contract';
import round from 'lodash/round';

import { HOUR, SECOND } from '../calendar';
import { formatClock } from './format';
import type { SetValues, Unit } from './model';
import { DISTANCE_UNITS, toMeters } from './units';

const ERG_SPLIT_METERS = 500;
const SPEED_UNITS: Record<Unit, string> = { kg: 'km/h', lb: 'mph' };

/** Metres per second, or null without both a distance and a time. */
export function calculateSpeed({
  distanceMeters,
  seconds,
}: Pick<SetValues, 'distanceMeters' | 'seconds'>): number | null {
  return distanceMeters && seconds ? distanceMeters / seconds : null;
}

/** How a sport states its speed. */
export interface PaceScale {
  name: 'Pace' | 'Speed';
  /** Seconds per split, or distance per hour. */
  toDisplayed(speed: number): number;
  /** "5:05", "24.3" */
  formatNumber(displayed: number): string;
  /** "5:05 /km", "24.3 km/h" */
  format(speed: number): string;
}

function createScale(suffix: string, scale: Omit<PaceScale, 'format'>): PaceScale {
  return {
    ...scale,
    format: (speed) => `${scale.formatNumber(scale.toDisplayed(speed))} ${suffix}`,
  };
}

/** The name is matched too, because an imported exercise often has no equipment. */
export function getPaceScale(
  { name, equipment }: Pick<Exercise, 'name' | 'equipment'>,
  unit: Unit,
): PaceScale {
  if (equipment.includes('bike') || /cycl|\bbik(e|ing)\b|\bride\b/i.test(name)) {
    return createScale(SPEED_UNITS[unit], {
      name: 'Speed',
      toDisplayed: (speed) => (speed * (HOUR / SECOND)) / toMeters(1, unit),
      formatNumber: (perHour) => String(round(perHour, 1)),
    });
  }
  const isErg = equipment.includes('rower') || /\browing\b|\berg/i.test(name);
  return createScale(isErg ? `/${ERG_SPLIT_METERS} m` : `/${DISTANCE_UNITS[unit]}`, {
    name: 'Pace',
    toDisplayed: (speed) => (isErg ? ERG_SPLIT_METERS : toMeters(1, unit)) / speed,
    formatNumber: (seconds) => formatClock(Math.round(seconds)),
  });
}
