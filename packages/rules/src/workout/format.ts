import type { LoggingKind } from '@tokkun/contract';

import type { SetValues, Target, Unit } from './model';
import { DISTANCE_UNITS, fromKg, fromMeters, shownWeight } from './units';

const figures = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "62.5 kg" */
export function formatWeight(kg: number, unit: Unit): string {
  return `${figures.format(shownWeight(kg, unit))} ${unit}`;
}

/** "12,480 kg" */
export function formatVolume(kg: number, unit: Unit): string {
  return `${figures.format(Math.round(fromKg(kg, unit)))} ${unit}`;
}

/** "5.2 km" */
export function formatDistance(meters: number, unit: Unit): string {
  return `${figures.format(fromMeters(meters, unit))} ${DISTANCE_UNITS[unit]}`;
}

const MAX_CARRY_METERS = 400;
const METERS_PER_YARD = 0.9144;

/** "20 m" or "22 yd", which would be only 0.02 km. */
function formatCarryDistance(meters: number, unit: Unit): string {
  if (meters > MAX_CARRY_METERS) return formatDistance(meters, unit);
  return unit === 'kg' ? `${Math.round(meters)} m` : `${Math.round(meters / METERS_PER_YARD)} yd`;
}

/** "0:45", "12:40", "1:02:03" */
export function formatClock(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = twoDigits(Math.floor(totalSeconds % 60));
  if (minutes < 60) return `${minutes}:${seconds}`;
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${seconds}`;
}

/** "45 s", "44 min", "1 h 5 min" */
export function formatDuration(totalSeconds: number): string {
  if (totalSeconds < 60) return `${Math.floor(totalSeconds)} s`;
  const minutes = Math.round(totalSeconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

/** Exact, unlike `formatDuration`: "45 s", "1:30", "20 min". */
export function formatSeconds(seconds: number): string {
  return seconds < 60 || seconds % 60 === 0 ? formatDuration(seconds) : formatClock(seconds);
}

/** Added load reads as a plus and help as a minus. */
export function loadSign(logging: LoggingKind): string {
  if (logging === 'assisted-reps') return '−';
  return logging === 'bodyweight-reps' ? '+' : '';
}

/** "60 kg × 12", "+10 kg × 8", "12 reps", "20 min · 3 km". `compact` drops the weight's unit. */
export function formatSet(
  set: SetValues,
  logging: LoggingKind,
  unit: Unit,
  { compact = false } = {},
): string {
  const { weightKg, reps, seconds, distanceMeters } = set;
  const repsWord = reps === 1 ? ' rep' : ' reps';
  const amount = [
    reps !== null && `${reps}${weightKg ? '' : repsWord}`,
    seconds !== null && formatSeconds(seconds),
    distanceMeters && (weightKg ? formatCarryDistance : formatDistance)(distanceMeters, unit),
  ]
    .filter(Boolean)
    .join(' · ');
  if (!weightKg) return amount;
  const load = compact ? shownWeight(weightKg, unit) : formatWeight(weightKg, unit);
  return `${loadSign(logging)}${load} × ${amount}`;
}

/** What one set asks for: "8–12", "30 s", "5 km" */
export function formatGoal(target: Target, unit: Unit): string {
  const { targetReps, maxReps, targetSeconds, targetMeters } = target;
  if (targetMeters) return formatDistance(targetMeters, unit);
  if (targetReps === null) return formatSeconds(targetSeconds ?? 0);
  return `${targetReps}${maxReps && maxReps > targetReps ? `–${maxReps}` : ''}`;
}

/** "3 × 8–12", "2 × 30 s" */
export function formatTarget(target: Target, unit: Unit): string {
  return `${target.sets} × ${formatGoal(target, unit)}`;
}
