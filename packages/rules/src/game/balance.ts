export const SESSION_XP = {
  base: 50,
  perSet: 2,
  repsPerPoint: 10,
  secondsPerPoint: 60,
  cap: 400,
} as const;
