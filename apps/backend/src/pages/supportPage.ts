import { EMAIL_CODE_MINUTES } from '@tokkun/contract';
import { html } from 'hono/html';

import { renderContactLink, renderPage, type Html } from './layout';
import type { Site } from './site';

export function renderSupportPage(site: Site): Html {
  const content = html`
    <p class="lead">Stuck? Write to ${renderContactLink(site)}.</p>
    <p>
      Tell us what you did, what happened and which phone you use. Never send a password or a code.
      To find Settings in the app, open the Profile tab.
    </p>

    <h2>I forgot my password</h2>
    <p>
      On the first screen, choose <b>I have an account</b>, then <b>Forgot your password?</b> Your
      training stays on your phone.
    </p>

    <h2>My code has not arrived</h2>
    <p>
      Check the address and your spam folder, then ask for another. Only the newest code works, for
      ${EMAIL_CODE_MINUTES} minutes.
    </p>

    <h2>I have a new phone</h2>
    <p>
      Your training lives on your phone, so signing in does not bring it along. On the old phone,
      choose <b>Back up now</b> in Settings. On the new one, sign in, choose
      <b>Restore a backup</b> and pick that file.
    </p>

    <h2>I paid, but the app is locked</h2>
    <p>
      Go online, open the subscription screen and choose <b>Restore</b>. Use the store account that
      made the purchase.
    </p>

    <h2>I want to cancel, or get a refund</h2>
    <p>
      Your app store handles both. <b>Manage subscription</b> in Settings takes you there. Your
      training stays readable afterwards.
    </p>

    <h2>I used another training app</h2>
    <p>
      Export a CSV file from Strong, Hevy, FitNotes, Fitbod or JEFIT, then choose
      <b>Import workouts</b> in Settings.
    </p>

    <h2>Reminders do not appear</h2>
    <p>
      Turn on <b>Remind me to train</b> in Settings, and allow Tokkun’s notifications in your
      phone’s own settings.
    </p>

    <h2>Something went wrong</h2>
    <p>
      Choose <b>Share error log</b> in Settings, and send it with your message. It holds no training
      or personal details. Make a backup before you reinstall, because removing the app erases its
      data.
    </p>

    <h2>I want to delete my account</h2>
    <p>
      Choose <b>Delete account</b> in Settings, or
      <a href="${site.deletionUrl}">delete it without the app</a>.
    </p>
  `;
  return renderPage(site, 'Support', content);
}
