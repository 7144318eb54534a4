import { ROLES_BY_PERMISSION } from '@wakala/domain/permissions';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { assertPermission } from '../authorization.js';
import { createContext } from '../context.js';
import { authenticateAccessToken } from '../modules/auth/sessions.js';
import { consumeRateLimit } from '../rateLimits.js';

/** Carries the user's current role, so that a client notices a role change on its next request. */
export const ROLE_HEADER = 'x-user-role';

function declareRouteAccess(route) {
  if (route.config?.isPublic) {
    route.schema = { ...route.schema, security: [] };
  } else if (!ROLES_BY_PERMISSION[route.config?.permission]) {
    throw new Error(`${route.method} ${route.url} must set config.permission or config.isPublic`);
  }
}

/** Sets `request.context`, and enforces the `config.permission` of each route that is not public. */
export function registerAuthentication(server, dependencies) {
  const requestLimiter = new RateLimiterMemory({
    points: dependencies.config.rateLimitPerMinute,
    duration: 60,
  });

  server.decorateRequest('context');
  server.addHook('onRoute', declareRouteAccess);
  server.addHook('onRequest', async (request, reply) => {
    request.context = createContext(dependencies);
    reply.header('cache-control', 'no-store');
    const { isPublic, permission } = request.routeOptions.config;
    if (isPublic || request.is404) return;

    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const user = await authenticateAccessToken(request.context, accessToken);
    reply.header(ROLE_HEADER, user.role);
    await consumeRateLimit(requestLimiter, user.id);
    assertPermission(user, permission);
    request.context.user = user;
  });

  // The clock is read again once the body has arrived. Otherwise a client could open a request
  // before a cancellation deadline and complete it afterwards.
  server.addHook('preValidation', async (request) => {
    if (request.body) request.context = createContext(dependencies, request.context.user);
  });
}
