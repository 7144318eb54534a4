import * as WebBrowser from 'expo-web-browser';

// In the sign-on popup, this passes the redirect URL to the window that opened it.
WebBrowser.maybeCompleteAuthSession();

export { authSessionAdapters } from '@wakala/mobile/services/native/authSession';
