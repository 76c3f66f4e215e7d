// Development defaults for the settings that production requires explicitly.
import type { Environment } from '../src/config/environment.ts';
import {
  parseSettings,
  LOCAL_STORAGE_VARIABLES,
  type Settings,
} from '../src/config/settings.ts';

const RAISED_LIMIT = '100000000';

const DEFAULT_VARIABLES = {
  PORT: '3000',
  ...LOCAL_STORAGE_VARIABLES,
  OPS_API_KEY: 'evenfare-development-operations-key',
  CODE_HASH_SECRET: 'evenfare-development-code-hash-secret',
  LOG_LEVEL: 'warn',
  SELLER_NAME: 'Evenfare Mobility Inc.',
  SELLER_ADDRESS: '1 Harbor Square, Suite 400, Port Alden, RI 02800',
  SELLER_TAX_ID: '00-0000000',
  REQUESTS_PER_MINUTE_PER_ADDRESS: RAISED_LIMIT,
  REQUESTS_PER_MINUTE_PER_RIDER: RAISED_LIMIT,
  CODES_PER_HOUR_PER_ADDRESS: RAISED_LIMIT,
  SOCKETS_PER_ADDRESS: RAISED_LIMIT,
  SOCKETS_PER_RIDER: RAISED_LIMIT,
};

export function parseDevSettings(environment: Environment): Settings {
  const variables = { ...DEFAULT_VARIABLES, ...environment };
  const publicUrl =
    environment.PUBLIC_URL ?? `http://localhost:${variables.PORT}`;
  const settings = parseSettings({
    PRIVACY_POLICY_URL: `${publicUrl}/dev/legal/privacy`,
    TERMS_URL: `${publicUrl}/dev/legal/terms`,
    ...variables,
    PUBLIC_URL: publicUrl,
    // The /dev routes have no authentication.
    HOST: '127.0.0.1',
    OPS_API_KEY: DEFAULT_VARIABLES.OPS_API_KEY,
  });
  // Applied after validation, because a short key is acceptable on loopback.
  return { ...settings, opsApiKey: variables.OPS_API_KEY };
}
