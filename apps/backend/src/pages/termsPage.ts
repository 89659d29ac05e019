import { html } from 'hono/html';

import { renderContactLink, renderPage, type Html } from './layout';
import type { Site } from './site';

export function renderTermsPage(site: Site): Html {
  const content = html`
    <p class="lead">
      Tokkun is a training app run by ${site.operatorName}. By using it, you agree to these terms.
      If you are too young to agree where you live, a parent or guardian must agree for you.
    </p>

    <h2>Train safely</h2>
    <p>
      Tokkun gives general fitness guidance, not medical advice. Its plans and suggested weights
      come from your answers and your log. It cannot see your form or know your health.
    </p>
    <p>
      Ask a doctor before you start if you are pregnant, injured or have a medical condition. Stop
      if you feel pain, dizziness or unusual shortness of breath. No boss, quest or streak is worth
      an injury.
    </p>

    <h2>Your account</h2>
    <p>
      Use an e-mail address that is yours, and keep your password and codes to yourself. Do not
      enter other people’s accounts or disrupt the service. We may close an account that does.
    </p>

    <h2>Subscriptions</h2>
    <ul>
      <li>Full access needs a monthly or annual subscription. You see the price before you buy.</li>
      <li>
        Your app store takes the payment, renews the subscription until you cancel it there, and
        handles refunds.
      </li>
      <li>Deleting your account or the app does not cancel a subscription.</li>
      <li>
        If the app cannot check your subscription, access lasts for three days past its end date.
      </li>
      <li>
        When a subscription ends, you can still read and export your training. New workouts, rewards
        and story progress are locked.
      </li>
    </ul>

    <h2>Your training is yours</h2>
    <p>
      It is stored on your phone. We have no copy and cannot recover it, so make backups in
      Settings. The <a href="${site.privacyUrl}">privacy policy</a> says what we do hold.
    </p>

    <h2>Our content</h2>
    <p>
      You may use the app and its stories, art and videos for your own training, and share the
      pictures that it makes for you. Do not resell them. Work by others keeps its own licence,
      listed in Settings under <b>Credits and legal</b>. Ranks, titles and other rewards have no
      cash value.
    </p>

    <h2>What we can promise</h2>
    <p>
      We work to keep Tokkun correct and available, but cannot promise that it always will be.
      Features and content may change. As far as the law allows, we are not liable for lost data or
      for harm from training beyond your ability. Nothing here limits your rights as a consumer, or
      any liability that the law does not let us exclude.
    </p>

    <h2>Leaving, and changes</h2>
    <p>
      You can <a href="${site.deletionUrl}">delete your account</a> at any time. Changes to these
      terms appear on this page. Send questions to ${renderContactLink(site)}.
    </p>
  `;
  return renderPage(site, 'Terms of use', content);
}
