import { loginSchema, refreshSchema } from '@wakala/domain/schemas/auth';
import { currentUserResponse, loginResponse } from './responses.js';
import { createSignInLimiter, signInWithPassword } from './service.js';
import { buildCurrentUser, endSession, refreshSession } from './sessions.js';

export default async function registerAuthRoutes(server, { pool }) {
  const signInLimiter = createSignInLimiter(pool);

  server.post(
    '/auth/login',
    { config: { isPublic: true }, schema: { body: loginSchema, response: { 200: loginResponse } } },
    ({ context, body, ip }) =>
      signInWithPassword(context, signInLimiter, { ...body, ipAddress: ip }),
  );

  server.post(
    '/auth/refresh',
    {
      config: { isPublic: true },
      schema: { body: refreshSchema, response: { 200: loginResponse } },
    },
    ({ context, body }) => refreshSession(context, body.refreshToken),
  );

  server.post(
    '/auth/logout',
    { config: { permission: 'manageOwnAccount' } },
    async ({ context }, reply) => {
      await endSession(context);
      return reply.code(204).send();
    },
  );

  server.get(
    '/me',
    {
      config: { permission: 'manageOwnAccount' },
      schema: { response: { 200: currentUserResponse } },
    },
    ({ context }) => buildCurrentUser(context, context.user),
  );
}
