import { readConfig } from '@wakala/server/config';
import { generateToken, hashText } from '@wakala/server/tokens';
import { startIdentityProvider } from '../identityProvider.js';

/** Returns a function that requests a URL with a cookie jar, and resolves to its redirect target. */
function createRedirectReader() {
  const cookiesByName = new Map();
  return async function readRedirect(url, form) {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { cookie: [...cookiesByName.values()].join('; ') },
      redirect: 'manual',
    });
    for (const header of response.headers.getSetCookie()) {
      cookiesByName.set(header.split('=')[0], header.split(';')[0]);
    }
    const body = await response.text();
    const location = response.headers.get('location');
    if (!location) throw new Error(`Expected a redirect, got status ${response.status}: ${body}`);
    return new URL(location, url).href;
  };
}

/**
 * Acts as the browser from `startUrl` until the provider redirects back, and returns that callback
 * URL. `form` holds the fields of identityProviderPage.html.
 */
export async function submitProviderLogin(startUrl, form) {
  const readRedirect = createRedirectReader();
  const authorizationUrl = await readRedirect(startUrl);
  const loginPageUrl = await readRedirect(authorizationUrl);
  const resumeUrl = await readRedirect(loginPageUrl, form);
  return readRedirect(resumeUrl);
}

/** Also requests the callback URL, and returns the URL that the browser would pass to the app. */
export async function completeAuthSession(startUrl, form) {
  const readRedirect = createRedirectReader();
  return readRedirect(await submitProviderLogin(startUrl, form));
}

/**
 * Starts the stand-in provider for a running test server, and returns its stop function. The
 * provider needs the server's port, so its settings are added to the config afterwards.
 */
export async function enableSingleSignOn({ config }, environment) {
  const provider = await startIdentityProvider({
    host: '127.0.0.1',
    port: 0,
    apiUrl: config.publicUrl,
  });
  config.oidc = readConfig({
    DATABASE_URL: config.databaseUrl,
    PUBLIC_URL: config.publicUrl,
    ...provider.environment,
    ...environment,
  }).oidc;
  return provider.stopIdentityProvider;
}

/** Acts as the app: it has one PKCE pair, with which it starts flows and exchanges their codes. */
export function createSsoClient({ baseUrl, anonymousClient }) {
  const codeVerifier = generateToken();
  const startQuery = {
    redirectUrl: 'wakala://sso',
    codeChallenge: hashText(codeVerifier).toString('base64url'),
  };
  const startUrl = `${baseUrl}/auth/sso/start?${new URLSearchParams(startQuery)}`;

  async function obtainCode(form) {
    return new URL(await completeAuthSession(startUrl, form)).searchParams.get('code');
  }

  function exchangeCode(code, fields) {
    return anonymousClient.post('/auth/sso/exchange', { code, codeVerifier, ...fields });
  }

  async function signIn(form, fields) {
    return exchangeCode(await obtainCode(form), fields);
  }

  return { codeVerifier, startQuery, startUrl, obtainCode, exchangeCode, signIn };
}
