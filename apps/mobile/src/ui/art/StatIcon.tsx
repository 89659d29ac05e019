import type { Stat } from '@tokkun/contract';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../theme/WorldProvider';
import drawings from './drawings.json';

const STAT_DRAWINGS: Record<Stat, string> = {
  strength: drawings.biceps,
  agility: drawings.sprint,
  endurance: drawings.lungs,
  vitality: drawings['heart-beats'],
  willpower: drawings.meditation,
};

export function StatIcon({ stat, size = 18 }: { stat: Stat; size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 512 512">
      <Path d={STAT_DRAWINGS[stat]} fill={usePalette().accent} />
    </Svg>
  );
}
