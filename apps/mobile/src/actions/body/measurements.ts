import { describeMeasurementLimits, isLargeJump, isValidMeasurement } from '@tokkun/rules';
import type { LocalDate, Measurement, MeasurementKind, Reading } from '@tokkun/rules';

import type { Account } from '../../account/account';
import * as repo from '../../db/measurementRepo';
import { readBodySummary } from '../../queries/body/summary';
import { requireUnlocked, UserError } from '../errors';

export interface MeasurementEdit extends Measurement {
  /** The day of the entry that is being corrected. */
  originalDay?: LocalDate;
  /** The user has confirmed a large jump. */
  isConfirmed?: boolean;
}

export interface UnconfirmedJump {
  value: number;
  /** The nearest entry. */
  reference: Reading;
}

function validateValue(account: Account, kind: MeasurementKind, value: number): void {
  if (isValidMeasurement({ kind, value })) return;
  throw new UserError(`${describeMeasurementLimits(kind, account.settings.getState().unit)}.`);
}

/** Replaces the day's entry of that kind, or saves nothing and returns the jump to confirm. */
export function saveMeasurement(
  account: Account,
  edit: MeasurementEdit,
): Promise<UnconfirmedJump | null> {
  const { kind, day, value, originalDay, isConfirmed } = edit;
  return account.db.write(async (sql) => {
    requireUnlocked(account);
    validateValue(account, kind, value);
    // After travel westwards, an entry that is being corrected can lie in the future.
    if (day > account.today() && day !== originalDay) {
      throw new UserError('Choose today or an earlier day.');
    }
    const reference = await repo.findNearestReading(sql, kind, day, originalDay ?? day);
    if (reference && !isConfirmed && isLargeJump(value, reference.value)) {
      return { value, reference };
    }
    if (originalDay) await repo.deleteMeasurementRow(sql, kind, originalDay);
    await repo.upsertMeasurement(sql, { kind, day, value });
    return null;
  });
}

export function deleteMeasurement(
  account: Account,
  kind: MeasurementKind,
  day: LocalDate,
): Promise<void> {
  return account.db.write((sql) => repo.deleteMeasurementRow(sql, kind, day));
}

/** Its milestones start from the current trend. */
export function saveMeasurementGoal(
  account: Account,
  kind: MeasurementKind,
  targetValue: number,
): Promise<void> {
  return account.db.write(async (sql) => {
    requireUnlocked(account);
    validateValue(account, kind, targetValue);
    const summary = await readBodySummary(sql, kind);
    if (!summary) throw new UserError('Add an entry before you set a goal.');
    await repo.upsertGoal(sql, { kind, startValue: summary.trend, targetValue });
  });
}

export function removeMeasurementGoal(account: Account, kind: MeasurementKind): Promise<void> {
  return account.db.write((sql) => repo.deleteGoal(sql, kind));
}
