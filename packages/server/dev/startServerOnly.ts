// `npm run server:dev`
import { readEnvironment } from '../src/config/environment.ts';
import { exitWithStartupError } from '../src/config/startupErrors.ts';
import { startDevServer } from './startDevServer.ts';

await startDevServer({ LOG_LEVEL: 'info', ...readEnvironment() }).catch(
  exitWithStartupError
);
