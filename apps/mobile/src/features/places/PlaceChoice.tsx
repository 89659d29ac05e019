import type { Equipment } from '@tokkun/contract';
import type { Place, Profile } from '@tokkun/rules';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { Button, Icon, ListGroup, ListRow, Section, Stack } from '../../ui';
import { describeEquipment } from '../../utils/labels';

interface PlaceOption {
  key: string;
  title: string;
  subtitle: string;
  /** Undefined for the usual equipment. */
  equipment?: Equipment[];
}

export const USUAL_PLACE_KEY = 'usual';
export const getSavedPlaceKey = (name: string): string => `saved:${name}`;

export function listPlaceOptions(profile: Profile, places: readonly Place[]): PlaceOption[] {
  return compact<PlaceOption>([
    {
      key: USUAL_PLACE_KEY,
      title: 'My usual place',
      subtitle: describeEquipment(profile.equipment),
    },
    ...places.map(({ name, equipment }) => ({
      key: getSavedPlaceKey(name),
      title: name,
      subtitle: describeEquipment(equipment),
      equipment,
    })),
    profile.equipment.length > 0 && {
      key: 'anywhere',
      title: 'Anywhere',
      subtitle: describeEquipment([]),
      equipment: [],
    },
  ]);
}

interface PlaceChoiceProps {
  options: readonly PlaceOption[];
  selectedKey: string;
  onSelect(key: string): void;
  onAdd(): void;
}

export function PlaceChoice({
  options,
  selectedKey,
  onSelect,
  onAdd,
}: PlaceChoiceProps): ReactNode {
  return (
    <Section
      title="Today I’m at"
      right={<Button label="Add a place" icon="add" variant="plain" small onPress={onAdd} />}
    >
      <Stack role="radiogroup" aria-label="Place">
        <ListGroup>
          {options.map(({ key, title, subtitle }) => {
            const isSelected = key === selectedKey;
            return (
              <ListRow
                key={key}
                role="radio"
                aria-checked={isSelected}
                title={title}
                subtitle={subtitle}
                right={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    tone={isSelected ? 'accent' : 'muted'}
                  />
                }
                onPress={() => onSelect(key)}
              />
            );
          })}
        </ListGroup>
      </Stack>
    </Section>
  );
}
