import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { createDatabase } from './database/database.js';
import packageJson from './package.json' with { type: 'json' };
import { ROLE_HEADER, registerAuthentication } from './plugins/authentication.js';
import { registerErrorHandler, sendError } from './plugins/errorHandler.js';
import { registerIdempotency } from './plugins/idempotency.js';
import { createLoggingOptions } from './plugins/logging.js';

const BODY_LIMIT_BYTES = 100 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** Builds the API without listening. Every `modules/<resource>/routes.js` is registered. */
export async function createServer({ pool, clock, config }) {
  const dependencies = { pool, db: createDatabase(pool), clock, config };
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustProxy,
    frameworkErrors: sendError,
    // Fastify's own 503 has no `code`. A request that arrives while closing is served instead.
    return503OnClosing: false,
    ...createLoggingOptions(config.logLevel),
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  // Otherwise the connection of a running request stays open, and delays close() by 72 seconds.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });

  await server.register(helmet);
  await server.register(cors, {
    origin: config.corsOrigins,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: [ROLE_HEADER, 'content-disposition', 'retry-after'],
  });
  await server.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Wakala API', version: packageJson.version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
  });

  registerErrorHandler(server);
  registerAuthentication(server, dependencies);
  registerIdempotency(server);

  await server.register(autoload, {
    dir: fileURLToPath(new URL('modules', import.meta.url)),
    matchFilter: /[/\\]routes\.js$/,
    dirNameRoutePrefix: false,
    forceESM: true,
    options: dependencies,
  });
  return server;
}
