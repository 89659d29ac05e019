import { openFile, readHistory } from '@tokkun/transfer';

import { replayWorkouts } from '../replay';

test('each performance is compared with what the earlier ones would have prefilled', async () => {
  const rows = [
    ['03', 100, 12],
    ['05', 120, 8],
    ['07', 60, 8],
  ].flatMap(([day, kg, reps]) => Array(3).fill(`2025-03-${day},Barbell Squat,Legs,${kg},${reps}`));
  const file = await openFile(
    new Blob([['Date,Exercise,Category,Weight (kg),Reps', ...rows].join('\n')]),
  );
  const { workouts } = await readHistory(file);

  expect(replayWorkouts(workouts, { unit: 'kg', isPlanned: false })).toEqual([
    { suggestionMissed: true, repeatMissed: true, addsWeight: false, addsRep: true },
    { suggestionMissed: false, repeatMissed: true, addsWeight: true, addsRep: false },
  ]);
});
