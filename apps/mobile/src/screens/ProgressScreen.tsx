import { useState, type ReactNode } from 'react';

import { useSettings } from '../features/data';
import { HistoryList } from '../features/history/HistoryList';
import { Overview } from '../features/progress/Overview';
import { RecordList } from '../features/progress/RecordList';
import type { TabProps } from '../navigation/types';
import { IconButton, PageTitle, Screen, Segmented } from '../ui';
import { PinnedBar } from '../ui/PinnedBar';

const SECTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'records', label: 'Records' },
  { value: 'history', label: 'History' },
] as const;

export function ProgressScreen({ navigation }: TabProps<'Progress'>): ReactNode {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('overview');
  const { isBodyShown } = useSettings();
  return (
    <Screen
      ownScroll={section !== 'overview'}
      header={
        <PinnedBar atTop>
          <PageTitle
            title="Progress"
            right={
              <>
                {isBodyShown && (
                  <IconButton
                    icon="scale-outline"
                    label="Body"
                    onPress={() => navigation.navigate('Body', { kind: 'weight' })}
                  />
                )}
                <IconButton
                  icon="search"
                  label="Find an exercise"
                  onPress={() => navigation.navigate('Library')}
                />
              </>
            }
          />
          <Segmented label="Progress" options={SECTIONS} value={section} onChange={setSection} />
        </PinnedBar>
      }
    >
      {section === 'overview' && <Overview />}
      {section === 'records' && <RecordList />}
      {section === 'history' && <HistoryList />}
    </Screen>
  );
}
