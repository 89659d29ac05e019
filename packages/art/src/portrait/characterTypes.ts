import type { Drawing } from '../drawing';
import type { BuildId } from './body/builds';
import type { RaisedArm } from './body/hands';
import type { HairStyle } from './hair/hairTypes';
import type { FacePose, PortraitExpression } from './head/expressions';
import type { EyeShapeId } from './head/eyeShapes';
import type { NoseId } from './head/faceDetails';
import type { FaceId } from './head/faces';
import type { FacialHair } from './head/facialHair';
import type { Glasses } from './head/glasses';

/** `grip` holds a prop upright, and `shoulder` slants it across the shoulder. */
export type HandGestureId = 'fist' | 'grip' | 'shoulder' | 'point' | 'palm';
export type GestureId = HandGestureId | 'crossed';

/** The garment that covers the torso and the arms. Collars, coats and armour are layers over it. */
export interface Top {
  color: string;
  sleeves: 'long' | 'short' | 'none';
  neckline: 'crew' | 'v' | 'scoop';
  sleeveColor?: string;
  /** A cuff on a long sleeve, or a wristband on a bare arm. */
  cuffColor?: string;
  gloveColor?: string;
}

/**
 * Custom drawings, from back to front. Body layers are drawn for the athletic build and are scaled
 * to the others. Head layers tilt with the head.
 */
export interface CharacterLayers {
  /** Body: behind the hair and the body, such as a cape. */
  back?: Drawing;
  /** Head: behind the back hair, such as a veil. */
  behindHead?: Drawing;
  /** Body: between the back hair and the neck, such as a hood. */
  nape?: Drawing;
  /** Body: replaces the standard neck, torso and lowered arms. */
  torso?: Drawing;
  /** Body: clipped to the torso and under its shadows, such as stripes or a shirt front. */
  pattern?: Drawing;
  /** Body: over the torso and the neck. */
  clothes?: Drawing;
  /** Body: over the clothes and a head scarf, but under hair. */
  necklace?: Drawing;
  /** Head: clipped to the face and under the eyes, such as a scar. */
  skin?: Drawing;
  /** Head: over the eyes and the hair, such as a mask. */
  face?: Drawing;
  /** Head: over everything else on it. */
  hat?: Drawing;
  /** Not scaled. The origin is the top of the near shoulder. */
  companion?: Drawing;
  /** Held by the gesture's hand. The origin is the middle of the hand, and a shaft runs along x = 0. */
  prop?: Drawing;
  /** As `prop`, for `nearGesture`. It is reflected with the hand. */
  nearProp?: Drawing;
  /** Body: over everything. */
  front?: Drawing;
}

export interface Character {
  skinColor: string;
  face: FaceId;
  eyeShape: EyeShapeId;
  eyeColor: string;
  hair: HairStyle;
  hairColor: string;
  build: BuildId;
  top: Top;
  age?: 'child' | 'adult' | 'elder';
  nose?: NoseId;
  /** Also colors facial hair. The default is `hairColor`. */
  browColor?: string;
  browWidth?: number;
  glasses?: Glasses;
  facialHair?: FacialHair;
  hasFreckles?: boolean;
  /** Hides the hair above the brim of a hat, which must cover y = -62 from x = -104 to 118. */
  isHairCovered?: boolean;
  /** Degrees, clockwise. */
  headTilt?: number;
  /** Degrees, clockwise, about the waist. */
  lean?: number;
  /** The far arm, on the left of the picture. `crossed` takes both arms. */
  gesture?: GestureId | RaisedArm;
  /** The near arm, on the right of the picture. */
  nearGesture?: HandGestureId | RaisedArm;
  /** Poses the near arm. */
  hasHandOnHip?: boolean;
  /** The back light on the right edge. */
  rimColor?: string;
  /** Changes to the standard expressions, such as a smirk when happy. */
  facePoses?: Partial<Record<PortraitExpression, Partial<FacePose>>>;
  layers?: CharacterLayers;
}
