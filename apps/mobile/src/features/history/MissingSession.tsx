import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useTerms } from '../../theme/useTerms';
import { Header, Notice, Screen } from '../../ui';
import { Loaded } from '../data';

/** The screen of a workout that is still being read, could not be, or has been deleted. */
export function MissingSession({ read }: { read: UseQueryResult }): ReactNode {
  const { capitalTerm } = useTerms();
  return (
    <Screen header={<Header title={capitalTerm('workout')} />}>
      <Loaded read={read}>
        {() => (
          <Notice
            icon="trash-outline"
            title="No longer in your history"
            message="It was deleted. Go back to see the rest."
          />
        )}
      </Loaded>
    </Screen>
  );
}
