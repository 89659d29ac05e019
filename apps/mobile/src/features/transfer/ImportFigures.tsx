import { formatVolume } from '@tokkun/rules';
import type { HistorySummary } from '@tokkun/transfer';
import type { ReactNode } from 'react';

import { FigureTile, Row } from '../../ui';
import { formatNumber } from '../../utils/format';
import { useUnit } from '../data';

export function ImportFigures({ summary }: { summary: HistorySummary }): ReactNode {
  const unit = useUnit();
  return (
    <Row gap="sm" align="stretch" wrap>
      <FigureTile label="Workouts" value={formatNumber(summary.workouts)} tone="accent" />
      <FigureTile label="Sets" value={formatNumber(summary.sets)} />
      <FigureTile label="Volume" value={formatVolume(summary.volumeKg, unit)} />
    </Row>
  );
}
