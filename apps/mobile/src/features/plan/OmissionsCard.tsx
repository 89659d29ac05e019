import { listOmissions, type Plan, type Profile } from '@tokkun/rules';
import { useMemo, type ReactNode } from 'react';

import { Card, Text } from '../../ui';
import { useCatalog } from '../data';
import { describeOmissions, SAFETY_ADVICE } from './fitWording';

export function OmissionsCard({ plan, profile }: { plan: Plan; profile: Profile }): ReactNode {
  const catalog = useCatalog();
  const omissions = useMemo(() => listOmissions(plan, profile, catalog), [plan, profile, catalog]);
  if (omissions.length === 0) return null;
  return (
    <Card gap="sm">
      <Text variant="figure" role="heading">
        Left out of your week
      </Text>
      {describeOmissions(omissions, profile).map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      {profile.limits.length > 0 && <Text variant="caption">{SAFETY_ADVICE}</Text>}
    </Card>
  );
}
