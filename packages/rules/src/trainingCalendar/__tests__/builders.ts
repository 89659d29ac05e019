/** A date in March 2026, whose 2nd and 9th are Mondays. */
export const march = (date) => `2026-03-${String(date).padStart(2, '0')}`;

export const createSchedule = (routineIds, rotation = []) => ({
  since: march(2),
  days: [0, 2, 4].map((weekday, index) => ({ weekday, routineId: routineIds[index] ?? null })),
  rotation,
});

/** Routines A, B and C on Monday, Wednesday and Friday, from Monday 2 March. */
export const createCalendar = (facts = {}) => ({
  today: march(2),
  firstDay: march(2),
  schedules: [createSchedule(['A', 'B', 'C'])],
  overrides: [],
  pauses: [],
  sessions: [],
  ...facts,
});
