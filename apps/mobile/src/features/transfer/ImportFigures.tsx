import { formatVolume } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { FigureTile, Row, Stack } from '../../ui';
import { formatNumber } from '../../utils/format';
import { useUnit } from '../data';
import type { ImportOutcome } from './importOutcome';

export function ImportFigures({ outcome }: { outcome: ImportOutcome }): ReactNode {
  const unit = useUnit();
  const { workouts, sets, volumeKg, corrections, measurements } = outcome;
  // Without new workouts, the button or the heading already says it all.
  if (workouts === 0) return null;
  return (
    <Stack gap="sm">
      <Row gap="sm" align="stretch" wrap>
        <FigureTile label="Workouts" value={formatNumber(workouts)} tone="accent" />
        <FigureTile label="Sets" value={formatNumber(sets)} />
        <FigureTile label="Volume" value={formatVolume(volumeKg, unit)} />
      </Row>
      {corrections + measurements > 0 && (
        <Row gap="sm" align="stretch" wrap>
          {corrections > 0 && <FigureTile label="Corrections" value={formatNumber(corrections)} />}
          {measurements > 0 && (
            <FigureTile label="Measurements" value={formatNumber(measurements)} />
          )}
        </Row>
      )}
    </Stack>
  );
}
