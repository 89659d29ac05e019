import { useClock } from '@tokkun/mobile/src/features/data';
import {
  Button,
  ListGroup,
  ListRow,
  PageTitle,
  Row,
  Screen,
  Section,
  Segmented,
  ToggleRow,
} from '@tokkun/mobile/src/ui';
import { HOUR } from '@tokkun/rules';
import { reloadAppAsync } from 'expo';
import moment from 'moment';
import { useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { scenarios, type ScenarioName } from '../../scenarios';
import { controls } from '../controls';
import { expireSubscription } from '../standIns/billing';
import { usePanelRequest } from './usePanelRequest';

const CLOCK_STEPS = {
  '−1 day': -24 * HOUR,
  '+1 hour': HOUR,
  '+1 day': 24 * HOUR,
  '+1 week': 7 * 24 * HOUR,
};
const PURCHASE_OUTCOMES = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'fail', label: 'Fail' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'pending', label: 'Pending' },
] as const;

export function DevPanel(): ReactNode {
  const [open, toggle] = useReducer((wasOpen) => !wasOpen, false);
  usePanelRequest(toggle);
  if (!open) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen footer={<Button label="Close dev panel" onPress={toggle} />}>
        <PageTitle title="Dev panel" />
        <ClockControls />
        <ConditionControls />
        <ScenarioControls />
      </Screen>
    </View>
  );
}

function ClockControls(): ReactNode {
  const { clockOffset } = useStore(controls);
  return (
    <Section title={useClock((now) => moment(now).format('dddd D MMMM YYYY, HH:mm'))}>
      <Row gap="sm" wrap>
        {Object.entries({ ...CLOCK_STEPS, 'Real time': -clockOffset }).map(([label, step]) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            small
            onPress={() => controls.setState({ clockOffset: clockOffset + step })}
          />
        ))}
      </Row>
    </Section>
  );
}

function ConditionControls(): ReactNode {
  const state = useStore(controls);
  const set = controls.setState;
  return (
    <>
      <ListGroup>
        <ToggleRow title="Offline" value={state.offline} onChange={(offline) => set({ offline })} />
        <ToggleRow
          title="Disk full"
          value={state.diskFull}
          onChange={(diskFull) => set({ diskFull })}
        />
        <ToggleRow
          title="Store out of reach"
          value={!state.storeReachable}
          onChange={(down) => set({ storeReachable: !down })}
        />
        <ToggleRow
          title="Refuse notifications"
          subtitle="In a browser, when next asked"
          value={!state.allowNotifications}
          onChange={(refuse) => set({ allowNotifications: !refuse, permission: 'unasked' })}
        />
        <ListRow
          title="Expire the subscription"
          onPress={() => expireSubscription().then(() => reloadAppAsync())}
        />
      </ListGroup>
      <Section title="Purchases">
        <Segmented
          kind="choice"
          label="Purchases"
          options={PURCHASE_OUTCOMES}
          value={state.purchases}
          onChange={(purchases) => set({ purchases })}
        />
      </Section>
    </>
  );
}

function ScenarioControls(): ReactNode {
  async function load(pendingScenario: ScenarioName): Promise<void> {
    await controls.setState({ pendingScenario });
    await reloadAppAsync();
  }
  return (
    <Section title="Replace this account’s data with">
      <ListGroup>
        {Object.entries(scenarios).map(([name, { label }]) => (
          <ListRow key={name} title={label} onPress={() => load(name as ScenarioName)} />
        ))}
      </ListGroup>
    </Section>
  );
}
