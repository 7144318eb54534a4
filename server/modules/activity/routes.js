import { activityListQuerySchema } from '@wakala/domain/schemas/activity';
import { createPageResponse } from '../../responseSchemas.js';
import { activityEventResponse } from './responses.js';
import { listActivity } from './service.js';

export default async function registerActivityRoutes(server) {
  server.get(
    '/activity',
    {
      config: { permission: 'viewActivity' },
      schema: {
        querystring: activityListQuerySchema,
        response: { 200: createPageResponse(activityEventResponse) },
      },
    },
    ({ context, query }) => listActivity(context, query),
  );
}
