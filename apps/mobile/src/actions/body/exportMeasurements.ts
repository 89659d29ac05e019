import { formatMeasurementsCsv } from '@tokkun/transfer';

import type { Account } from '../../account/account';
import { readAllMeasurements } from '../../db/measurementRepo';
import type { OutgoingFile } from '../../services/files';
import { UserError } from '../errors';

export async function exportMeasurements(account: Account): Promise<OutgoingFile> {
  const measurements = await account.db.read(readAllMeasurements);
  if (measurements.length === 0) throw new UserError('There are no measurements to export yet.');
  return {
    name: `tokkun-measurements-${account.today()}.csv`,
    mimeType: 'text/csv',
    text: formatMeasurementsCsv(measurements, account.settings.getState().unit),
  };
}
