import { expect } from '@playwright/test';

import type { App } from './app';

export class Library {
  constructor(readonly app: App) {}

  get video() {
    return this.app.page.locator('video');
  }

  row(name: string) {
    return this.app.button(new RegExp(`^${name}`)).first();
  }

  async open() {
    await this.app.tab('Progress').click();
    await this.app.tap('Find an exercise');
  }

  async show(name: string) {
    await this.app.field('Search exercises').fill(name);
    // Results are deferred, so wait until the exact match leads the list.
    const firstRow = this.app.button(/ · /).first();
    await expect(firstRow).toHaveAccessibleName(new RegExp(`^${name}`));
    await firstRow.click();
  }

  /** In a filter or in a form's dropdown. */
  async select(dropdown: string, option: string) {
    await this.app.tap(new RegExp(`^${dropdown}:`));
    await this.app.tap(option);
  }

  async expectPlaying() {
    const position = () =>
      this.video.last().evaluate((video: HTMLVideoElement) => video.currentTime);
    const before = await position();
    await expect.poll(position).not.toBe(before);
    await expect(this.video.last()).not.toHaveJSProperty('videoWidth', 0);
  }
}
