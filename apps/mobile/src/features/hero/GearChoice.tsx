import { GEAR_SLOT_LABELS, type HeroLook } from '@tokkun/art';
import type { GearRequirement } from '@tokkun/rules';
import without from 'lodash/without';
import { useMemo, type ReactNode } from 'react';

import { addGearId } from '../../actions/game/changeHero';
import { GEAR_PIECES, readGear, type GearPiece, type GearView } from '../../queries/game/readGear';
import { Section, Text } from '../../ui';
import { Loaded, useCatalog, useRead } from '../data';
import { describeRequirement, GEAR_VIEW_BOXES } from './gearDisplay';
import { PortraitTile } from './PortraitTile';
import { TileRow } from './TileRow';

const TILE_WIDTH = 92;

interface GearGroup {
  source: GearRequirement['source'];
  title: string;
  hint: string;
}

const GROUPS: GearGroup[] = [
  { source: 'weeks', title: 'Full weeks', hint: 'Do every planned workout of a week.' },
  { source: 'victories', title: 'Victories', hint: 'Win a weekly fight and claim it.' },
  { source: 'story', title: 'Keepsakes', hint: 'Reach a world’s ending.' },
];

interface GearChoiceProps {
  look: HeroLook;
  gearIds: string[];
  onChange(gearIds: string[]): void;
}

export function GearChoice(props: GearChoiceProps): ReactNode {
  return (
    <Loaded read={useRead(readGear)}>
      {(gear) =>
        GROUPS.map((group) => <GearRow key={group.source} group={group} gear={gear} {...props} />)
      }
    </Loaded>
  );
}

interface GearRowProps extends GearChoiceProps {
  group: GearGroup;
  gear: GearView;
}

function GearRow({ group: { source, title, hint }, gear, ...choice }: GearRowProps): ReactNode {
  const pieces = GEAR_PIECES.filter(({ requirement }) => requirement.source === source);
  const isEarned = ({ id }: GearPiece): boolean => gear.earnedIds.includes(id);
  const earnedCount = pieces.filter(isEarned).length;
  const showsCount = source !== 'story' && earnedCount > 0 && earnedCount < pieces.length;
  return (
    <Section
      title={title}
      right={<Text variant="caption">{`${earnedCount} of ${pieces.length} earned`}</Text>}
    >
      <Text variant="caption">
        {showsCount ? `${hint} You have ${gear.progress[source]} so far.` : hint}
      </Text>
      <TileRow
        role="group"
        label={title}
        items={pieces}
        tileWidth={TILE_WIDTH}
        initialIndex={pieces.findIndex(isEarned)}
        renderTile={(piece) => <GearTile piece={piece} isEarned={isEarned(piece)} {...choice} />}
      />
    </Section>
  );
}

interface GearTileProps extends GearChoiceProps {
  piece: GearPiece;
  isEarned: boolean;
}

function GearTile({ piece, isEarned, look, gearIds, onChange }: GearTileProps): ReactNode {
  const { id, name, slot, requirement } = piece;
  const catalog = useCatalog();
  const previewGearIds = useMemo(() => [id], [id]);
  const isWorn = gearIds.includes(id);
  return (
    <PortraitTile
      role="checkbox"
      label={name}
      detail={isEarned ? GEAR_SLOT_LABELS[slot] : describeRequirement(requirement, catalog)}
      hero={{ look, rank: 'E', gearIds: previewGearIds }}
      viewBox={GEAR_VIEW_BOXES[slot]}
      width={TILE_WIDTH}
      isSelected={isWorn}
      isLocked={!isEarned && !isWorn}
      onPress={() => onChange(isWorn ? without(gearIds, id) : addGearId(gearIds, id))}
    />
  );
}
