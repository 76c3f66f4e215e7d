// Runs a development server as a child process, for tests and benchmarks.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import {
  PROJECT_DIRECTORY,
  readEnvironment,
  type Environment,
} from '../src/config/environment.ts';
import { createApiClient } from './apiClient.ts';
import { parseDevSettings } from './devSettings.ts';

/** Runs a TypeScript file, and resolves once it has printed "is ready". */
export async function spawnScript(scriptUrl: URL, environment: Environment) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', fileURLToPath(scriptUrl)],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...readEnvironment(), ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    }
  );
  const killChild = () => child.kill('SIGKILL');
  process.on('exit', killChild);
  const exit = once(child, 'exit').finally(() =>
    process.off('exit', killChild)
  );

  await new Promise<void>((resolve, reject) => {
    child.on('exit', exitCode =>
      reject(new Error(`${scriptUrl.pathname} exited with code ${exitCode}`))
    );
    child.stdout.on(
      'data',
      (chunk: Buffer) => chunk.includes('is ready') && resolve()
    );
  });
  child.stdout.on('data', (chunk: Buffer) => process.stderr.write(chunk));

  return {
    pid: Number(child.pid),
    /** Sends SIGKILL and waits for the exit. */
    stop: async () => {
      killChild();
      await exit;
    },
  };
}

/** By default the server takes a free port, opens the demo town and simulates no cars. */
export async function spawnDevServer(overrides: Environment) {
  const port = overrides.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    PORT: port,
    PUBLIC_URL: url,
    CITY_FILE: '',
    DEV_FLEET: 'off',
    LOG_LEVEL: 'error',
    ...overrides,
  };
  const { opsApiKey } = parseDevSettings({
    ...readEnvironment(),
    ...environment,
  });
  const child = await spawnScript(
    new URL('startServerOnly.ts', import.meta.url),
    environment
  );
  return { ...child, url, opsApiKey, callOps: createApiClient(url, opsApiKey) };
}

export type DevServerProcess = Awaited<ReturnType<typeof spawnDevServer>>;
