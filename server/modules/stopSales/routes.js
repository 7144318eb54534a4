import { idParamsSchema } from '@wakala/domain/schemas/common';
import { deleteStopSaleQuerySchema, stopSaleSchema } from '@wakala/domain/schemas/hotels';
import * as z from 'zod';
import { stopSaleResponse } from '../hotels/responses.js';
import { createStopSale, deleteStopSale } from './service.js';

export default async function registerStopSaleRoutes(server) {
  server.post(
    '/stop-sales',
    {
      config: { permission: 'editCatalog' },
      schema: { body: stopSaleSchema, response: { 201: stopSaleResponse } },
    },
    ({ context, body }, reply) => {
      reply.code(201);
      return createStopSale(context, body);
    },
  );

  server.delete(
    '/stop-sales/:id',
    {
      config: { permission: 'editCatalog' },
      schema: {
        params: idParamsSchema,
        querystring: deleteStopSaleQuerySchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ context, params, query }, reply) => {
      await deleteStopSale(context, params.id, query);
      return reply.code(204).send();
    },
  );
}
