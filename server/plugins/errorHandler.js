import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApiError, ValidationError } from '../errors.js';

const MAX_REPORTED_ISSUES = 200;

function convertSchemaError({ validation, validationContext }) {
  const fieldErrors = {};
  for (const { instancePath, message } of validation.slice(0, MAX_REPORTED_ISSUES)) {
    const fieldPath = instancePath.slice(1).replaceAll('/', '.') || validationContext;
    fieldErrors[fieldPath] ??= message;
  }
  const descriptions = Object.entries(fieldErrors).map(([path, message]) => `${path} (${message})`);
  return new ValidationError(
    `Invalid ${validationContext}: ${descriptions.join(', ')}`,
    fieldErrors,
  );
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) return convertSchemaError(error);
  if (error.statusCode === 413) return new ApiError('PAYLOAD_TOO_LARGE', error.message);
  // Fastify rejects a malformed URL, content type or JSON body before any schema runs.
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ValidationError(error.message, { request: 'The request is malformed' });
  }
  return new ApiError('INTERNAL_ERROR', 'Internal server error');
}

/** Sends any error as `{ code, message, ...details }`. */
export function sendError(error, request, reply) {
  const { statusCode, code, message, details } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ req: request, err: error }, 'Request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply
    .code(statusCode)
    .type('application/json')
    .send({ code, message, ...details });
}

export function registerErrorHandler(server) {
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request) => {
    throw new ApiError('NOT_FOUND', `No ${request.method} route matches the path`);
  });
}
