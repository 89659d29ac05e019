import type { App } from './app';
import type { Name } from './elements';
import { launchApp } from './launch';
import { Region } from './region';

export const SQUAT = 'Barbell back squat';

type FieldName = 'Weight' | 'Help' | 'Reps' | 'Time' | 'Distance';
type Values = Partial<Record<FieldName, string | number>>;
/** A working set's number, or a row's whole name such as "Warm-up 1". */
type SetName = number | string;

const formatSetName = (set: SetName) => (typeof set === 'number' ? `Set ${set}` : set);
const formatLabel = (field: string, set: SetName) =>
  `${field}, ${formatSetName(set).toLowerCase()}`;

/** One exercise in the logger or in the session editor. */
export class Card extends Region {
  constructor(
    private readonly app: App,
    readonly name: string,
  ) {
    super(() => app.get('group', name));
  }

  getSetValue(field: FieldName, set: SetName) {
    return this.getValue(formatLabel(field, set));
  }

  getCheckbox(set: SetName) {
    return this.get('checkbox', `${formatSetName(set)} done`);
  }

  getRecordMarks() {
    return this.getNames('img', /record$/);
  }

  async typeSet(set: SetName, values: Values) {
    for (const [field, value] of Object.entries(values)) {
      await this.typeText(formatLabel(field, set), String(value));
      await this.blurField(formatLabel(field, set));
    }
  }

  /** Types any values given, and ticks the set. */
  async logSet(set: SetName, values: Values = {}) {
    await this.typeSet(set, values);
    await this.press(this.getCheckbox(set));
    expect(this.getCheckbox(set)).toBeChecked();
  }

  async selectMenuItem(item: Name) {
    await this.press(`${this.name} options`);
    await this.app.press(item);
  }

  openSetMenu(set: number) {
    return this.press(new RegExp(`^Set ${set} .*options`));
  }
}

/** Searches the open library or exercise picker, and presses the first result. */
export async function pickExercise(app: App, name: string) {
  await app.typeText('Search exercises', name);
  expect(app.getNames('button', / · /)[0]).toMatch(new RegExp(`^${name}`));
  await app.press(app.getAll('button', / · /)[0]);
  return new Card(app, name);
}

export class Logger {
  constructor(private readonly app: App) {}

  getCard(name: string) {
    return new Card(this.app, name);
  }

  /** Those of the mounted cards: the first screenful, and more after each `app.emitLayout()`. */
  getExerciseNames() {
    return this.app.getNames('button', /^How to do /).map((name) => name.replace('How to do ', ''));
  }

  /** The rest timer's text, or null when no rest is running. */
  getRestTime() {
    if (!this.app.has('group', 'Rest')) return null;
    return this.app.within('group', 'Rest').within('timer').getText();
  }

  /** From Home. */
  async startEmptyWorkout() {
    await this.app.press('Other ways to train');
    await this.app.press(/^Empty/);
  }

  /** A lift comes with last time's sets, or with three empty ones. */
  async addExercise(name: string) {
    await this.app.press('Add exercise');
    return pickExercise(this.app, name);
  }

  /** Leaves out any unticked sets, and ends on Results. */
  async finishWorkout() {
    await this.app.press('Finish');
    if (this.app.has('dialog')) await this.app.sheet.press('Finish');
    expect(this.app.has('button', 'Workout options')).toBe(false);
  }

  async startNextWorkout() {
    await this.finishWorkout();
    await this.app.press('Done');
    await this.startEmptyWorkout();
  }

  async restartAndResume() {
    await this.app.restart();
    await this.app.press('Resume');
  }
}

/** Opens an empty workout with three sets of squats, at last time's 60 kg × 8. */
export async function launchSquatWorkout() {
  const app = await launchApp('squat-60', { permission: 'granted' });
  const logger = new Logger(app);
  await logger.startEmptyWorkout();
  return { app, logger, squat: await logger.addExercise(SQUAT) };
}

/** From Home to Results, with the given sets of one exercise in an empty workout. */
export async function logWorkout(app: App, exerciseName: string, sets: Values[]) {
  const logger = new Logger(app);
  await logger.startEmptyWorkout();
  const card = await logger.addExercise(exerciseName);
  for (const [index, values] of sets.entries()) {
    if (card.getAll('checkbox').length === index) await card.press('Add set');
    await card.logSet(index + 1, values);
  }
  await logger.finishWorkout();
}
