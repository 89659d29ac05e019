import { useNavigation } from '@react-navigation/native';
import type { Plan, Profile } from '@tokkun/rules';
import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';

import { regenerate } from '../../actions/plan';
import { Button, ConfirmSheet, ListGroup, ListRow } from '../../ui';
import { describeEquipment } from '../../utils/labels';
import { PauseRow } from '../calendar/PauseRow';
import { useAction, useServices } from '../data';
import { PlacesRow } from '../places/PlacesRow';
import { describeRebuild } from '../routines/wording';
import { describeFit } from './fitWording';

export function PlanUpkeep({ plan, profile }: { plan: Plan; profile: Profile }): ReactNode {
  const navigation = useNavigation();
  const { toast } = useServices();
  const [confirming, setConfirming] = useState(false);
  const rebuild = useAction(regenerate, () => {
    setConfirming(false);
    toast('Your new plan is ready.');
  });
  return (
    <>
      <ListGroup>
        <ListRow
          icon="albums-outline"
          title="Routines and schedule"
          subtitle="Build your own, or start any of them"
          onPress={() => navigation.navigate('Routines')}
        />
        <ListRow
          icon="options-outline"
          title="Training settings"
          subtitle={compact([describeEquipment(profile.equipment), describeFit(profile)]).join(
            ' · ',
          )}
          onPress={() => navigation.navigate('TrainingSettings')}
        />
        <PlacesRow />
        <PauseRow />
      </ListGroup>
      <Button
        label="Regenerate"
        icon="refresh"
        variant="secondary"
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmSheet
          title="Regenerate your plan?"
          message={`${describeRebuild(plan) ?? 'You get a fresh choice of exercises for the same settings, and your swaps are replaced.'} Your harder versions, weekdays, number of sets, history and records stay.`}
          confirmLabel="Regenerate"
          busy={rebuild.busy}
          onConfirm={rebuild.run}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
