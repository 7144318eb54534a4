import { bookingFilterSchema } from '@wakala/domain/schemas/bookings';
import { idParamsSchema } from '@wakala/domain/schemas/common';
import { reportQuerySchema } from '@wakala/domain/schemas/reports';
import { createPdfRenderer } from '../../pdf/renderer.js';
import { createFileResponse, reportSummaryResponse, sendFile } from './responses.js';
import { exportBooking, exportReport, getReportSummary } from './service.js';

const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

export default async function registerReportRoutes(server) {
  // Two renderers, so that a booking PDF never waits for a report.
  const { log } = server;
  const bookingRenderer = createPdfRenderer({ templateName: 'booking', maxQueueSize: 100, log });
  const reportRenderer = createPdfRenderer({ templateName: 'report', maxQueueSize: 8, log });
  server.addHook('onClose', bookingRenderer.stopWorker);
  server.addHook('onClose', reportRenderer.stopWorker);

  server.get(
    '/bookings/:id/pdf',
    {
      config: { permission: 'viewBookings' },
      schema: { params: idParamsSchema, response: { 200: createFileResponse(['pdf']) } },
    },
    async ({ context, params }, reply) =>
      sendFile(reply, await exportBooking(context, bookingRenderer, params.id)),
  );

  server.get(
    '/reports/bookings',
    {
      config: { permission: 'exportReports' },
      schema: {
        querystring: reportQuerySchema,
        response: { 200: createFileResponse(['csv', 'pdf']) },
      },
      // Fastify answers HEAD by reading the whole stream.
      exposeHeadRoute: false,
    },
    async ({ context, query }, reply) => {
      const file = await exportReport(context, reportRenderer, query);
      // Node closes the socket of a client that stops reading.
      reply.raw.setTimeout(DOWNLOAD_IDLE_TIMEOUT_MS);
      return sendFile(reply, file);
    },
  );

  server.get(
    '/reports/bookings/summary',
    {
      config: { permission: 'exportReports' },
      schema: { querystring: bookingFilterSchema, response: { 200: reportSummaryResponse } },
    },
    ({ context, query }) => getReportSummary(context, query),
  );
}
