import { MINUTE } from '@tokkun/rules';
import moment from 'moment';

/** "2 d 6 h", "5 h 12 min", "1 min": the last minute counts as a whole one. */
export function formatTimeLeft(milliseconds: number): string {
  const left = moment.duration(Math.max(1, Math.ceil(milliseconds / MINUTE)), 'minutes');
  if (left.days() > 0) return `${left.days()} d ${left.hours()} h`;
  return left.hours() > 0 ? `${left.hours()} h ${left.minutes()} min` : `${left.minutes()} min`;
}
