import type { ReactNode } from 'react';

import { ListGroup, ListRow, Section, ToggleRow } from '../../ui';
import { useSettings } from '../data';
import { useBodyOptions } from './useBodyOptions';

export function BodySettings(): ReactNode {
  const { isBodyShown } = useSettings();
  const { shareCsv, setIsShown } = useBodyOptions();
  return (
    <Section title="Body">
      <ListGroup>
        <ToggleRow
          icon="scale-outline"
          title="Body measurements"
          subtitle="On Home and in Progress. Hiding them deletes nothing."
          value={isBodyShown}
          onChange={setIsShown}
        />
        {isBodyShown && (
          <ListRow
            icon="share-outline"
            title="Export measurements"
            subtitle="Every entry, as CSV"
            onPress={shareCsv}
          />
        )}
      </ListGroup>
    </Section>
  );
}
