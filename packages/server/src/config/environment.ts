// The only reader of process.env. Real variables override the `.env` file.
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import type { Environment } from './settings.ts';

export const PROJECT_DIRECTORY = fileURLToPath(
  new URL('../../../../', import.meta.url)
);

export function readEnvironment(): Environment {
  dotenv.config({ path: `${PROJECT_DIRECTORY}.env`, quiet: true });
  return process.env;
}
