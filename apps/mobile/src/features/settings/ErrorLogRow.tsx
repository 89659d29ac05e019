import type { ReactNode } from 'react';

import { exportErrorLog } from '../../actions/errorLog';
import { ListRow } from '../../ui';
import { useServices, useTask } from '../data';

export function ErrorLogRow(): ReactNode {
  const services = useServices();
  const share = useTask(async () => services.files.share(await exportErrorLog(services)));
  return (
    <ListRow
      icon="bug-outline"
      title="Share error log"
      subtitle="For support. It holds no personal data."
      onPress={share.run}
    />
  );
}
