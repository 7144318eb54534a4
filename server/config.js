import * as z from 'zod';

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const commaSeparatedSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()));

const environmentSchema = z.object({
  DATABASE_URL: z.string('must be set to a PostgreSQL connection URL'),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  BUSINESS_TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be an IANA time zone')
    .default('Asia/Riyadh'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  CORS_ORIGINS: commaSeparatedSchema.default([]),
  TRUST_PROXY: z
    .union([z.stringbool({ truthy: ['true'], falsy: ['false'] }), commaSeparatedSchema])
    .default(false),
  APP_DOWNLOAD_URL: httpUrlSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Validates environment variables and returns the server's config. An empty variable is unset. */
export function readConfig(environment) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path[0]}: ${message}`).join('; '));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    port: data.PORT,
    host: data.HOST,
    businessTimeZone: data.BUSINESS_TIME_ZONE,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    corsOrigins: data.CORS_ORIGINS,
    trustProxy: data.TRUST_PROXY,
    appDownloadUrl: data.APP_DOWNLOAD_URL,
    logLevel: data.LOG_LEVEL,
  };
}
