import {
  loginSchema,
  passwordChangeSchema,
  profileUpdateSchema,
  refreshSchema,
} from '@wakala/domain/schemas/auth';
import { createPasswordLimiter } from './passwordThrottle.js';
import { authOptionsResponse, currentUserResponse, loginResponse } from './responses.js';
import { changePassword, signInWithPassword, updateProfile } from './service.js';
import { buildCurrentUser, endSession, refreshSession } from './sessions.js';

export default async function registerAuthRoutes(server, { pool }) {
  const passwordLimiter = createPasswordLimiter(pool);

  server.get(
    '/auth/options',
    { config: { isPublic: true }, schema: { response: { 200: authOptionsResponse } } },
    ({ context }) => ({ isSsoEnabled: Boolean(context.config.oidc) }),
  );

  server.post(
    '/auth/login',
    { config: { isPublic: true }, schema: { body: loginSchema, response: { 200: loginResponse } } },
    ({ context, body, ip }) =>
      signInWithPassword(context, passwordLimiter, { ...body, ipAddress: ip }),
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

  server.patch(
    '/me',
    {
      config: { permission: 'manageOwnAccount' },
      schema: { body: profileUpdateSchema, response: { 200: currentUserResponse } },
    },
    ({ context, body }) => updateProfile(context, body),
  );

  server.post(
    '/me/password',
    {
      config: { permission: 'manageOwnAccount' },
      schema: { body: passwordChangeSchema, response: { 200: currentUserResponse } },
    },
    ({ context, body }) => changePassword(context, passwordLimiter, body),
  );
}
