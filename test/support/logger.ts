import { expect, type Locator } from '@playwright/test';

import type { App } from './app';
import { Library } from './library';

type FieldName = 'Weight' | 'Help' | 'Reps' | 'Time' | 'Distance';
type Values = Partial<Record<FieldName, string | number>>;
/** A working set's number, or a row's whole name such as "Warm-up 1". */
type SetName = number | string;

const nameOf = (set: SetName) => (typeof set === 'number' ? `Set ${set}` : set);

/** One exercise in the logger. */
export class Card {
  constructor(
    readonly app: App,
    readonly root: Locator,
  ) {}

  field(name: FieldName, set: SetName) {
    const label = `${name}, ${nameOf(set).toLowerCase()}`;
    return this.root.getByRole('textbox', { name: label, exact: true });
  }

  box(set: SetName) {
    return this.root.getByRole('checkbox', { name: `${nameOf(set)} done`, exact: true });
  }

  async type(set: SetName, values: Values) {
    for (const [name, value] of Object.entries(values)) {
      await this.field(name as FieldName, set).fill(String(value));
    }
  }

  /** Types any values given, ticks the set, and waits until the tick shows. */
  async log(set: SetName, values: Values = {}) {
    await this.type(set, values);
    await this.box(set).click();
    await expect(this.box(set)).toBeChecked();
    // The row, the header and the rest timer follow the checkbox by one frame.
    await this.app.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
    );
  }

  async addSet() {
    const rows = this.root.getByRole('checkbox');
    const before = await rows.count();
    await this.app.tap('Add set', this.root);
    await expect(rows).toHaveCount(before + 1);
  }

  async menu(item: string | RegExp) {
    await this.app
      .button(/ options$/, this.root)
      .first()
      .click();
    await this.app.tap(item);
  }

  openSetMenu(set: number) {
    return this.app.tap(new RegExp(`^Set ${set} .*options`), this.root);
  }
}

export class Logger {
  constructor(readonly app: App) {}

  get cards() {
    return this.app.page.getByRole('group').filter({ has: this.app.button('Add set') });
  }

  get names() {
    return this.cards.getByRole('heading');
  }

  /** By the exercise's name, or by its place from 0. */
  card(which: string | number) {
    const { page } = this.app;
    return new Card(
      this.app,
      typeof which === 'number'
        ? this.cards.nth(which)
        : page.getByRole('group', { name: which, exact: true }),
    );
  }

  /** From Home: today's planned workout, or with another button an empty or a running one. */
  async open(button: string | RegExp = 'Start') {
    await this.app.tap(button);
    await expect(this.app.button('Workout options')).toBeVisible();
  }

  async startEmpty() {
    await this.app.tap('Other ways to train');
    await this.open(/^Empty/);
  }

  resume() {
    return this.open('Resume');
  }

  /** Chooses in the open exercise picker. */
  async pick(name: string) {
    await new Library(this.app).show(name);
    await expect(this.card(name).root).toBeVisible();
    return this.card(name);
  }

  /** A lift comes with last time's sets, or with three empty ones. */
  async add(name: string) {
    await this.app.tap('Add exercise');
    return this.pick(name);
  }

  async tickAll() {
    const open = this.app.page.getByRole('checkbox', { checked: false });
    const progress = this.app.text(/\d+ of \d+ sets?$/);
    const [, ticked, total] = (await progress.innerText()).match(/(\d+) of (\d+)/)!.map(Number);
    for (let done = ticked! + 1; done <= total!; done += 1) {
      await open.first().click();
      await expect(progress).toContainText(` ${done} of`);
    }
  }

  /** Leaves out any unticked sets, and ends on Results. */
  async finish() {
    const complete = await this.app.text(/ (\d+) of \1 sets?$/).isVisible();
    await this.app.tap('Finish');
    if (!complete) await this.app.tap('Finish', this.app.page.getByRole('dialog'));
    await expect(this.app.page.getByLabel('Workout options')).toHaveCount(0);
  }

  async leaveResults() {
    await this.app.tap('Done');
    await expect(this.app.tab('Home')).toBeVisible();
  }
}
