import * as Crypto from 'expo-crypto';
import { RequestError } from './httpClient';

/** Returns an RFC 7636 pair. Only the holder of `codeVerifier` can exchange the flow's code. */
async function generatePkcePair() {
  const codeVerifier = `${Crypto.randomUUID()}${Crypto.randomUUID()}`;
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  const codeChallenge = digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  return { codeVerifier, codeChallenge };
}

/**
 * A thunk that runs single sign-on in the system browser. It resolves to `{ code, codeVerifier }`,
 * or to null if the user closed the browser.
 */
export function requestSsoCode({ getAuthRedirectUrl, openAuthSession }) {
  return async (dispatch, getState, { httpClient }) => {
    const { codeVerifier, codeChallenge } = await generatePkcePair();
    const redirectUrl = getAuthRedirectUrl();
    const query = new URLSearchParams({ redirectUrl, codeChallenge });
    const resultUrl = await openAuthSession(
      `${httpClient.baseUrl}/auth/sso/start?${query}`,
      redirectUrl,
    );
    if (!resultUrl) return null;

    const { searchParams } = new URL(resultUrl);
    if (searchParams.has('code')) return { code: searchParams.get('code'), codeVerifier };
    const code = searchParams.get('error') === 'access_denied' ? 'SSO_DENIED' : 'SSO_FAILED';
    throw new RequestError({ status: 0, code });
  };
}
