import countBy from 'lodash/countBy';
import { useState, type ReactNode } from 'react';

import type { Bestiary, BestiaryEntry } from '../../queries/game/readBestiary';
import { space } from '../../theme/tokens';
import { Row, Text, useColumnWidth } from '../../ui';
import { useCatalog } from '../data';
import { BossSheet } from './BossSheet';
import { BossTile } from './BossTile';

export function BestiaryGrid({ worldId, entries }: Bestiary): ReactNode {
  const world = useCatalog().theme(worldId);
  const [openEntry, setOpenEntry] = useState<BestiaryEntry | null>(null);
  const tileWidth = Math.floor((useColumnWidth() - 2 * space.lg - space.md) / 2);
  const { met = 0, defeated = 0, outgrown = 0 } = countBy(entries, 'status');
  return (
    <>
      <Text tone="muted" center>
        {met + defeated} of {entries.length} met · {defeated} defeated
        {outgrown > 0 && ` · ${outgrown} revealed by your rank`}
      </Text>
      <Row gap="md" align="stretch" wrap>
        {entries.map((entry) => (
          <BossTile
            key={entry.boss.id}
            world={world}
            entry={entry}
            width={tileWidth}
            onPress={() => setOpenEntry(entry)}
          />
        ))}
      </Row>
      {openEntry && (
        <BossSheet world={world} entry={openEntry} onClose={() => setOpenEntry(null)} />
      )}
    </>
  );
}
