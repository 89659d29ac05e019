import { mergeExercise } from '@tokkun/mobile/src/actions/library';
import { importWorkouts, openImport, previewImport } from '@tokkun/mobile/src/actions/transfer';

import type { Trainee } from '../../dev/scenarios/sessions';

export const SAMPLE_IMPORT = `Date,Exercise,Category,Weight (kg),Reps,Time,Comment
2025-11-20,Zercher carry,Legs,42.5,,0:00:40,"Träge, 重い 💪"`;

const RUN_IMPORT = `Date,Exercise,Weight (kg),Reps,Set Type,Distance (km),Seconds
2025-11-18 18:00,Running,,,,5,1525
2025-11-18 18:00,Kohautus,60,10,failure,,`;

const CORRECTED_RUN_IMPORT = `${RUN_IMPORT}
2025-11-18 18:00,Kohautus,40,8,drop,,`;

/** Two workouts, of which one is corrected by a later import and has a merged exercise. */
export async function seedImports(trainee: Trainee): Promise<void> {
  for (const csv of [SAMPLE_IMPORT, RUN_IMPORT, CORRECTED_RUN_IMPORT]) {
    const file = new File([csv], 'old-log.csv');
    await importWorkouts(trainee, await previewImport(trainee, await openImport(file)));
  }
  await mergeExercise(trainee, 'custom:2', 'dumbbell-shrug');
}
