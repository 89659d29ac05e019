import type { LocalDate } from '@tokkun/rules';

import { formatDate } from '../../utils/format';

/** "2 Mar 2026" with no-break spaces, so that a line never wraps inside the date. */
export const formatNonBreakingDate = (day: LocalDate): string =>
  formatDate(day, 'D\u00A0MMM\u00A0YYYY');
