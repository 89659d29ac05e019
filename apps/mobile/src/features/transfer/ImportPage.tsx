import type { ReactNode } from 'react';

import { Header, Screen } from '../../ui';

/** The frame that every step of an import shares. */
export function ImportPage(props: { footer: ReactNode; children: ReactNode }): ReactNode {
  return <Screen header={<Header title="Import workouts" />} {...props} />;
}
