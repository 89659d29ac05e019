import { EMAIL_CODE_MINUTES } from '@tokkun/contract';
import { html } from 'hono/html';

import { renderContactLink, renderPage, type Html } from './layout';
import type { Site } from './site';

export function renderPrivacyPage(site: Site): Html {
  const content = html`
    <p class="lead">
      Your training stays on your phone. Our server holds only what your account needs. Tokkun has
      no adverts, analytics or tracking, and we sell no data.
    </p>
    <p>
      Tokkun is run by ${site.operatorName}. For anything about your data, write to
      ${renderContactLink(site)}.
    </p>

    <h2>On your phone</h2>
    <p>The app keeps these, and never sends them to us:</p>
    <ul>
      <li>Your plan and the answers that shaped it, routines, workouts, notes and records.</li>
      <li>Your body weight, body measurements and goals.</li>
      <li>Your hero’s name and look, your progress in the game and story, and your settings.</li>
      <li>
        A log of the last 30 errors: the time, the app’s version, the kind of error and its place in
        the code. It holds nothing that you typed.
      </li>
    </ul>
    <p>
      Backups, exports, pictures and the error log go only where you choose to save or share them.
      Backup files are not encrypted. Your phone’s own backup, such as iCloud or Google’s, may also
      include the app’s data.
    </p>
    <p>
      Reminders are scheduled on the phone, and spoken cues use its own speech service. Tokkun does
      not use your location, camera, microphone, contacts, Apple Health or Health Connect.
    </p>

    <h2>On our server</h2>
    <p>We keep these to give you an account and to protect it.</p>
    <dl>
      <dt>Your account</dt>
      <dd>
        Your e-mail address, a random account number, when you signed up and confirmed the address,
        and a one-way hash of your password. Kept until you delete the account.
      </dd>
      <dt>Sign-in with Apple, Google or another provider</dt>
      <dd>
        The provider’s name and its identifier for you. For Apple, also an encrypted token, used
        only to end Tokkun’s access. Kept until you delete the account.
      </dd>
      <dt>Your subscription</dt>
      <dd>
        Its plan and end date, if we have recorded one. Kept until you delete the account. Your app
        store takes payments, and we never see your card.
      </dd>
      <dt>Signed-in phones</dt>
      <dd>
        Hashes of each sign-in’s tokens. Kept until you sign out, or for 180 days after their last
        use.
      </dd>
      <dt>Codes, sign-in attempts and notices</dt>
      <dd>
        A hash of each mailed code, for ${EMAIL_CODE_MINUTES} minutes. An unfinished sign-in with a
        provider, for 10 minutes. A notice that your password was removed, for 3 days.
      </dd>
      <dt>Counters against abuse</dt>
      <dd>
        Counts of recent attempts, under a keyed hash of the e-mail or IP address. Kept for up to a
        day.
      </dd>
    </dl>
    <p>Expired records are cleared every hour.</p>
    <p>
      The app contacts the server to sign you in, to check your account and subscription, and to
      fetch exercises, worlds and videos. The server logs each request’s time, path and result,
      without your e-mail address, IP address or account number. These pages set no cookies.
    </p>

    <h2>Who else handles data</h2>
    <ul>
      <li>Our hosting provider runs the server. It sees your IP address, and may log it.</li>
      <li>Our mail provider delivers codes and security notices. We send no marketing.</li>
      <li>
        Your app store, and any sign-in provider that you choose, follow their own privacy policies.
      </li>
    </ul>

    <h2>Your choices</h2>
    <p>To take your training with you, use <b>Back up now</b> or <b>Export CSV</b> in Settings.</p>
    <p>
      You can delete your account in Settings or <a href="${site.deletionUrl}">on the web</a>. Its
      records leave our database at once. Only the counters remain, until they expire, and any Apple
      token, until Apple confirms that it is revoked. Deleting in the app also erases that phone’s
      training, hero and measurements. The error log stays until you remove the app.
    </p>
    <p>
      Write to us to see or correct what the server holds, or to object to its use. You may also
      complain to your data protection authority.
    </p>
  `;
  return renderPage(site, 'Privacy policy', content);
}
