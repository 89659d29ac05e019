import { randomUUID } from 'node:crypto';
import { relative } from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Controls } from '../../dev/app/controls';
import { prepareScenario } from '../../dev/node/prepareScenario';
import type { ScenarioName } from '../../dev/scenarios';

/** In the browser's time zone, New York. */
export const MONDAY_MORNING = '2026-06-01T09:00-04:00';
export const PASSWORD = 'correct horse battery';
export const newEmail = () => `${randomUUID().slice(0, 13)}@tokkun.test`;

interface OpenOptions extends Partial<Controls> {
  /** ISO text with an offset. The clock runs on from there. */
  now?: string;
}

/** Drives the exported dev entry as a user would, and the stand-ins as the dev panel does. */
export class App {
  email = newEmail();
  apiUrl = process.env.E2E_BACKEND_URL!;

  constructor(readonly page: Page) {}

  /** A fresh install, on Welcome. */
  async install({ now = MONDAY_MORNING, ...controls }: OpenOptions = {}, stored = {}) {
    this.apiUrl = controls.apiUrl ?? this.apiUrl;
    const state = { apiUrl: this.apiUrl, clockOffset: Date.parse(now) - Date.now(), ...controls };
    await this.page.addInitScript(
      (items) => {
        if (!location.protocol.startsWith('http') || localStorage.getItem('dev.controls')) return;
        for (const [key, value] of Object.entries(items))
          localStorage.setItem(key, JSON.stringify(value));
      },
      { 'dev.controls': { state, version: 0 }, ...stored },
    );
    await this.page.goto(process.env.E2E_APP_URL!);
  }

  /** A new account that is signed in: on Home in a scenario, or with null at onboarding. */
  async open(scenario: ScenarioName | null, options: OpenOptions = {}) {
    const data = { email: this.email, password: PASSWORD };
    const reply = await this.page.request.post(`${options.apiUrl ?? this.apiUrl}/auth/signup`, {
      data,
    });
    const signIn = { ...(await reply.json()), isNewAccount: true, isEmailPromptDismissed: true };
    const cacheDirectory = process.env.E2E_SCENARIO_DIRECTORY!;
    const now = Date.parse(options.now ?? MONDAY_MORNING);
    const prepared =
      scenario &&
      (await prepareScenario(scenario, { now, userId: signIn.user.id, cacheDirectory }));
    await this.install(
      {
        ...options,
        pendingDatabaseUrl: prepared && relative(cacheDirectory, prepared.databasePath),
      },
      { 'sign-in': { signIn, endedFor: null }, ...prepared?.storedItems },
    );
    await expect(scenario ? this.tab('Home') : this.text('Choose your world')).toBeVisible({
      timeout: 90_000,
    });
  }

  /** The opening of a week is skipped unless a test removes this locator's handler. */
  get newWeekButton() {
    // It is looked up before every action, and a role query is slower.
    return this.text('Meet the new boss');
  }

  button(name: string | RegExp, within: Page | Locator = this.page) {
    return within.getByRole('button', { name, exact: true });
  }

  tap(name: string | RegExp, within?: Locator) {
    return this.button(name, within).click();
  }

  tab(name: string | RegExp) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  choose(name: string | RegExp) {
    return this.page.getByRole('radio', { name }).click();
  }

  field(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Leaves out the screens that lie underneath. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async signUp() {
    await this.submitCredentials('Sign up', PASSWORD);
  }

  async signIn(password = PASSWORD) {
    await this.tab('I have an account').click();
    await this.submitCredentials('Sign in', password);
  }

  private async submitCredentials(button: string, password: string) {
    await this.field('E-mail').fill(this.email);
    await this.field('Password').fill(password);
    await this.tap(button);
  }

  /** Ends on the Paywall. */
  async onboard({
    world = 'Riftfall',
    goal = 'Muscle',
    experience = 'Beginner',
    days = 3,
    equipment = ['Bodyweight only'],
  } = {}) {
    for (const choice of [world, goal, experience]) {
      await this.choose(choice);
      await this.tap('Next');
    }
    await this.choose(`${days} days`);
    for (const name of equipment) await this.page.getByRole('checkbox', { name }).click();
    await this.tap('Finish');
  }

  async openSettings() {
    await this.tab('Profile').click();
    await this.button(/^Settings/)
      .first()
      .click();
  }

  setControls(change: Partial<Controls>) {
    return this.page.evaluate((state) => globalThis.tokkunDev.controls.setState(state), change);
  }

  setNow(time: string) {
    return this.setControls({ clockOffset: Date.parse(time) - Date.now() });
  }

  advanceClock(milliseconds: number) {
    return this.page.evaluate(
      (step) =>
        globalThis.tokkunDev.controls.setState(({ clockOffset }) => ({
          clockOffset: clockOffset + step,
        })),
      milliseconds,
    );
  }

  /** The reminders and the rest alert that the phone would hold. */
  scheduled() {
    return this.page.evaluate(() => globalThis.tokkunDev.scheduled.getState());
  }

  returnToForeground() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async expireSubscription() {
    await this.page.evaluate(() => globalThis.tokkunDev.expireSubscription());
    await this.returnToForeground();
  }
}
