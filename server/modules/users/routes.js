import { idParamsSchema } from '@wakala/domain/schemas/common';
import { userListQuerySchema, userUpdateSchema } from '@wakala/domain/schemas/users';
import { createPageResponse } from '../../responseSchemas.js';
import { userResponse, userRowResponse } from './responses.js';
import { listUsers, updateUser } from './service.js';

export default async function registerUserRoutes(server) {
  server.get(
    '/users',
    {
      config: { permission: 'viewUsers' },
      schema: {
        querystring: userListQuerySchema,
        response: { 200: createPageResponse(userRowResponse) },
      },
    },
    ({ context, query }) => listUsers(context, query),
  );

  server.patch(
    '/users/:id',
    {
      config: { permission: 'manageUsers' },
      schema: { params: idParamsSchema, body: userUpdateSchema, response: { 200: userResponse } },
    },
    ({ context, params, body }) => updateUser(context, params.id, body),
  );
}
