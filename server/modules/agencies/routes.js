import {
  agencyListQuerySchema,
  createAgencySchema,
  updateAgencySchema,
} from '@wakala/domain/schemas/agencies';
import { idParamsSchema } from '@wakala/domain/schemas/common';
import { createPageResponse } from '../../responseSchemas.js';
import { agencyDetailResponse, agencyResponse } from './responses.js';
import { createAgency, getAgencyDetail, listAgencies, updateAgency } from './service.js';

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
      schema: { params: idParamsSchema, response: { 200: agencyDetailResponse } },
    },
    ({ context, params }) => getAgencyDetail(context, params.id),
  );

  server.post(
    '/agencies',
    {
      config: { permission: 'editAgencies', isIdempotent: true, isIdempotencyKeyOptional: true },
      schema: { body: createAgencySchema, response: { 201: agencyResponse } },
    },
    ({ context, body }) => createAgency(context, body),
  );

  server.patch(
    '/agencies/:id',
    {
      config: { permission: 'editAgencies' },
      schema: {
        params: idParamsSchema,
        body: updateAgencySchema,
        response: { 200: agencyResponse },
      },
    },
    ({ context, params, body }) => updateAgency(context, params.id, body),
  );
}
