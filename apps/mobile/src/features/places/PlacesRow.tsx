import type { Place } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { readPlaces } from '../../queries/plan/readPlaces';
import { Button, ListGroup, ListRow, Sheet, Text } from '../../ui';
import { describeEquipment } from '../../utils/labels';
import { Loaded, useRead } from '../data';
import { PlaceSheet } from './PlaceSheet';

/** Opens the saved places, to add, edit or delete one. */
export function PlacesRow(): ReactNode {
  const read = useRead(readPlaces);
  const places = read.data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const [editing, setEditing] = useState<{ place?: Place } | null>(null);

  return (
    <>
      <ListRow
        icon="location-outline"
        title="Places"
        subtitle={
          places.map(({ name }) => name).join(', ') || 'For days away from your usual equipment'
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Places"
          onClose={() => setIsOpen(false)}
          footer={<Button label="Add a place" icon="add" onPress={() => setEditing({})} />}
        >
          <Text tone="muted">
            Save what a hotel, a park or another gym has. On a day that you train there, pick it
            before you start.
          </Text>
          <Loaded read={read}>
            {() =>
              places.length > 0 && (
                <ListGroup>
                  {places.map((place) => (
                    <ListRow
                      key={place.id}
                      title={place.name}
                      subtitle={describeEquipment(place.equipment)}
                      onPress={() => setEditing({ place })}
                    />
                  ))}
                </ListGroup>
              )
            }
          </Loaded>
        </Sheet>
      )}
      {editing && (
        <PlaceSheet place={editing.place} places={places} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
