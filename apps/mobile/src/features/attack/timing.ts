/** Milliseconds from the start of the attack. The screen slides in during the first 300. */
export const TIMING = {
  cutIn: 300,
  impact: 1150,
  /** The frame that is shown under reduced motion. */
  still: 1480,
  lastWords: 1600,
  reply: 2050,
  shatter: 2650,
  victoryTitle: 3080,
  end: 4000,
} as const;
