import type { Part } from '../item';

export const GEAR_SLOTS = ['head', 'face', 'ear', 'neck', 'shoulder', 'back', 'companion'] as const;
export type GearSlot = (typeof GEAR_SLOTS)[number];

export const GEAR_SLOT_LABELS: Record<GearSlot, string> = {
  head: 'Head',
  face: 'Face',
  ear: 'Ear',
  neck: 'Neck',
  shoulder: 'Shoulder',
  back: 'Back',
  companion: 'Companion',
};

export interface Gear {
  /** Stored and backed up: never rename or remove one. */
  id: string;
  name: string;
  slot: GearSlot;
  color: string;
  accent?: string;
  parts: Part[];
  /** For the head slot: it rests on top of the hair. Otherwise it goes round the forehead. */
  isPerched?: boolean;
  /** For the face slot: it replaces glasses. Otherwise it lies on the skin, under the hair. */
  isEyewear?: boolean;
}
