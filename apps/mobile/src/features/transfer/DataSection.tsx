import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { exportCsv, saveBackup } from '../../actions/transfer';
import { ListGroup, ListRow, Section, Text } from '../../ui';
import { useAccess, useAccount, useServices, useSettings, useTask } from '../data';
import { formatMoment } from './formatMoment';
import { RestoreSheet } from './RestoreSheet';
import { useProgress } from './useProgress';
import { useRestore } from './useRestore';
import { WorkingSheet } from './WorkingSheet';

export function DataSection(): ReactNode {
  const account = useAccount();
  const navigation = useNavigation();
  const { files, toast } = useServices();
  const { lastBackupAt } = useSettings();
  const restorePoint = useStore(account.restorePoint);
  const locked = useAccess() === 'locked';
  const progress = useProgress();
  const restore = useRestore();
  const backUp = useTask(async () => {
    const isSaved = await saveBackup(account, files, progress.begin());
    if (!isSaved) toast('No backup was saved.');
  });
  const exportSets = useTask(async () => files.share(await exportCsv(account, progress.begin())));

  return (
    <Section title="Your data">
      <ListGroup>
        <ListRow
          icon="archive-outline"
          title="Back up now"
          subtitle={
            lastBackupAt === null
              ? 'No backup yet. Your training is only on this phone.'
              : `Last backup: ${formatMoment(lastBackupAt)}`
          }
          onPress={backUp.run}
        />
        <ListRow
          icon="refresh-outline"
          title="Restore a backup"
          subtitle="Replaces what is on this phone"
          onPress={restore.pickFile}
        />
        {restorePoint && (
          <ListRow
            icon="arrow-undo-outline"
            title={restorePoint.replacedBy === 'undo' ? 'Redo restore' : 'Undo restore'}
            subtitle={`Back to this phone’s data of ${formatMoment(restorePoint.createdAt)}`}
            onPress={() => restore.previewRestorePoint(restorePoint)}
          />
        )}
        <ListRow
          icon="share-outline"
          title="Export CSV"
          subtitle="Every set, for a spreadsheet"
          onPress={exportSets.run}
        />
        <ListRow
          icon={locked ? 'lock-closed-outline' : 'download-outline'}
          title="Import workouts"
          subtitle="From Strong, Hevy, FitNotes, Fitbod or JEFIT"
          onPress={() => navigation.navigate(locked ? 'Paywall' : 'Import')}
        />
      </ListGroup>
      <Text variant="caption">
        Tokkun keeps no copy of a backup. Save the file somewhere other than this phone.
      </Text>
      {backUp.busy && <WorkingSheet title="Backing up" progress={progress} />}
      {exportSets.busy && <WorkingSheet title="Exporting" progress={progress} />}
      <RestoreSheet restore={restore} />
    </Section>
  );
}
