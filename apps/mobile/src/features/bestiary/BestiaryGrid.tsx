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
  const metCount = entries.filter(({ status }) => status !== 'unknown').length;
  const defeatedCount = entries.filter(({ status }) => status === 'defeated').length;
  return (
    <>
      <Text tone="muted" center>
        {metCount} of {entries.length} met · {defeatedCount} defeated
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
