import {
  ssoCallbackQuerySchema,
  ssoExchangeSchema,
  ssoStartQuerySchema,
} from '@wakala/domain/schemas/auth';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../../errors.js';
import { consumeRateLimit } from '../../rateLimits.js';
import { loginResponse } from '../auth/responses.js';
import { sendPage } from '../linkPages/page.js';
import { completeAttempt, exchangeCode, startAttempt } from './service.js';

/** The default opener policy would disconnect a web client from its sign-on popup. */
const POPUP_HELMET_OPTIONS = { crossOriginOpenerPolicy: false };

const UNKNOWN_STATE_PAGE = {
  title: 'This sign-in has expired',
  message: 'Close this page, then try single sign-on again in Wakala.',
};

export default async function registerSsoRoutes(server, { config }) {
  // These routes write rows and call the provider without a user, so the limit is by IP address.
  const requestLimiter = new RateLimiterMemory({ points: config.rateLimitPerMinute, duration: 60 });

  server.addHook('onRequest', async ({ ip }) => {
    if (!config.oidc) throw new ApiError('NOT_FOUND', 'Single sign-on is not configured');
    await consumeRateLimit(requestLimiter, ip);
  });

  server.get(
    '/auth/sso/start',
    {
      config: { isPublic: true },
      helmet: POPUP_HELMET_OPTIONS,
      schema: { querystring: ssoStartQuerySchema },
    },
    async ({ context, log, query }, reply) =>
      reply.redirect(await startAttempt(context, log, query)),
  );

  server.get(
    '/auth/sso/callback',
    {
      config: { isPublic: true },
      helmet: POPUP_HELMET_OPTIONS,
      schema: { querystring: ssoCallbackQuerySchema },
    },
    async ({ context, log, query }, reply) => {
      const appUrl = await completeAttempt(context, log, query);
      return appUrl ? reply.redirect(appUrl) : sendPage(reply.code(400), UNKNOWN_STATE_PAGE);
    },
  );

  server.post(
    '/auth/sso/exchange',
    {
      config: { isPublic: true },
      schema: { body: ssoExchangeSchema, response: { 200: loginResponse } },
    },
    ({ context, body }) => exchangeCode(context, body),
  );
}
