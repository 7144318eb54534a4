import { dashboardQuerySchema } from '@wakala/domain/schemas/dashboard';
import { dashboardResponse } from './responses.js';
import { getDashboard } from './service.js';

export default async function registerDashboardRoutes(server) {
  server.get(
    '/dashboard',
    {
      config: { permission: 'viewDashboard' },
      schema: { querystring: dashboardQuerySchema, response: { 200: dashboardResponse } },
    },
    ({ context, query }) => getDashboard(context, query),
  );
}
