import { passwordResetSchema, tokenParamsSchema } from '@wakala/domain/schemas/auth';
import { idParamsSchema } from '@wakala/domain/schemas/common';
import { loginResponse } from '../auth/responses.js';
import { createdPasswordResetResponse, publicPasswordResetResponse } from './responses.js';
import { createPasswordReset, getPendingPasswordReset, resetPassword } from './service.js';

export default async function registerPasswordResetRoutes(server) {
  server.post(
    '/users/:id/password-resets',
    {
      config: { permission: 'manageUsers' },
      schema: { params: idParamsSchema, response: { 201: createdPasswordResetResponse } },
    },
    async ({ context, params }, reply) =>
      reply.code(201).send(await createPasswordReset(context, params.id)),
  );

  server.get(
    '/password-resets/:token',
    {
      config: { isPublic: true },
      schema: { params: tokenParamsSchema, response: { 200: publicPasswordResetResponse } },
    },
    ({ context, params }) => getPendingPasswordReset(context, params.token),
  );

  server.post(
    '/password-resets/:token',
    {
      config: { isPublic: true },
      schema: {
        params: tokenParamsSchema,
        body: passwordResetSchema,
        response: { 200: loginResponse },
      },
    },
    ({ context, params, body }) => resetPassword(context, params.token, body),
  );
}
