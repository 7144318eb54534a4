import { refundListQuerySchema } from '@wakala/domain/schemas/refunds';
import { refundPageResponse } from './responses.js';
import { listRefunds } from './service.js';

export default async function registerRefundRoutes(server) {
  server.get(
    '/refunds',
    {
      config: { permission: 'manageRefunds' },
      schema: { querystring: refundListQuerySchema, response: { 200: refundPageResponse } },
    },
    ({ context, query }) => listRefunds(context, query),
  );
}
