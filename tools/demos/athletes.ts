import { hash } from 'node:crypto';

export const ATHLETES = ['man', 'woman'] as const;
export type Athlete = (typeof ATHLETES)[number];

/** This digest byte splits each category, and the barbell lifts, about evenly. */
const DIGEST_BYTE_INDEX = 21;

/** Depends on `exerciseId` alone, so adding or reordering exercises changes no other clip. */
export function selectAthlete(exerciseId: string): Athlete {
  const digestByte = hash('sha256', exerciseId, 'buffer').readUInt8(DIGEST_BYTE_INDEX);
  return digestByte % 2 === 0 ? 'man' : 'woman';
}
