import { makeRedirectUri } from 'expo-auth-session';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '../src/services/authBrowser';

const redirectUri = makeRedirectUri({ path: 'auth' });

export const deviceAuthBrowser: AuthBrowser = {
  redirectUri,
  async open(url) {
    // Without `showInRecents`, Android may close the page when the user opens an authenticator.
    const result = await openAuthSessionAsync(url, redirectUri, { showInRecents: true });
    return result.type === 'success' ? result.url : null;
  },
  watchRedirects(listener) {
    function handleLink(url: string | null): void {
      if (!url?.startsWith(redirectUri)) return;
      // expo-linking caches the latest link for the life of the process.
      Linking.clearInitialURL();
      listener(url);
    }
    // Unlike `getInitialURL`, this includes a link that arrived while Android recreated the app.
    handleLink(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  },
};
