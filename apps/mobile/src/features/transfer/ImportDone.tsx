import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/types';
import { Button, Notice } from '../../ui';
import { formatCount } from '../../utils/format';
import { ImportPage } from './ImportPage';
import { PastImports } from './PastImports';

interface ImportDoneProps {
  imported: number;
  onStartOver(): void;
}

export function ImportDone({ imported, onStartOver }: ImportDoneProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  return (
    <ImportPage
      footer={
        <>
          <Button
            label="See your progress"
            onPress={() => navigation.popTo('Tabs', { screen: 'Progress' })}
          />
          <Button label="Import another file" variant="plain" small onPress={onStartOver} />
        </>
      }
    >
      <Notice
        icon="checkmark-circle"
        title={`${formatCount(imported, 'workout')} imported`}
        message="Your history, records and charts are up to date, and the logger knows what you lifted last."
      />
      <PastImports onUndone={onStartOver} />
    </ImportPage>
  );
}
