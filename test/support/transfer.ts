import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import type { App } from './app';
import type { TextFile } from './csvFixture';

export * from './csvFixture';

export class Transfer {
  constructor(readonly app: App) {}

  /** Taps a button that opens the file picker, and picks this file. */
  async pick(button: string | RegExp, { name, text }: TextFile) {
    const choosing = this.app.page.waitForEvent('filechooser');
    await this.app.tap(button);
    await (await choosing).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
  }

  /** Taps a button that shares a file, and gives that file. */
  async save(button: string | RegExp): Promise<TextFile> {
    const downloading = this.app.page.waitForEvent('download');
    await this.app.tap(button);
    const download = await downloading;
    return {
      name: download.suggestedFilename(),
      text: readFileSync(await download.path(), 'utf8'),
    };
  }

  async openImport() {
    await this.app.openSettings();
    await this.app.tap(/^Import workouts/);
  }

  async answer(...choices: string[]) {
    for (const choice of choices) await this.app.choose(choice);
    await this.app.tap('Next');
  }

  async expectFigures(...figures: string[]) {
    for (const name of figures) {
      await expect(this.app.page.getByRole('group', { name, exact: true })).toBeVisible();
    }
  }

  async confirmImport(workouts: string) {
    await this.app.tap(`Import ${workouts}`);
    await expect(this.app.text(`${workouts} imported`)).toBeVisible();
  }
}
