import type { ReactNode } from 'react';

import type { ImportedPlan } from '../../../queries/routines/readImportedPlan';
import { Badge, Row, Stack, Text } from '../../../ui';
import { equipmentListLabel } from '../../../utils/labels';
import { useCatalog } from '../../data';
import { describePlacement, describeSchedule, formatExerciseNames } from '../wording';

export function ImportedPlanSummary({ plan }: { plan: ImportedPlan }): ReactNode {
  const { exercise } = useCatalog();
  const { routines, schedule, missingEquipment } = plan;
  return (
    <Stack gap="md">
      <Text variant="figure">{describeSchedule(schedule)}</Text>
      {routines.map(({ id, name, items }) => (
        <Stack key={id} gap="xs">
          <Row wrap gap="sm" justify="space-between">
            <Text variant="strong">{name}</Text>
            <Badge label={describePlacement(schedule, id) ?? 'Any day'} />
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {formatExerciseNames(items, exercise)}
          </Text>
        </Stack>
      ))}
      <Text variant="caption">
        This becomes your week, with your own sets, reps and weights. Your other routines are kept,
        and you can edit all of it.
        {missingEquipment.length > 0 &&
          ` It adds to your equipment: ${equipmentListLabel(missingEquipment)}.`}
      </Text>
    </Stack>
  );
}
