import { formatDuration, MINUTE } from '@tokkun/rules';
import moment from 'moment';

/** "2 d 6 h", "5 h 12 min", "1 min": the last minute counts as a whole one. */
export function formatTimeLeft(milliseconds: number): string {
  const left = moment.duration(Math.max(1, Math.ceil(milliseconds / MINUTE)), 'minutes');
  if (left.days() === 0) return formatDuration(left.asSeconds());
  return left.hours() > 0 ? `${left.days()} d ${left.hours()} h` : `${left.days()} d`;
}
