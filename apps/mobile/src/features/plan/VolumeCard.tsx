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
  const { least, most } = setsPerLift(plan);
  const weeksToGo = weeksToNextSet(trainedWeeks);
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
            {formatCount(weeksToGo, 'more week')} of training until you add a set. Your body gets{' '}
            {VOLUME.weeksPerSet} weeks to adapt to each step, up to {VOLUME.mostSets} sets. Any week
            in which you finish a day of your plan counts when it ends.
          </Text>
        </Stack>
      )}
    </Card>
  );
}
