import { EQUIPMENT } from '@tokkun/contract';
import type { Place } from '@tokkun/rules';
import { z } from 'zod';

import type { Account } from '../../account/account';
import { deletePlace, selectPlaces, upsertPlace } from '../../db/placeRepo';
import { requireUnlocked, UserError } from '../errors';

const MAX_NAME_LENGTH = 40;

export type PlaceDraft = Omit<Place, 'id'>;

/** Validates the place with `id`, or a new one, among the saved `places`. */
export function createPlaceSchema(
  places: readonly Place[],
  id?: number,
): z.ZodType<PlaceDraft, PlaceDraft> {
  const takenNames = places
    .filter((place) => place.id !== id)
    .map(({ name }) => name.toLowerCase());
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name')
      .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters at most`)
      .refine(
        (name) => !takenNames.includes(name.toLowerCase()),
        'You already have a place with this name',
      ),
    equipment: z.array(z.enum(EQUIPMENT)),
  });
}

/** Adds a place, or changes the one with `id`. Returns its name as it was saved. */
export async function savePlace(account: Account, draft: PlaceDraft, id?: number): Promise<string> {
  requireUnlocked(account);
  return account.db.write(async (sql) => {
    const { data, error } = createPlaceSchema(await selectPlaces(sql), id).safeParse(draft);
    if (error) throw new UserError(error.issues[0]?.message);
    await upsertPlace(sql, { ...data, id });
    return data.name;
  });
}

export async function removePlace(account: Account, id: number): Promise<void> {
  requireUnlocked(account);
  await account.db.write((sql) => deletePlace(sql, id));
}
