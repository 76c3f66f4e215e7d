import { once } from 'node:events';
import { createServer } from 'node:net';
import { ConfigurationError } from './settings.ts';

/** Fails before the slow start-up steps, naming the variable that selects the port. */
export async function assertPortAvailable(
  host: string,
  port: number,
  variableName: string
): Promise<void> {
  const probe = createServer(socket => socket.destroy()).listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const problem =
      code === 'EADDRINUSE'
        ? 'is in use. Stop the program that holds it, or'
        : `cannot be opened on ${host} (${code}):`;
    throw new ConfigurationError([
      `Port ${port} ${problem} set ${variableName} in .env.`,
    ]);
  }
  await once(probe.close(), 'close');
}
