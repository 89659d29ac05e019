import type { Environment } from '../../apps/backend/src/settings/fields';

/** The required settings that are the same for every local backend. */
export const LOCAL_ENVIRONMENT: Environment = {
  PUBLIC_URL: 'http://localhost',
  TRUSTED_PROXIES: '0',
  SECRET_KEY: 'for-development-only-4f9b27c1d8e6a035',
  MAIL_FROM: 'Tokkun <hello@tokkun.test>',
};
