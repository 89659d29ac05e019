import type { Rank } from '@tokkun/contract';

import type { Character } from '../characterTypes';
import type { FacePose } from '../head/expressions';
import type { AuraLevel } from './aura';

interface RankStage {
  outfitIndex: 0 | 1 | 2;
  /** Adds the outfit's upgrades and its prop. */
  isUpgraded: boolean;
  pose: Pick<Character, 'gesture' | 'hasHandOnHip' | 'headTilt' | 'lean' | 'facePoses'>;
  auraLevel?: AuraLevel;
}

/** A veteran's calm face. */
const CONFIDENT: Partial<FacePose> = {
  brow: 'M-24 -21C-10 -27 10 -35 30 -33',
  mouth: 'smirk',
  lidDrop: [0.12, 0.02],
};

export const RANK_STAGES: Record<Rank, RankStage> = {
  E: { outfitIndex: 0, isUpgraded: false, pose: { hasHandOnHip: true, lean: -3, headTilt: 6 } },
  D: { outfitIndex: 0, isUpgraded: true, pose: { lean: -1, headTilt: -2 } },
  C: {
    outfitIndex: 1,
    isUpgraded: false,
    pose: { gesture: 'fist', lean: -4, headTilt: 4 },
  },
  B: {
    outfitIndex: 1,
    isUpgraded: true,
    auraLevel: 'embers',
    pose: { lean: -2, headTilt: -1, facePoses: { calm: CONFIDENT } },
  },
  A: {
    outfitIndex: 2,
    isUpgraded: false,
    auraLevel: 'flames',
    pose: { gesture: 'crossed', lean: 0, headTilt: 4, facePoses: { calm: CONFIDENT } },
  },
  S: {
    outfitIndex: 2,
    isUpgraded: true,
    auraLevel: 'blaze',
    pose: { hasHandOnHip: true, lean: 0, headTilt: -3, facePoses: { calm: CONFIDENT } },
  },
};
