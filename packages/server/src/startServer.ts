// Starts HTTP, WebSockets and jobs with the dependencies an entry point supplies.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Router } from 'express';
import { buildExpressApp } from './app.ts';
import { createHttpServer } from './createHttpServer.ts';
import { ChangeFeed } from './db/changeFeed.ts';
import { openDatabase } from './db/database.ts';
import { startJobScheduler } from './jobs/scheduler.ts';
import { attachSocketServer } from './realtime/socketServer.ts';
import type { ServiceContext } from './services/context.ts';

const QUERY_TIMEOUT_MS = 5000;
const CONNECTION_BACKLOG = 4096;

interface ServerOptions extends Pick<
  ServiceContext,
  'settings' | 'clock' | 'providers' | 'logger'
> {
  createAdditionalRouters?: (context: ServiceContext) => Router[];
  shouldScheduleJobs?: boolean;
}

export interface RunningServer {
  context: ServiceContext;
  port: number;
  /** Stops accepting work and waits for requests and jobs in progress. */
  stop(): Promise<void>;
}

export async function startServer({
  createAdditionalRouters,
  shouldScheduleJobs = true,
  ...dependencies
}: ServerOptions): Promise<RunningServer> {
  const { settings, logger } = dependencies;
  const db = openDatabase(settings.databaseUrl, {
    poolSize: settings.databasePoolSize,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });
  const changeFeed = new ChangeFeed(settings.databaseUrl, logger);
  const context = { ...dependencies, db, changeFeed };
  await changeFeed.start();

  const app = buildExpressApp(
    context,
    createAdditionalRouters?.(context) ?? []
  );
  const httpServer = createHttpServer(app);
  const closeSockets = attachSocketServer(context, httpServer);
  httpServer.listen(settings.port, settings.host, CONNECTION_BACKLOG);
  await once(httpServer, 'listening');
  const stopJobs = shouldScheduleJobs ? startJobScheduler(context) : null;

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      // close() skips connections that are busy now and become idle later.
      const idleConnectionTimer = setInterval(
        () => httpServer.closeIdleConnections(),
        50
      );
      await Promise.all([
        once(httpServer.close(), 'close'),
        closeSockets(),
        stopJobs?.(),
      ]);
      clearInterval(idleConnectionTimer);
      changeFeed.stop();
      await db.sequelize.close();
    },
  };
}
