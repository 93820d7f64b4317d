import { z } from 'zod';

import type { ProviderEndpoint } from './providers/endpoint';
import type { SmtpSettings } from './providers/smtp-mailer';

const MIN_JWT_SECRET_LENGTH = 32;

const optionalHttpUrl = z.url({ protocol: /^https?$/ }).optional();
const optionalString = z.string().optional();
const positiveInteger = z.coerce.number().int().positive();
const voiceMap = z
  .string()
  .regex(
    /^[^=,]+=[^=,]+(,[^=,]+=[^=,]+)*$/,
    'expected personaVoice=serverVoice pairs, separated by commas',
  )
  .transform((pairs) => new Map(pairs.split(',').map(parseVoicePair)));

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  JWT_SECRET: z
    .string({ error: `expected a random string of at least ${MIN_JWT_SECRET_LENGTH} characters` })
    .min(MIN_JWT_SECRET_LENGTH),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: optionalString,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  CORS_ORIGIN: optionalString,
  WORKER_THREAD_COUNT: positiveInteger.default(1),
  AUTH_REQUESTS_PER_MINUTE: positiveInteger.default(60),
  AI_REQUESTS_PER_MINUTE: positiveInteger.default(120),
  SYNC_REQUESTS_PER_MINUTE: positiveInteger.default(600),
  EXPORT_REQUESTS_PER_MINUTE: positiveInteger.default(10),
  LANGUAGE_MODEL_URL: optionalHttpUrl,
  LANGUAGE_MODEL_NAME: optionalString,
  LANGUAGE_MODEL_API_KEY: optionalString,
  LANGUAGE_MODEL_CONCURRENCY: positiveInteger.default(4),
  TRANSCRIBER_URL: optionalHttpUrl,
  TRANSCRIBER_MODEL_NAME: optionalString,
  TRANSCRIBER_API_KEY: optionalString,
  SPEAKER_URL: optionalHttpUrl,
  SPEAKER_MODEL_NAME: optionalString,
  SPEAKER_API_KEY: optionalString,
  SPEAKER_VOICES: voiceMap.optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' })
    .optional(),
  MAIL_FROM: optionalString,
});

export type Environment = Record<string, string | undefined>;

export interface Config {
  databaseUrl: string;
  jwtSecret: string;
  port: number;
  host: string | undefined;
  logLevel: string;
  trustedProxyCount: number;
  corsOrigin: string | undefined;
  workerThreadCount: number;
  requestsPerMinute: { auth: number; ai: number; sync: number; export: number };
  languageModel: ProviderEndpoint | null;
  languageModelConcurrency: number;
  transcriber: ProviderEndpoint | null;
  speaker: ProviderEndpoint | null;
  speakerVoices: ReadonlyMap<string, string>;
  smtp: SmtpSettings | null;
}

/** A start-up failure that the operator can fix. Its message is printed without a stack trace. */
export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

export function parseConfig(environment: Environment): Config {
  const variables = parseVariables(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    jwtSecret: variables.JWT_SECRET,
    port: variables.PORT,
    host: variables.HOST,
    logLevel: variables.LOG_LEVEL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    corsOrigin: variables.CORS_ORIGIN,
    workerThreadCount: variables.WORKER_THREAD_COUNT,
    requestsPerMinute: {
      auth: variables.AUTH_REQUESTS_PER_MINUTE,
      ai: variables.AI_REQUESTS_PER_MINUTE,
      sync: variables.SYNC_REQUESTS_PER_MINUTE,
      export: variables.EXPORT_REQUESTS_PER_MINUTE,
    },
    languageModel: parseEndpoint(variables, 'LANGUAGE_MODEL', 'LANGUAGE_MODEL_NAME'),
    languageModelConcurrency: variables.LANGUAGE_MODEL_CONCURRENCY,
    transcriber: parseEndpoint(variables, 'TRANSCRIBER', 'TRANSCRIBER_MODEL_NAME'),
    speaker: parseEndpoint(variables, 'SPEAKER', 'SPEAKER_MODEL_NAME'),
    speakerVoices: variables.SPEAKER_VOICES ?? new Map(),
    smtp: parseSmtpSettings(variables.SMTP_URL, variables.MAIL_FROM),
  };
}

/** Returns `DATABASE_URL`, for commands that need no other setting. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseVariables(databaseEnvironmentSchema, environment).DATABASE_URL;
}

/** Returns the language model's endpoint, for commands that need no database. */
export function parseLanguageModelEndpoint(environment: Environment): ProviderEndpoint | null {
  const variables = parseVariables(environmentSchema.partial(), environment);
  return parseEndpoint(variables, 'LANGUAGE_MODEL', 'LANGUAGE_MODEL_NAME');
}

/** Treats an empty variable as unset, as `NAME=` in an environment file intends. */
function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
    throw new ConfigError(problems.join('\n'));
  }
  return result.data;
}

function parseEndpoint(
  variables: Partial<z.output<typeof environmentSchema>>,
  prefix: 'LANGUAGE_MODEL' | 'TRANSCRIBER' | 'SPEAKER',
  modelNameVariable: 'LANGUAGE_MODEL_NAME' | 'TRANSCRIBER_MODEL_NAME' | 'SPEAKER_MODEL_NAME',
): ProviderEndpoint | null {
  const baseUrl = variables[`${prefix}_URL`];
  const modelName = variables[modelNameVariable];
  if (baseUrl === undefined) {
    return null;
  }
  if (modelName === undefined) {
    throw new ConfigError(`${modelNameVariable}: required when ${prefix}_URL is set`);
  }
  return { baseUrl, modelName, apiKey: variables[`${prefix}_API_KEY`] };
}

function parseSmtpSettings(url?: string, sender?: string): SmtpSettings | null {
  if (url === undefined) {
    return null;
  }
  if (sender === undefined) {
    throw new ConfigError('MAIL_FROM: required when SMTP_URL is set');
  }
  return { url, sender };
}

function parseVoicePair(pair: string): [personaVoice: string, serverVoice: string] {
  const [personaVoice = '', serverVoice = ''] = pair.split('=');
  return [personaVoice.trim(), serverVoice.trim()];
}
