import { expect } from '@playwright/test';

import type { App } from './app';

export class PlanTab {
  private constructor(private readonly app: App) {}

  static async open(app: App) {
    await app.tab('Plan').click();
    await expect(app.button('Move')).toBeVisible();
    return new PlanTab(app);
  }

  get workoutDays() {
    return this.app.tab(/^\w+ \d+, (Full body|Upper|Lower|Push|Pull|Legs|Cardio|Easy)/);
  }

  /** Those of the day on show. */
  exerciseNames() {
    return this.app
      .button(/^Swap /)
      .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel!.replace('Swap ', '')));
  }
}
