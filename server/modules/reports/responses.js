import { MIME_TYPES_BY_FORMAT } from '@wakala/domain/exportFiles';
import * as z from 'zod';
import { amountField } from '../../responseSchemas.js';

export const reportSummaryResponse = z.object({
  bookingCount: z.int(),
  chargedAmount: amountField.describe('Debits less refunds'),
  agencyName: z.string().nullable().describe('Null when the report covers all agencies'),
});

/** Describes a file download in the OpenAPI document. */
export function createFileResponse(formats) {
  const schema = z.string().meta({ format: 'binary' });
  return {
    description: 'A file attachment',
    content: Object.fromEntries(
      formats.map((format) => [MIME_TYPES_BY_FORMAT[format], { schema }]),
    ),
  };
}

export function sendFile(reply, { fileName, format, content }) {
  const mimeType = MIME_TYPES_BY_FORMAT[format];
  return reply
    .type(format === 'csv' ? `${mimeType}; charset=utf-8` : mimeType)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}
