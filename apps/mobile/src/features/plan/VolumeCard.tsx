import { VOLUME, setsPerLift, weeksToNextSet, type Plan } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Card, ProgressBar, Stack, Text } from '../../ui';
import { formatCount } from '../../utils/format';

export function VolumeCard({
  plan,
  trainedWeeks,
}: {
  plan: Plan;
  trainedWeeks: number;
}): ReactNode {
  const setCounts = setsPerLift(plan);
  if (!setCounts) return null;
  const { least, most } = setCounts;
  const weeksToGo = weeksToNextSet(trainedWeeks);
  const hasDrops = plan.routines.some(({ items }) =>
    items.some(({ droppedAtStep }) => droppedAtStep !== null),
  );
  return (
    <Card gap="sm">
      <Text variant="figure">{least === most ? most : `${least}–${most}`} sets of each lift</Text>
      {weeksToGo === null ? (
        <Text tone="muted">
          You have built up to full volume. From here you progress by weight, reps and harder
          versions.
        </Text>
      ) : (
        <Stack gap="sm">
          <ProgressBar fraction={1 - weeksToGo / VOLUME.weeksPerSet} />
          <Text tone="muted">
            {formatCount(weeksToGo, 'more week')} of training until you add a set, up to{' '}
            {VOLUME.mostSets}. A week counts if you finish at least one planned day in it.
            {hasDrops && ' To keep to your minutes, some exercises make way for the added sets.'}
          </Text>
        </Stack>
      )}
    </Card>
  );
}
