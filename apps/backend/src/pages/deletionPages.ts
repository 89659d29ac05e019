import { EMAIL_CODE_MINUTES } from '@tokkun/contract';
import { html } from 'hono/html';

import { renderError, renderField, type FormState } from './form';
import { renderContactLink, renderPage, type Html } from './layout';
import type { Site } from './site';

const REMAINING_STEPS = html`
  <h2>What is left for you to do</h2>
  <ul>
    <li>
      <b>Cancel any subscription</b> in the App Store or Google Play. The store keeps billing until
      you do.
    </li>
    <li>
      <b>Erase your phone’s copy.</b> Your training, hero and measurements are only on your phone.
      Open Tokkun while online to back them up or erase them, or remove the app.
    </li>
  </ul>
`;

export function renderRequestPage(site: Site, form: FormState): Html {
  const content = html`
    <p class="lead">
      You do not need the app. Ask for a code by e-mail to show that the account is yours.
    </p>
    <form method="post" action="${site.deletionUrl}" novalidate>
      ${renderField('email', form)} ${renderError('form', form)}
      <button>Send code</button>
      <a href="${site.deletionUrl}/confirm">I already have a code</a>
    </form>
    <p class="hint">
      If you hid your address with Apple, enter the one that ends in privaterelay.appleid.com. If
      you cannot read your mail, write to ${renderContactLink(site)}.
    </p>
    <h2>What is deleted</h2>
    <p>
      Your e-mail address, password, linked providers, sign-ins and our record of your subscription,
      at once and for good. The <a href="${site.privacyUrl}">privacy policy</a> has the details.
    </p>
    ${REMAINING_STEPS}
  `;
  return renderPage(site, 'Delete your account', content);
}

export function renderConfirmationPage(site: Site, form: FormState): Html {
  const content = html`
    <p class="lead">
      If this address has an account, look for a code in its inbox or spam folder. It works for
      ${EMAIL_CODE_MINUTES} minutes.
    </p>
    <form method="post" action="${site.deletionUrl}/confirm" novalidate>
      ${renderField('email', form)} ${renderField('code', form)}
      <p>This cannot be undone, and it does not cancel a subscription.</p>
      ${renderError('form', form)}
      <button class="danger">Delete for good</button>
      <a href="${site.deletionUrl}">Ask for a new code</a>
    </form>
  `;
  return renderPage(site, 'Confirm the deletion', content);
}

export function renderDeletedPage(site: Site): Html {
  const content = html`
    <p class="lead">Thank you for training with us. You can sign up again at any time.</p>
    ${REMAINING_STEPS}
  `;
  return renderPage(site, 'Your account is deleted', content);
}
