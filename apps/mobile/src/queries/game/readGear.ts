import { KEEPSAKES, VICTORY_GEAR, WEEK_GEAR, type Gear } from '@tokkun/art';
import { CHAPTER_COUNT } from '@tokkun/contract';
import {
  GEAR_MILESTONES,
  chapterKey,
  isGearEarned,
  type GearCounter,
  type GearProgress,
  type GearRequirement,
} from '@tokkun/rules';
import isEqual from 'lodash/isEqual';
import zipWith from 'lodash/zipWith';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readGearCounts } from '../../db/gearRepo';
import { readPaidKeys } from '../../db/rewardRepo';

export interface GearPiece extends Pick<Gear, 'id' | 'name' | 'slot'> {
  requirement: GearRequirement;
}

export interface GearView {
  progress: GearProgress;
  earnedIds: string[];
}

function createPiece({ id, name, slot }: Gear, requirement: GearRequirement): GearPiece {
  return { id, name, slot, requirement };
}

function createCountedPieces(source: GearCounter, gear: readonly Gear[]): GearPiece[] {
  return zipWith(gear, GEAR_MILESTONES[source], (piece, count) =>
    createPiece(piece, { source, count }),
  );
}

export const GEAR_PIECES: readonly GearPiece[] = [
  ...createCountedPieces('weeks', WEEK_GEAR),
  ...createCountedPieces('victories', VICTORY_GEAR),
  ...[...KEEPSAKES].map(([worldId, piece]) => createPiece(piece, { source: 'story', worldId })),
];

export function listGearByRequirement(requirement: GearRequirement): GearPiece[] {
  return GEAR_PIECES.filter((piece) => isEqual(piece.requirement, requirement));
}

/** The gear for the current count of `source`. Call it just after that count has risen by one. */
export async function readMilestoneGear(sql: Sql, source: GearCounter): Promise<GearPiece[]> {
  return listGearByRequirement({ source, count: (await readGearCounts(sql))[source] });
}

export async function readGearView(sql: Sql): Promise<GearView> {
  const worldIds = [...KEEPSAKES.keys()];
  const getEndingKey = (worldId: string): string => chapterKey(worldId, CHAPTER_COUNT);
  const paidKeys = await readPaidKeys(sql, 'story', worldIds.map(getEndingKey));
  const progress = {
    ...(await readGearCounts(sql)),
    finishedWorldIds: worldIds.filter((worldId) => paidKeys.includes(getEndingKey(worldId))),
  };
  const earned = GEAR_PIECES.filter(({ requirement }) => isGearEarned(requirement, progress));
  return { progress, earnedIds: earned.map(({ id }) => id) };
}

export function readGear(account: Account): Promise<GearView> {
  return account.db.read(readGearView);
}
