import type { Mail } from './mailer';

export function writePasswordRemovedMail(to: string, providerName: string): Mail {
  return {
    to,
    subject: 'Your Tokkun password was removed',
    text: [
      `You signed in to Tokkun with ${providerName}. This address already had an account with a password, but had never been confirmed.`,
      'Anyone could have set that password, so we removed it and signed out every other phone. The training on your phone has not changed.',
      `Keep signing in with ${providerName}, or choose "Forgot your password?" on the sign-in screen to set a new password.`,
    ].join('\n\n'),
  };
}
