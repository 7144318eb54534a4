import { LogController } from 'fastify';

/** Logs the route pattern instead of the URL, because paths and query strings can hold tokens. */
function serializeRequest({ method, routeOptions, ip, context }) {
  return { method, route: routeOptions.url, ip, userId: context?.user?.id };
}

/** Writes one line for each request, instead of one when it starts and one when it ends. */
class SingleLineLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'Response failed');
    else reply.log.info(fields, 'Request completed');
  }
}

/** Returns Fastify's logging options. */
export function createLoggingOptions(level) {
  return {
    logController: new SingleLineLogController(),
    logger: {
      level,
      serializers: { req: serializeRequest },
      // PostgreSQL puts the values of a rejected row in `detail`.
      redact: ['err.detail'],
    },
  };
}
