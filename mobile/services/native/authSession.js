import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

export const authSessionAdapters = {
  getAuthRedirectUrl: () => Linking.createURL('sso'),
  /** Resolves to the URL that the browser was redirected to, or null if the user closed it. */
  async openAuthSession(startUrl, redirectUrl) {
    const result = await WebBrowser.openAuthSessionAsync(startUrl, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },
};
