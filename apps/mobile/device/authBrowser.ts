import { makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '../src/services/authBrowser';

const redirectUri = makeRedirectUri({ path: 'auth' });

export const deviceAuthBrowser: AuthBrowser = {
  redirectUri,
  async open(url) {
    const result = await openAuthSessionAsync(url, redirectUri);
    return result.type === 'success' ? result.url : null;
  },
};
