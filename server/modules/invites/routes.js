import { inviteAcceptanceSchema, tokenParamsSchema } from '@wakala/domain/schemas/auth';
import { idParamsSchema } from '@wakala/domain/schemas/common';
import { inviteSchema } from '@wakala/domain/schemas/users';
import { loginResponse } from '../auth/responses.js';
import { createdInviteResponse, inviteResponse, publicInviteResponse } from './responses.js';
import { acceptInvite, createInvite, getPendingInvite, revokeInvite } from './service.js';

export default async function registerInviteRoutes(server) {
  server.post(
    '/invites',
    {
      config: { permission: 'manageUsers' },
      schema: { body: inviteSchema, response: { 201: createdInviteResponse } },
    },
    async ({ context, body }, reply) => reply.code(201).send(await createInvite(context, body)),
  );

  server.post(
    '/invites/:id/revoke',
    {
      config: { permission: 'manageUsers' },
      schema: { params: idParamsSchema, response: { 200: inviteResponse } },
    },
    ({ context, params }) => revokeInvite(context, params.id),
  );

  server.get(
    '/invites/:token',
    {
      config: { isPublic: true },
      schema: { params: tokenParamsSchema, response: { 200: publicInviteResponse } },
    },
    ({ context, params }) => getPendingInvite(context, params.token),
  );

  server.post(
    '/invites/:token/accept',
    {
      config: { isPublic: true },
      schema: {
        params: tokenParamsSchema,
        body: inviteAcceptanceSchema,
        response: { 200: loginResponse },
      },
    },
    ({ context, params, body }) => acceptInvite(context, params.token, body),
  );
}
