// The only reader of process.env. Real variables override the `.env` file.
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';

export type Environment = Record<string, string | undefined>;

export const PROJECT_DIRECTORY = fileURLToPath(
  new URL('../../../../', import.meta.url)
);

/** Returns the variables trimmed. An empty variable counts as unset. */
export function readEnvironment(): Environment {
  dotenv.config({ path: `${PROJECT_DIRECTORY}.env`, quiet: true });
  const environment: Environment = {};
  for (const [name, value] of Object.entries(process.env)) {
    if (value?.trim()) {
      environment[name] = value.trim();
    }
  }
  return environment;
}
