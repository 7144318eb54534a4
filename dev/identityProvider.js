import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { generateToken } from '@wakala/server/tokens';
import Provider from 'oidc-provider';

const CLIENT_ID = 'wakala';
const LOGIN_PAGE_URL = new URL('identityProviderPage.html', import.meta.url);
const TTL_SECONDS = 600;

/** The storage adapter of one oidc-provider model. Entries last until the process ends. */
function createMemoryAdapter() {
  const payloadsById = new Map();
  return {
    upsert: async (id, payload) => payloadsById.set(id, payload),
    find: async (id) => payloadsById.get(id),
    findByUid: async (uid) => [...payloadsById.values()].find((payload) => payload.uid === uid),
    consume: async (id) => Object.assign(payloadsById.get(id), { consumed: true }),
    destroy: async (id) => payloadsById.delete(id),
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloadsById) {
        if (payload.grantId === grantId) payloadsById.delete(id);
      }
    },
  };
}

/** Converts the submitted login form into an oidc-provider interaction result. */
async function buildInteractionResult(provider, claimsBySubject, form) {
  if (form.has('isCancelled')) return { error: 'access_denied' };
  const accountId = form.get('subject') || form.get('email');
  claimsBySubject.set(accountId, {
    sub: accountId,
    email: form.get('email'),
    email_verified: !form.has('isEmailUnverified'),
    name: form.get('name') || undefined,
  });
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope('openid email profile');
  return { login: { accountId }, consent: { grantId: await grant.save() } };
}

function createProvider(issuer, client) {
  const claimsBySubject = new Map();
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const provider = new Provider(issuer, {
    adapter: createMemoryAdapter,
    clients: [client],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: [generateToken()] },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    findAccount: (context, accountId) => ({
      accountId,
      claims: () => claimsBySubject.get(accountId),
    }),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    // The default error page loads a font from another host.
    renderError(context, errorBody) {
      context.type = 'json';
      context.body = errorBody;
    },
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
  });

  provider.use(async (context, next) => {
    if (!context.path.startsWith('/interaction/')) {
      await next();
    } else if (context.method === 'GET') {
      context.body = await readFile(LOGIN_PAGE_URL, 'utf8');
    } else {
      const form = new URLSearchParams(await readText(context.req));
      const result = await buildInteractionResult(provider, claimsBySubject, form);
      context.status = 303;
      context.redirect(await provider.interactionResult(context.req, context.res, result));
    }
  });
  return provider;
}

/**
 * Starts an OpenID Connect provider that asserts whichever identity is typed into its login page.
 * Both the API and the user's browser must reach `host`. `apiUrl` is the API's PUBLIC_URL.
 * Returns the OIDC_* variables for the API as `environment`, and `stopIdentityProvider`.
 */
export async function startIdentityProvider({ host, port, apiUrl }) {
  const server = createServer();
  await once(server.listen(port, host), 'listening');
  const issuer = `http://${host}:${server.address().port}`;
  const clientSecret = generateToken();
  const provider = createProvider(issuer, {
    client_id: CLIENT_ID,
    client_secret: clientSecret,
    redirect_uris: [`${apiUrl}/auth/sso/callback`],
  });
  server.on('request', provider.callback());

  async function stopIdentityProvider() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return {
    environment: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT_ID,
      OIDC_CLIENT_SECRET: clientSecret,
    },
    stopIdentityProvider,
  };
}
