import type { App } from './app';
import { Logger } from './logger';

export const SQUAT = 'Barbell back squat';

export async function openProgress(app: App, section: 'Overview' | 'Records' | 'History') {
  await app.tab('Progress').click();
  await app.tab(section).click();
}

/** The rows of the history, newest first. */
export const pastWorkouts = (app: App) => app.button(/\d+ sets?\b.*(\+\d+ XP|Imported)/);

/** From Home to Results, with one set of squats in an empty workout. */
export async function logOneSquat(app: App, Weight: number, Reps: number) {
  const logger = new Logger(app);
  await logger.startEmpty();
  await (await logger.add(SQUAT)).log(1, { Weight, Reps });
  await logger.finish();
}
