import { agencyListQuerySchema } from '@wakala/domain/schemas/agencies';
import { idParamsSchema } from '@wakala/domain/schemas/common';
import { createPageResponse } from '../../responseSchemas.js';
import { getAgency } from './access.js';
import { agencyResponse } from './responses.js';
import { listAgencies } from './service.js';

export default async function registerAgencyRoutes(server) {
  server.get(
    '/agencies',
    {
      config: { permission: 'viewAgency' },
      schema: {
        querystring: agencyListQuerySchema,
        response: { 200: createPageResponse(agencyResponse) },
      },
    },
    ({ context, query }) => listAgencies(context, query),
  );

  server.get(
    '/agencies/:id',
    {
      config: { permission: 'viewAgency' },
      schema: { params: idParamsSchema, response: { 200: agencyResponse } },
    },
    ({ context, params }) => getAgency(context, params.id),
  );
}
