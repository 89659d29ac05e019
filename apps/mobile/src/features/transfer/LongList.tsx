import { useState, type ReactNode } from 'react';

import { Button, ListGroup } from '../../ui';
import { formatNumber } from '../../utils/format';

const FIRST_ROWS = 8;
const MORE_ROWS = 100;

interface LongListProps<Item> {
  items: readonly Item[];
  /** What the items are, for the button that shows more of them. */
  plural: string;
  renderRow(item: Item, index: number): ReactNode;
}

/** A list inside a scrolling page. It starts short, as a file can give it thousands of rows. */
export function LongList<Item>({ items, plural, renderRow }: LongListProps<Item>): ReactNode {
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <>
      <ListGroup>{items.slice(0, shown).map(renderRow)}</ListGroup>
      {items.length > shown && (
        <Button
          label={`More ${plural} (${formatNumber(items.length - shown)})`}
          variant="plain"
          small
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}
