import type { ReactNode } from 'react';

import { useLogError } from '../features/data';
import { ErrorLogRow } from '../features/settings/ErrorLogRow';
import { CrashBoundary } from '../features/shell/CrashBoundary';
import { CRASH_NOTICE, Recovery } from '../features/shell/Recovery';
import { ListGroup } from '../ui';
import { NavigationRoot } from './NavigationRoot';

/** Catches a render error outside an open account. `SignedIn` has a boundary of its own. */
export function AppCrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <CrashBoundary
      onError={useLogError('render')}
      renderFallback={(retry) => (
        <NavigationRoot>
          <Recovery {...CRASH_NOTICE} onRetry={retry}>
            <ListGroup>
              <ErrorLogRow />
            </ListGroup>
          </Recovery>
        </NavigationRoot>
      )}
    >
      {children}
    </CrashBoundary>
  );
}
