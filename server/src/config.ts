import path from 'node:path';
import { z } from 'zod';

const APP_REDIRECT_URI = 'workface://auth';

export interface Config {
  databaseUrl: string;
  /** Undefined listens on every interface. */
  host: string | undefined;
  port: number;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  mediaDirectory: string;
  geocoderUrl: string | undefined;
  authRedirectUris: string[];
  corsOrigins: string[];
  trustedProxyCount: number;
  signInRateLimit: number;
  logLevel: string;
}

export class ConfigError extends Error {}

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// URL',
  abort: true,
});

const originSchema = httpUrlSchema
  .refine((url) => new URL(url).pathname === '/', 'must not have a path')
  .transform((url) => new URL(url).origin);

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter((item) => item !== ''))
    .pipe(z.array(itemSchema))
    .default([]);
}

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const settingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: originSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must contain an e-mail address'),
  MEDIA_DIRECTORY: z.string('is required'),
  GEOCODER_URL: httpUrlSchema.optional(),
  AUTH_REDIRECT_URIS: createListSchema(z.url('must be a comma-separated list of URLs')),
  CORS_ORIGINS: createListSchema(originSchema),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SIGN_IN_RATE_LIMIT: z.coerce.number().int().min(1).default(200),
});

/** A blank variable counts as unset. The error names variables only: a URL can hold a password. */
function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigError(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    mediaDirectory: path.resolve(settings.MEDIA_DIRECTORY),
    geocoderUrl: settings.GEOCODER_URL,
    authRedirectUris: [APP_REDIRECT_URI, ...settings.AUTH_REDIRECT_URIS],
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    signInRateLimit: settings.SIGN_IN_RATE_LIMIT,
    logLevel: settings.LOG_LEVEL,
  };
}

/** The subset that command-line commands need. */
export function loadDatabaseConfig(
  environment: NodeJS.ProcessEnv,
): Pick<Config, 'databaseUrl' | 'logLevel'> {
  const settings = parseSettings(databaseSettingsSchema, environment);
  return { databaseUrl: settings.DATABASE_URL, logLevel: settings.LOG_LEVEL };
}
