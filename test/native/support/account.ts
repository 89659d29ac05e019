import type { App } from './app';
import { PASSWORD } from './launch';

async function submitCredentials(app: App, button: string, email: string, password: string) {
  await app.typeText('E-mail', email);
  await app.typeText('Password', password);
  await app.press(button);
}

export function signUp(app: App, email: string, password = PASSWORD) {
  return submitCredentials(app, 'Sign up', email, password);
}

export async function signIn(app: App, email = app.user.email, password = PASSWORD) {
  await app.selectTab('I have an account');
  await submitCredentials(app, 'Sign in', email, password);
}

/** From any tab. */
export async function signOut(app: App) {
  await app.openSettings();
  await app.press('Sign out');
  await app.sheet.press('Sign out');
}

/** Ends on the Paywall. */
export async function completeOnboarding(app: App) {
  for (const choice of [/Riftfall/, /^Muscle/, /^Beginner/]) {
    await app.selectRadio(choice);
    await app.press('Next');
  }
  await app.selectRadio('3 days');
  await app.toggleCheckbox('Bodyweight only');
  await app.press('Finish');
}

export const REMINDER_SWITCH = 'Remind me to train';

/** From any tab to Profile. */
export async function enableReminders(app: App) {
  await app.openSettings();
  await app.toggleSwitch(REMINDER_SWITCH);
  await app.goBack();
}
