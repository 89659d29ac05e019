import type { Place } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { selectPlaces } from '../../db/placeRepo';

export const readPlaces = (account: Account): Promise<Place[]> => account.db.read(selectPlaces);
