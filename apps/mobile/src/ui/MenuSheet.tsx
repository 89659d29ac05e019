import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { ListGroup, ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  detail?: string;
  icon: IconName;
  danger?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  /** Falsy entries are left out, so an item can depend on a condition. */
  items: (MenuItem | false | null | undefined)[];
  onClose(): void;
}

/** Closes itself before it calls the chosen item. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {compact(items).map((item, index) => (
          <ListRow
            key={index}
            title={item.label}
            subtitle={item.detail}
            icon={item.icon}
            tone={item.danger ? 'danger' : undefined}
            right={null}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
