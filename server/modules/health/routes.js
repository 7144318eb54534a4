import sql from 'sql-template-tag';
import * as z from 'zod';

export default async function registerHealthRoutes(server) {
  server.get(
    '/health',
    {
      config: { isPublic: true },
      logLevel: 'silent',
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async ({ context }) => {
      await context.db.queryRow(sql`SELECT 1`);
      return { status: 'ok' };
    },
  );

  server.get('/openapi.json', { config: { isPublic: true } }, () => server.swagger());
}
