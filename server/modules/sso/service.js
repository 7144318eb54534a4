import { addMinutes } from 'date-fns/addMinutes';
import { insertRow } from '../../database/statements.js';
import { ApiError, ValidationError } from '../../errors.js';
import { generateToken, hashText } from '../../tokens.js';
import { startSession } from '../auth/sessions.js';
import { createInvitedUser, getPendingInvite } from '../invites/service.js';
import { runAccountTransaction } from '../users/access.js';
import { buildAuthorizationUrl, fetchIdentity } from './providerClient.js';
import {
  consumeAttempt,
  consumeCode,
  findActiveUserByIdentity,
  linkIdentityByEmail,
} from './queries.js';

// Single sign-on is two authorization code flows, each with its own PKCE pair: this server is a
// client of the provider, and the app is a client of this server. No account is read or written
// until the app proves, with its code verifier, that it started the flow.

const ATTEMPT_LIFETIME_MINUTES = 10;
const CODE_LIFETIME_MINUTES = 1;

function buildAppUrl({ appRedirectUrl }, parameterName, value) {
  const url = new URL(appRedirectUrl);
  url.searchParams.set(parameterName, value);
  return url.href;
}

/** Logs a failed call to the provider, and returns the URL that reports it to the app. */
function reportProviderError(log, attempt, error) {
  if (error.error === 'access_denied') return buildAppUrl(attempt, 'error', 'access_denied');
  // The error's `cause` can hold the provider's tokens, so it is not logged.
  log.warn({ reason: error.message, oauthError: error.error }, 'OpenID Connect request failed');
  return buildAppUrl(attempt, 'error', 'server_error');
}

/** Returns the URL to redirect the browser to: the provider's, or the app's with an `error`. */
export async function startAttempt({ db, config, now }, log, { redirectUrl, codeChallenge }) {
  if (!config.oidc.appRedirectUrls.includes(redirectUrl)) {
    throw new ValidationError(`redirectUrl (${redirectUrl}) is not in OIDC_APP_REDIRECT_URLS`, {
      redirectUrl: 'This app is not set up for single sign-on',
    });
  }
  const state = generateToken();
  const attempt = await insertRow(db, 'sso_attempts', {
    stateHash: hashText(state),
    nonce: generateToken(),
    providerCodeVerifier: generateToken(),
    appCodeChallenge: codeChallenge,
    appRedirectUrl: redirectUrl,
    expiresAt: addMinutes(now, ATTEMPT_LIFETIME_MINUTES),
  });
  try {
    return await buildAuthorizationUrl(config, { ...attempt, state });
  } catch (error) {
    return reportProviderError(log, attempt, error);
  }
}

/** Returns the app's URL with a `code` or an `error`, or null if `state` is unknown, used or expired. */
export async function completeAttempt({ db, config, now }, log, callbackQuery) {
  const attempt = await consumeAttempt(db, hashText(callbackQuery.state), now);
  if (!attempt) return null;

  let identity;
  try {
    identity = await fetchIdentity(config, callbackQuery, attempt);
  } catch (error) {
    return reportProviderError(log, attempt, error);
  }
  const code = generateToken();
  await insertRow(db, 'sso_codes', {
    ...identity,
    codeHash: hashText(code),
    appCodeChallenge: attempt.appCodeChallenge,
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
  });
  return buildAppUrl(attempt, 'code', code);
}

async function matchExistingUser({ db }, identity) {
  const user =
    (await findActiveUserByIdentity(db, identity)) ?? (await linkIdentityByEmail(db, identity));
  if (!user) {
    throw new ApiError(
      'ACCESS_NOT_APPROVED',
      `No active user matches subject (${identity.subject}) or its verified email`,
    );
  }
  return user;
}

async function acceptInviteWithIdentity(context, inviteToken, identity) {
  const invite = await getPendingInvite(context, inviteToken);
  if (identity.verifiedEmail !== invite.email) {
    throw new ApiError(
      'ACCESS_NOT_APPROVED',
      `The verified email (${identity.verifiedEmail}) is not the invite's email (${invite.email})`,
    );
  }
  if (await findActiveUserByIdentity(context.db, identity)) {
    throw new ApiError('EMAIL_IN_USE', `subject (${identity.subject}) belongs to an active user`);
  }
  return createInvitedUser(context, invite, {
    displayName: identity.displayName ?? invite.email.split('@')[0],
    ssoIssuer: identity.issuer,
    ssoSubject: identity.subject,
  });
}

export async function exchangeCode(requestContext, { code, codeVerifier, inviteToken }) {
  const identity = await consumeCode(requestContext.db, {
    codeHash: hashText(code),
    appCodeChallenge: hashText(codeVerifier).toString('base64url'),
    now: requestContext.now,
  });
  if (!identity) {
    throw new ApiError(
      'INVALID_TOKEN',
      'code is unknown, used or expired, or codeVerifier is wrong',
    );
  }
  return runAccountTransaction(requestContext, async (context) => {
    const user = inviteToken
      ? await acceptInviteWithIdentity(context, inviteToken, identity)
      : await matchExistingUser(context, identity);
    return startSession(context, user.id);
  });
}
