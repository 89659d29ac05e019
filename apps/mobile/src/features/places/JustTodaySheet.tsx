import { useNavigation } from '@react-navigation/native';
import { SESSION_MINUTES_OPTIONS, adaptRoutine, type LocalDate, type Routine } from '@tokkun/rules';
import { useEffect, useState, type ReactNode } from 'react';

import { readPlaces } from '../../queries/plan/readPlaces';
import { readCurrentTraining } from '../../queries/settings/readCurrentTraining';
import { Section, Segmented, Sheet, Text } from '../../ui';
import { Loaded, useCatalog, useRead } from '../data';
import { StartButton } from '../home/StartButton';
import { describeRoutineSize } from '../plan/wording';
import { getSavedPlaceKey, listPlaceOptions, PlaceChoice, USUAL_PLACE_KEY } from './PlaceChoice';
import { PlaceSheet } from './PlaceSheet';
import { SessionPreview } from './SessionPreview';

const FULL_LENGTH = 0;
const TIME_OPTIONS = [
  ...SESSION_MINUTES_OPTIONS.map((value) => ({
    value,
    label: `${value} min`,
    spokenLabel: `${value} minutes`,
  })),
  { value: FULL_LENGTH, label: 'Full', spokenLabel: 'Full length' },
];

interface JustTodaySheetProps {
  routine: Routine;
  /** The missed date that the session makes up. */
  makeUpFor?: LocalDate;
  initialMinutes?: number;
  onClose(): void;
}

/** Starts one session with less time or at another place. The plan does not change. */
export function JustTodaySheet({
  routine,
  makeUpFor,
  initialMinutes = FULL_LENGTH,
  onClose,
}: JustTodaySheetProps): ReactNode {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const training = useRead(readCurrentTraining);
  const places = useRead(readPlaces).data ?? [];
  const [minutes, setMinutes] = useState(initialMinutes);
  const [placeKey, setPlaceKey] = useState(USUAL_PLACE_KEY);
  const [isAddingPlace, setIsAddingPlace] = useState(false);
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  if (training.isPending) return null;
  if (!training.data) {
    return (
      <Sheet title="Just for today" onClose={onClose}>
        <Loaded read={training}>{() => null}</Loaded>
      </Sheet>
    );
  }
  const placeOptions = listPlaceOptions(training.data.profile, places);
  const changes = {
    minutes: minutes === FULL_LENGTH ? undefined : minutes,
    equipment: placeOptions.find(({ key }) => key === placeKey)?.equipment,
  };
  const adapted = adaptRoutine(routine, changes, training.data.profile, catalog);
  const footer = adapted.items.length > 0 && (
    <>
      <Text tone="muted" center aria-live="polite">
        {describeRoutineSize(adapted, catalog.exercise)}
      </Text>
      <StartButton source={{ kind: 'planned', routineId: routine.id, makeUpFor, changes }} />
    </>
  );

  return (
    <>
      <Sheet title="Just for today" onClose={onClose} footer={footer}>
        <Text tone="muted">It still counts as {routine.name}, and your plan stays as it is.</Text>
        <Section title="Time I have">
          <Segmented
            kind="choice"
            label="Time I have"
            options={TIME_OPTIONS}
            value={minutes}
            onChange={setMinutes}
          />
        </Section>
        <PlaceChoice
          options={placeOptions}
          selectedKey={placeKey}
          onSelect={setPlaceKey}
          onAdd={() => setIsAddingPlace(true)}
        />
        <SessionPreview items={adapted.items} plannedItems={routine.items} />
      </Sheet>
      {isAddingPlace && (
        <PlaceSheet
          places={places}
          onSaved={(name) => setPlaceKey(getSavedPlaceKey(name))}
          onClose={() => setIsAddingPlace(false)}
        />
      )}
    </>
  );
}
