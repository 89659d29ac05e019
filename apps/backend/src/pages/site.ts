import type { Settings } from '../settings/settings';

export type SiteSettings = Pick<
  Settings,
  'PUBLIC_URL' | 'MAIL_FROM' | 'OPERATOR_NAME' | 'SUPPORT_EMAIL' | 'TERMS_URL' | 'PRIVACY_URL'
>;

/** The operator's details and the links that the public pages show. */
export interface Site {
  operatorName: string;
  supportEmail: string;
  deletionUrl: string;
  privacyUrl: string;
  supportUrl: string;
  termsUrl: string;
}

export function describeSite(settings: SiteSettings): Site {
  const { PUBLIC_URL, MAIL_FROM } = settings;
  const senderAddress = MAIL_FROM.match(/<(.+)>/)?.[1] ?? MAIL_FROM;
  return {
    operatorName: settings.OPERATOR_NAME ?? 'the Tokkun team',
    supportEmail: settings.SUPPORT_EMAIL ?? senderAddress,
    deletionUrl: `${PUBLIC_URL}/account/delete`,
    privacyUrl: settings.PRIVACY_URL ?? `${PUBLIC_URL}/privacy`,
    supportUrl: `${PUBLIC_URL}/support`,
    termsUrl: settings.TERMS_URL ?? `${PUBLIC_URL}/terms`,
  };
}
