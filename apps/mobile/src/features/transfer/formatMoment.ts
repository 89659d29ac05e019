import type { Instant } from '@tokkun/rules';
import moment from 'moment';

/** "2 Mar 2026, 09:00", on the phone's clock. */
export const formatMoment = (instant: Instant): string =>
  moment(instant).format('D MMM YYYY, HH:mm');
