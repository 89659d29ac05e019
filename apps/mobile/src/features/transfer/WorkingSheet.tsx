import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ProgressBar, Row, Sheet, Text } from '../../ui';
import type { Progress } from './useProgress';

interface WorkingSheetProps {
  title: string;
  progress: Progress;
}

/** Covers the app while long work has the database to itself. */
export function WorkingSheet(props: WorkingSheetProps): ReactNode {
  return (
    <Sheet title={props.title}>
      <Meter {...props} />
    </Sheet>
  );
}

function Meter({ title, progress }: WorkingSheetProps): ReactNode {
  const fraction = useStore(progress.fraction);
  return (
    <>
      <ProgressBar label={title} fraction={fraction} />
      <Row gap="sm">
        <Text tone="muted" grow>
          Keep Tokkun open until this is done.
        </Text>
        <Text variant="figure">{Math.floor(fraction * 100)}%</Text>
      </Row>
    </>
  );
}
