import { APP_SOURCES, SOURCE_NAMES, type AppSource } from '@tokkun/transfer';
import type { ReactNode } from 'react';

import { Button, ListGroup, ListRow, Section, Text } from '../../ui';
import { ImportPage } from './ImportPage';
import { PastImports } from './PastImports';

const WHERE_TO_EXPORT: Record<AppSource, string> = {
  strong: 'Profile › Settings › Export data',
  hevy: 'Profile › Settings › Export & Import Data',
  fitnotes: 'Settings › Spreadsheet Export',
  fitbod: 'Log › Settings › Export Workout Data',
  jefit: 'Settings › Export Data',
  tokkun: 'Settings › Export CSV',
};

export function ImportStart({ onPickFile }: { onPickFile(): void }): ReactNode {
  return (
    <ImportPage footer={<Button label="Choose a file" icon="document" onPress={onPickFile} />}>
      <Text variant="prose">
        Bring your history with you. It fills your records, charts and previous values, and you see
        what will be added before anything is saved.
      </Text>
      <Section title="Save a CSV file from your app">
        <ListGroup>
          {APP_SOURCES.map((source) => (
            <ListRow
              key={source}
              icon="document-text-outline"
              title={SOURCE_NAMES[source]}
              subtitle={WHERE_TO_EXPORT[source]}
            />
          ))}
        </ListGroup>
        <Text variant="caption">
          Strong, Hevy and FitNotes export body measurements as a second file. Import it the same
          way.
        </Text>
      </Section>
      <PastImports />
    </ImportPage>
  );
}
