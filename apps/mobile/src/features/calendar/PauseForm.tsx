import { useNavigation } from '@react-navigation/native';
import { addDays, type LocalDate } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { pauseTraining } from '../../actions/plan';
import { Button, Header, Screen, Section, Segmented, Text } from '../../ui';
import { DateField } from '../../ui/DateField';
import { useAccount, useAction, useClock, useServices } from '../data';
import { describePause } from './PauseStatus';

const DEFAULT_PAUSE_DAYS = 7;
const END_OPTIONS = [
  { value: 'open', label: 'I resume' },
  { value: 'date', label: 'A date' },
] as const;

export function PauseForm(): ReactNode {
  const navigation = useNavigation();
  const { toast } = useServices();
  const today = useClock(useAccount().today);
  const [chosenFirstDay, setFirstDay] = useState(today);
  const [lastDay, setLastDay] = useState<LocalDate | null>(null);
  const firstDay = chosenFirstDay < today ? today : chosenFirstDay;
  const error = lastDay && lastDay < firstDay ? 'The last day cannot be before the first.' : null;
  const pause = useAction(pauseTraining, () => {
    toast(`${describePause({ firstDay, lastDay, isResumed: false }, today)}.`);
    navigation.goBack();
  });

  return (
    <Screen
      header={<Header title="Pause training" />}
      footer={
        <Button
          label="Pause"
          icon="pause"
          disabled={error !== null}
          busy={pause.busy}
          onPress={() => pause.run({ firstDay, lastDay })}
        />
      }
    >
      <Text tone="muted">
        Ill, injured or away? Paused days are rest days: your streak is safe, and you get no
        reminders. Each week’s boss comes and goes as usual.
      </Text>
      <DateField label="First day" value={firstDay} minDate={today} onChange={setFirstDay} />
      <Section title="Until">
        <Segmented
          kind="choice"
          label="Until"
          options={END_OPTIONS}
          value={lastDay ? 'date' : 'open'}
          onChange={(end) =>
            setLastDay(
              end === 'date' ? (lastDay ?? addDays(firstDay, DEFAULT_PAUSE_DAYS - 1)) : null,
            )
          }
        />
      </Section>
      {lastDay && (
        <DateField
          label="Last day"
          value={lastDay}
          minDate={firstDay}
          error={error}
          onChange={setLastDay}
        />
      )}
    </Screen>
  );
}
