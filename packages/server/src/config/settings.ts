// Parses and validates the server's environment variables.
import path from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { PROJECT_DIRECTORY, type Environment } from './environment.ts';

const MIN_SECRET_LENGTH = 32;

/** Defaults for the scripts and for development. The server has none. */
export const LOCAL_STORAGE_VARIABLES = {
  DATABASE_URL: 'postgres://localhost:5432/evenfare_dev',
  DATA_DIR: path.join(PROJECT_DIRECTORY, '.data'),
};

const requiredTextSchema = z.string('is not set');
const secretSchema = requiredTextSchema.min(
  MIN_SECRET_LENGTH,
  `must have at least ${MIN_SECRET_LENGTH} characters`
);
const httpUrlSchema = requiredTextSchema.pipe(
  z.url({ protocol: /^https?$/, error: 'must be an http or https URL' })
);
const numberSchema = z.coerce
  .number('must be a number')
  .min(0, 'must not be negative');
const integerSchema = numberSchema.int('must be an integer');
const limitSchema = integerSchema.min(1, 'must be at least 1');

// An unescaped "#", "?" or "/" makes part of the password parse as the host.
const databaseUrlSchema = requiredTextSchema
  .refine(
    url => !/\/\/[^/?#]*[/?#][^=]*@/.test(url),
    'must percent-encode its password: "#" is %23, "?" is %3F and "/" is %2F'
  )
  .pipe(
    z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must look like postgres://user:password@host:5432/database',
    })
  );

const storageVariablesSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATA_DIR: requiredTextSchema,
});

const serverVariablesSchema = storageVariablesSchema.extend({
  PORT: integerSchema.max(65_535, 'must be at most 65535').default(3000),
  HOST: z.string().default('0.0.0.0'),
  PUBLIC_URL: httpUrlSchema,
  OPS_API_KEY: secretSchema,
  CODE_HASH_SECRET: secretSchema,
  TRUSTED_PROXY_COUNT: integerSchema.default(0),
  DATABASE_POOL_SIZE: limitSchema.default(10),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent'
    )
    .default('info'),
  DEFAULT_PHONE_COUNTRY: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'must be a two-letter country code')
    .default('US'),
  SELLER_NAME: requiredTextSchema,
  SELLER_ADDRESS: requiredTextSchema,
  SELLER_TAX_ID: z.string().optional(),
  PRIVACY_POLICY_URL: httpUrlSchema,
  TERMS_URL: httpUrlSchema,
  PETROL_CO2_G_PER_KM: numberSchema.default(249),
  VEHICLE_KWH_PER_KM: numberSchema.default(0.2),
  GRID_CO2_G_PER_KWH: numberSchema.default(370),
  REQUESTS_PER_MINUTE_PER_ADDRESS: limitSchema.default(6000),
  REQUESTS_PER_MINUTE_PER_RIDER: limitSchema.default(600),
  CODES_PER_HOUR_PER_ADDRESS: limitSchema.default(200),
  SOCKETS_PER_ADDRESS: limitSchema.default(1000),
  SOCKETS_PER_RIDER: limitSchema.default(20),
});

/** A start-up failure whose message tells the operator what to change. */
export class ConfigurationError extends Error {
  readonly problems: string[];

  constructor(problems: string[]) {
    super(problems.join('\n'));
    this.name = 'ConfigurationError';
    this.problems = problems;
  }
}

function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new ConfigurationError(
      result.error.issues.map(
        issue => `${issue.path.join('.')} ${issue.message}.`
      )
    );
  }
  return result.data;
}

/** npm runs scripts in the package directory and keeps the caller's in INIT_CWD. */
export function resolveUserPath(
  environment: Environment,
  userPath: string
): string {
  return path.resolve(environment.INIT_CWD ?? '.', userPath);
}

/** The subset of settings that the command-line scripts need. */
export function parseStorageSettings(environment: Environment) {
  const variables = parseVariables(storageVariablesSchema, {
    ...LOCAL_STORAGE_VARIABLES,
    ...environment,
  });
  return {
    databaseUrl: variables.DATABASE_URL,
    dataDirectory: resolveUserPath(environment, variables.DATA_DIR),
  };
}
export type StorageSettings = ReturnType<typeof parseStorageSettings>;

export function parseSettings(environment: Environment) {
  const variables = parseVariables(serverVariablesSchema, environment);
  return {
    ...parseStorageSettings(environment),
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    opsApiKey: variables.OPS_API_KEY,
    codeHashSecret: variables.CODE_HASH_SECRET,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    logLevel: variables.LOG_LEVEL,
    defaultPhoneCountry: variables.DEFAULT_PHONE_COUNTRY,
    seller: {
      name: variables.SELLER_NAME,
      address: variables.SELLER_ADDRESS,
      taxId: variables.SELLER_TAX_ID ?? null,
    },
    legalLinks: {
      privacyPolicyUrl: variables.PRIVACY_POLICY_URL,
      termsUrl: variables.TERMS_URL,
    },
    emissionFactors: {
      petrolGPerKm: variables.PETROL_CO2_G_PER_KM,
      vehicleKwhPerKm: variables.VEHICLE_KWH_PER_KM,
      gridGPerKwh: variables.GRID_CO2_G_PER_KWH,
    },
    limits: {
      requestsPerMinutePerAddress: variables.REQUESTS_PER_MINUTE_PER_ADDRESS,
      requestsPerMinutePerRider: variables.REQUESTS_PER_MINUTE_PER_RIDER,
      codesPerHourPerAddress: variables.CODES_PER_HOUR_PER_ADDRESS,
      socketsPerAddress: variables.SOCKETS_PER_ADDRESS,
      socketsPerRider: variables.SOCKETS_PER_RIDER,
    },
  };
}
export type Settings = ReturnType<typeof parseSettings>;
