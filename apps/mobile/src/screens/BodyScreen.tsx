import type { Reading } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { BodyMenu } from '../features/body/BodyMenu';
import { BodyTrendSection } from '../features/body/BodyTrendSection';
import { EntryList } from '../features/body/EntryList';
import { KindTiles } from '../features/body/KindTiles';
import { MeasurementSheet } from '../features/body/MeasurementSheet';
import { getAddLabel } from '../features/body/wording';
import type { ScreenProps } from '../navigation/types';
import { Button, Header, Screen } from '../ui';

export function BodyScreen({ navigation, route }: ScreenProps<'Body'>): ReactNode {
  const { kind } = route.params;
  const [sheet, setSheet] = useState<{ entry?: Reading } | null>(null);
  return (
    <Screen
      ownScroll
      header={<Header title="Body" right={<BodyMenu />} />}
      footer={<Button label={getAddLabel(kind)} icon="add" onPress={() => setSheet({})} />}
    >
      <EntryList kind={kind} onEdit={(entry) => setSheet({ entry })}>
        <KindTiles value={kind} onChange={(selected) => navigation.setParams({ kind: selected })} />
        <BodyTrendSection kind={kind} />
      </EntryList>
      {sheet && <MeasurementSheet kind={kind} entry={sheet.entry} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
