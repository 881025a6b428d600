import * as z from 'zod';
import {alertConfigShape} from './alerts/config';
import {authConfigShape} from './auth/config';
import {listSchema} from './listSchema';
import {socketConfigShape} from './socket/config';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;
const PLACEHOLDER_SECRET = /change.?me|placeholder|^(.{1,16})\1+$/i;

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS &&
    !PLACEHOLDER_SECRET.test(secret)
  );
}

function createUrlSchema(protocols: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    error: `must be a URL that starts with ${protocols.join(':// or ')}://`,
  });
}

const portSchema = z.coerce.number().int().min(0).max(65535);
const countSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a URL that starts with postgres://'),
  DATABASE_POOL_SIZE: countSchema.min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: createUrlSchema(['https', 'http']).transform(
    url => new URL(url).origin,
  ),
  TRUSTED_PROXIES: listSchema
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges',
        ),
      ),
    )
    .optional(),
  TOKEN_SECRET: z
    .string()
    .refine(
      isStrongSecret,
      `is weak: use at least ${MIN_SECRET_LENGTH} random characters, as from "openssl rand -hex 32"`,
    ),
  SMTP_URL: createUrlSchema(['smtp', 'smtps']),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
  SMPP_URL: createUrlSchema(['smpp', 'ssmpp']).optional(),
  OPERATOR_NAME: z.string(),
  OPERATOR_CONTACT: z.string(),
  MAP_TILE_URL: createUrlSchema(['https', 'http']).optional(),
  MAP_TILE_ATTRIBUTION: z.string().default(''),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(
            /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
            'must list SHA-256 fingerprints as AA:BB:…',
          ),
      ),
    )
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
  MAX_PENDING_REQUESTS: countSchema.default(2000),
  WRITES_PER_USER_PER_MINUTE: countSchema.default(1200),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  ...alertConfigShape,
  ...authConfigShape,
  ...socketConfigShape,
});
export type Config = z.output<typeof configSchema>;

/** Reads the settings from environment variables. A blank variable counts as unset. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = configSchema.safeParse(variables);
  if (!result.success) {
    const problems = result.error.issues.map(({path, message}) => {
      const name = String(path[0]);
      return name in variables ? `${name}: ${message}` : `${name}: is not set`;
    });
    throw new Error(problems.join('\n'));
  }
  return result.data;
}
