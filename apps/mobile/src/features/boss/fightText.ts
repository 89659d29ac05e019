import type { Fight } from '@tokkun/rules';

import { formatNumber } from '../../utils/format';

/** "185 / 360 HP" */
export const hpText = ({ hp, maxHp }: Fight): string =>
  `${formatNumber(hp)} / ${formatNumber(maxHp)} HP`;
