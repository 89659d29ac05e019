import type { ReactNode } from 'react';

import { useRead } from '../features/data';
import { MissingSession } from '../features/history/MissingSession';
import { SessionEditor } from '../features/history/SessionEditor';
import type { ScreenProps } from '../navigation/types';
import { readSessionDetail } from '../queries/progress/history';

export function EditSessionScreen({ route }: ScreenProps<'EditSession'>): ReactNode {
  const read = useRead(readSessionDetail, route.params.sessionId);
  return read.data ? <SessionEditor session={read.data} /> : <MissingSession read={read} />;
}
