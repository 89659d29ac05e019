import range from 'lodash/range';

import { createFileFingerprint, reconcileWorkouts } from '..';
import { read } from './reading';

const match = () => null;

function readSameMinute(count: number, addedKg: number) {
  const rows = range(count).map(
    (index) => `${index},2024-01-15 10:00,Dip,${1 + index / 4 + addedKg},8`,
  );
  return read(['Workout #,Date,Exercise,kg,Reps', ...rows].join('\n'));
}

/** Counts how often stored fingerprints are read while a file is compared with them. */
async function countReads(workoutCount: number, addedKg: number) {
  let readCount = 0;
  const stored = (await readSameMinute(workoutCount, 0)).workouts.reverse().map((workout, id) => {
    const fingerprint = new Proxy(createFileFingerprint(workout, match), {
      get(target, key) {
        readCount += 1;
        return Reflect.get(target, key);
      },
    });
    return {
      session: { ...workout, id, source: 'spreadsheet' as const },
      versions: [fingerprint] as [typeof fingerprint],
    };
  });
  const result = reconcileWorkouts(await readSameMinute(workoutCount, addedKg), stored, match);
  return { readCount, ...result };
}

test('1,000 workouts that share a start minute are all known, in any order', async () => {
  expect((await countReads(1000, 0)).knownCount).toBe(1000);
});

test.each([
  ['unchanged', 0],
  ['changed', 0.125],
])('comparing %s workouts that share a start minute is linear', async (_, addedKg) => {
  const [few, many] = [await countReads(100, addedKg), await countReads(1000, addedKg)];
  expect(many.readCount / few.readCount).toBeLessThan(15);
});
