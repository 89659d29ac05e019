import { zodResolver } from '@hookform/resolvers/zod';
import type { Place } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';

import {
  createPlaceSchema,
  removePlace,
  savePlace,
  type PlaceDraft,
} from '../../actions/plan/places';
import { Button, ConfirmSheet, Sheet, TextField } from '../../ui';
import { DiscardSheet } from '../../ui/DiscardSheet';
import { useAction } from '../data';
import { EquipmentChoice } from '../onboarding/EquipmentChoice';

interface PlaceSheetProps {
  /** Leave out to add a place. */
  place?: Place;
  places: readonly Place[];
  onSaved?(name: string): void;
  onClose(): void;
}

export function PlaceSheet({ place, places, onSaved, onClose }: PlaceSheetProps): ReactNode {
  const [prompt, setPrompt] = useState<'discard' | 'delete' | null>(null);
  const { control, handleSubmit, formState } = useForm<PlaceDraft>({
    defaultValues: { name: place?.name ?? '', equipment: place?.equipment ?? [] },
    resolver: zodResolver(createPlaceSchema(places, place?.id)),
  });
  const remove = useAction(removePlace, onClose);
  const save = useAction(savePlace, (name) => {
    onClose();
    onSaved?.(name);
  });

  return (
    <>
      <Sheet
        title={place ? 'Edit place' : 'New place'}
        onClose={formState.isDirty ? () => setPrompt('discard') : onClose}
        footer={
          <Button
            label="Save place"
            busy={save.busy}
            onPress={handleSubmit((draft) => save.run(draft, place?.id))}
          />
        }
      >
        <PlaceFields control={control} />
        {place && (
          <Button label="Delete place" variant="plainDanger" onPress={() => setPrompt('delete')} />
        )}
      </Sheet>
      {prompt === 'discard' && <DiscardSheet onDiscard={onClose} onClose={() => setPrompt(null)} />}
      {prompt === 'delete' && place && (
        <ConfirmSheet
          title={`Delete ${place.name}?`}
          message="Your plan and your history stay as they are."
          confirmLabel="Delete"
          danger
          busy={remove.busy}
          onConfirm={() => remove.run(place.id)}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}

function PlaceFields({ control }: { control: Control<PlaceDraft> }): ReactNode {
  const name = useController({ control, name: 'name' });
  const equipment = useController({ control, name: 'equipment' }).field;
  return (
    <>
      <TextField
        label="Name"
        placeholder="Hotel, park, the office gym…"
        ref={name.field.ref}
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
      />
      <EquipmentChoice value={equipment.value} onChange={equipment.onChange} />
    </>
  );
}
