// Assembles the Express application.
import compression from 'compression';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import { createApiRouter } from './middleware/apiRouter.ts';
import { createErrorHandler } from './middleware/errorHandler.ts';
import { createRequestLogger } from './middleware/requestLog.ts';
import { createFollowerAssetsRouter } from './routes/followerAssets.ts';
import { routes } from './routes/index.ts';
import type { ServiceContext } from './services/context.ts';
import { createNotFoundError } from './services/errors.ts';

// Smaller bodies fit in TCP's initial window, so compressing them saves no time.
const COMPRESSION_THRESHOLD_BYTES = 8192;

export function buildExpressApp(
  context: ServiceContext,
  additionalRouters: Router[]
): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(
    helmet({
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    })
  );
  app.use(compression({ threshold: COMPRESSION_THRESHOLD_BYTES }));
  app.use((_request, response, next) => {
    // The app derives its countdowns from this header.
    response.setHeader('Date', context.clock.now().toUTCString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  app.use(
    createApiRouter(context, routes),
    createFollowerAssetsRouter(),
    ...additionalRouters
  );

  app.use(() => {
    throw createNotFoundError('page');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
