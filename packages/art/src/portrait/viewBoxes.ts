export type ViewBox = readonly [left: number, top: number, width: number, height: number];

export const PORTRAIT_VIEW_BOXES = {
  /** From the waist up, with the whole aura, prop and gear. */
  full: [-320, -290, 640, 760],
  /** From the chest up. It crops a tall prop and the aura. */
  bust: [-240, -230, 500, 580],
  /** This and the next three are square. */
  torso: [-320, -230, 640, 640],
  shoulders: [-190, -215, 420, 420],
  face: [-118, -100, 236, 236],
  head: [-164, -192, 344, 344],
  /** A strip at eye level, from the brows to the mouth. */
  cutIn: [-170, -50, 340, 170],
  /** Contains the closed-eyes overlay in every pose. */
  eyes: [-120, -40, 220, 120],
} as const satisfies Record<string, ViewBox>;
