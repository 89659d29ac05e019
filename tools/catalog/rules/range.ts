import { faultIf } from '../entry';
import type { Fault } from '../entry';

interface Range {
  min: number;
  max: number;
  unit: string;
}

export function checkRange(amount: number, { min, max, unit }: Range, place: string): Fault[] {
  return faultIf(
    amount < min || amount > max,
    place,
    `Comes to ${amount} ${unit}; keep it between ${min} and ${max}`,
  );
}
