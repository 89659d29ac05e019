import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import type { RestorePreview } from '../../actions/transfer';
import type { Holdings } from '../../db/backupRepo';
import { ConfirmSheet, ListGroup, ListRow } from '../../ui';
import { formatCount, formatNumber } from '../../utils/format';
import { formatMoment } from './formatMoment';
import { formatNonBreakingDate } from './formatNonBreakingDate';
import { RefusalSheet } from './RefusalSheet';
import { ReminderOfferSheet } from './ReminderOfferSheet';
import { RESTORE_WORDING } from './restoreWording';
import type { Restore } from './useRestore';
import { WorkingSheet } from './WorkingSheet';

function describe({ workouts, xp, lastDay }: Holdings): string {
  return compact([
    formatCount(workouts, 'workout'),
    `${formatNumber(xp ?? 0)} XP`,
    lastDay && `last trained ${formatNonBreakingDate(lastDay)}`,
  ]).join(' · ');
}

function describeEffect({ backup, onPhone, isPhoneCorrupt }: RestorePreview): string {
  if (isPhoneCorrupt) {
    return 'It replaces the damaged training data on this phone, with anything you logged since the backup. No copy is kept, so you can’t undo this.';
  }
  if (onPhone?.xp === null) {
    return 'It brings back your plan, history, character, own exercises and settings.';
  }
  return RESTORE_WORDING[backup.operation].effect;
}

/** Draws nothing until a file has been picked. */
export function RestoreSheet({ restore }: { restore: Restore }): ReactNode {
  const { preview, refusal, busy, progress, pickFile, confirm, close } = restore;
  if (busy) {
    return (
      <WorkingSheet title={preview ? 'Restoring' : 'Checking the backup'} progress={progress} />
    );
  }
  if (refusal) {
    return (
      <RefusalSheet
        title="Not restored"
        reason={refusal}
        onPickAnother={pickFile}
        onClose={close}
      />
    );
  }
  if (restore.offeredReminder) {
    return (
      <ReminderOfferSheet time={restore.offeredReminder} onClose={restore.closeReminderOffer} />
    );
  }
  if (!preview) return null;

  const { backup, inBackup, onPhone } = preview;
  const replaces = onPhone?.xp !== null;
  const wording = RESTORE_WORDING[backup.operation];
  return (
    <ConfirmSheet
      title={wording.title}
      message={describeEffect(preview)}
      confirmLabel={wording.confirmLabel}
      danger={replaces}
      onConfirm={() => confirm(preview)}
      onClose={close}
    >
      <ListGroup>
        <ListRow
          icon="archive-outline"
          title={`${wording.datePrefix} ${formatMoment(backup.createdAt)}`}
          subtitle={describe(inBackup)}
        />
        {onPhone && replaces && (
          <ListRow
            icon="phone-portrait-outline"
            title="On this phone now"
            subtitle={describe(onPhone)}
          />
        )}
        {onPhone?.inProgress && (
          <ListRow
            icon="warning-outline"
            tone="danger"
            title="Your workout in progress is discarded"
          />
        )}
        {inBackup.inProgress && (
          <ListRow icon="play-outline" title="The backup has an unfinished workout" />
        )}
      </ListGroup>
    </ConfirmSheet>
  );
}
