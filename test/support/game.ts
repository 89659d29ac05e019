import { expect, type Locator } from '@playwright/test';

import type { App } from './app';
import { Logger } from './logger';

const SECTIONS = ['boss', 'quests', 'story'] as const;

export class Game {
  constructor(readonly app: App) {}

  get character() {
    return this.group('Character');
  }

  group(name: string | RegExp) {
    return this.app.page.getByRole('group', { name, exact: true });
  }

  picture(name: string | RegExp) {
    return this.app.page.getByRole('img', { name, exact: true });
  }

  heading(name: string | RegExp) {
    return this.app.page.getByRole('heading', { name, exact: true });
  }

  /** As the character card on Home or Profile has it. */
  async xp() {
    const text = await this.character.getByText(/^[\d,]+ XP$/).innerText();
    return Number(text.replace(/\D/g, ''));
  }

  async expectXpOnHome(xp: number) {
    await this.app.tab('Home').click();
    await expect.poll(() => this.xp()).toBe(xp);
  }

  /** Finds the tabs by their places, since each world has its own words for them. */
  async open(section: (typeof SECTIONS)[number]) {
    const tabsOf = (name: string) => this.app.page.getByRole('tablist', { name }).getByRole('tab');
    const battles = tabsOf('Main').nth(2);
    await battles.click();
    await tabsOf((await battles.getAttribute('aria-label'))!)
      .nth(SECTIONS.indexOf(section))
      .click();
  }

  /** From Home to the logger, with that many sets of push-ups ticked. */
  async doPushUps(sets: number, reps: number) {
    const logger = new Logger(this.app);
    await this.app.tap('Other ways to train');
    await logger.open(/^Empty/);
    const card = await logger.add('Push-up');
    for (let set = 1; set <= sets; set += 1) {
      if ((await card.box(set).count()) === 0) await card.addSet();
      await card.log(set, { Reps: reps });
    }
    return logger;
  }

  /** From Home to Results. */
  async train(sets: number, reps: number) {
    await (await this.doPushUps(sets, reps)).finish();
  }

  /** Ends on the confirmation. */
  async chooseWorld(name: string) {
    await this.app.tab('Profile').click();
    await this.app.tap(/^Change world/);
    await this.app.choose(name);
    await this.app.tap(`Enter ${name}`);
  }

  /** Two quick taps on one spot, whatever has moved under it by the second. */
  async doubleTap(control: Locator) {
    await control.scrollIntoViewIfNeeded();
    await control.dblclick({ delay: 60 });
  }
}
