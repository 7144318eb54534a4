import * as z from 'zod';

const DATABASE_URL_MESSAGE = 'must be set to a PostgreSQL connection URL';
const OIDC_CLIENT_VARIABLES = ['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'];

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

function checkOidcVariables(variables, context) {
  const setName = OIDC_CLIENT_VARIABLES.find((name) => variables[name]);
  const unsetName = OIDC_CLIENT_VARIABLES.find((name) => !variables[name]);
  if (setName && unsetName) {
    context.addIssue({ path: [unsetName], message: `must be set when ${setName} is set` });
  }
  if (/^https:/i.test(variables.PUBLIC_URL) && /^http:/i.test(variables.OIDC_ISSUER)) {
    context.addIssue({ path: ['OIDC_ISSUER'], message: 'must use https when PUBLIC_URL does' });
  }
}

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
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
  OIDC_ISSUER: httpUrlSchema.optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_APP_REDIRECT_URLS: commaSeparatedSchema
    .pipe(z.array(z.url('must be a comma-separated list of URLs')))
    .default(['wakala://sso']),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Validates environment variables and returns the server's config. An empty variable is unset. */
export function readConfig(environment) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema
    .superRefine(checkOidcVariables)
    .safeParse(Object.fromEntries(definedEntries));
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
    oidc: data.OIDC_ISSUER && {
      issuer: data.OIDC_ISSUER,
      clientId: data.OIDC_CLIENT_ID,
      clientSecret: data.OIDC_CLIENT_SECRET,
      appRedirectUrls: data.OIDC_APP_REDIRECT_URLS,
    },
    logLevel: data.LOG_LEVEL,
  };
}
