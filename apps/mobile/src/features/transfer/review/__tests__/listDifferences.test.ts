import { EMPTY_SET, type SetValues } from '@tokkun/rules';

import { listDifferences, type ComparedWorkout } from '../listDifferences';

const createWorkout = (...sets: Partial<SetValues>[]): ComparedWorkout => ({
  startedAt: 0,
  day: '2026-03-02',
  startTime: '18:00:00',
  exercises: [
    { name: 'Lunge', logging: 'weight-reps', sets: sets.map((set) => ({ ...EMPTY_SET, ...set })) },
  ],
});

const compare = (stored: ComparedWorkout, file: ComparedWorkout) =>
  listDifferences(stored, file, 'kg').map((difference) =>
    Object.values(difference).join(' | ').replace(/\s/g, ' '),
  );

test.each([
  [[8, 9, 6], 'Lunge, set 2 | 7 reps | 9 reps'],
  [[8, 6], 'Lunge, set 2 | 7 reps | '],
  [[8, 7, 6, 6, 5], 'Lunge, sets 4–5 |  | 6 reps, 5 reps'],
])('8, 7 and 6 reps against %j lists only the sets that differ', (fileReps, expected) => {
  const [stored, file] = [[8, 7, 6], fileReps].map((list) =>
    createWorkout(...list.map((reps) => ({ reps }))),
  );
  expect(compare(stored!, file!)).toEqual([expected]);
});

test('a carry’s distance is in metres', () => {
  const createCarry = (distanceMeters: number) => createWorkout({ weightKg: 24, distanceMeters });
  expect(compare(createCarry(18), createCarry(22))).toEqual([
    'Lunge, set 1 | 24 kg × 18 m | 24 kg × 22 m',
  ]);
});
