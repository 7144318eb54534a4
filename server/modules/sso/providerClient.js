import * as openid from 'openid-client';
import { parseProfileClaims } from './claims.js';

const REQUEST_TIMEOUT_SECONDS = 10;

/** Runs on each sign-on, so that neither startup nor a later request depends on an earlier outage. */
function discoverProvider({ issuer, clientId, clientSecret }) {
  const issuerUrl = new URL(issuer);
  return openid.discovery(issuerUrl, clientId, undefined, openid.ClientSecretPost(clientSecret), {
    timeout: REQUEST_TIMEOUT_SECONDS,
    // readConfig refuses an http issuer when PUBLIC_URL is https.
    execute: issuerUrl.protocol === 'http:' ? [openid.allowInsecureRequests] : [],
  });
}

function getCallbackUrl({ publicUrl }) {
  return `${publicUrl}/auth/sso/callback`;
}

export async function buildAuthorizationUrl(config, { state, nonce, providerCodeVerifier }) {
  const url = openid.buildAuthorizationUrl(await discoverProvider(config.oidc), {
    redirect_uri: getCallbackUrl(config),
    scope: 'openid email profile',
    // Otherwise the browser's cookie would sign the previous user in again on a shared phone.
    prompt: 'login',
    state,
    nonce,
    code_challenge: await openid.calculatePKCECodeChallenge(providerCodeVerifier),
    code_challenge_method: 'S256',
  });
  return url.href;
}

/** Redeems the provider's code, and returns `{ issuer, subject, verifiedEmail, displayName }`. */
export async function fetchIdentity(config, callbackQuery, { nonce, providerCodeVerifier }) {
  const provider = await discoverProvider(config.oidc);
  const callbackUrl = new URL(`${getCallbackUrl(config)}?${new URLSearchParams(callbackQuery)}`);
  const tokens = await openid.authorizationCodeGrant(provider, callbackUrl, {
    // The caller found the attempt by this state, which is what verifies it.
    expectedState: callbackQuery.state,
    expectedNonce: nonce,
    pkceCodeVerifier: providerCodeVerifier,
  });
  const claims = tokens.claims();

  let profile = parseProfileClaims(claims);
  if (!profile.verifiedEmail && provider.serverMetadata().userinfo_endpoint) {
    profile = parseProfileClaims(
      await openid.fetchUserInfo(provider, tokens.access_token, claims.sub),
    );
  }
  return { issuer: claims.iss, subject: claims.sub, ...profile };
}
