// Locates the installed Chromium for browser tests and benchmarks.
import which from 'which';
import { readEnvironment } from '../src/config/environment.ts';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function getChromiumLaunchOptions() {
  const executablePath =
    readEnvironment().CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command =>
      which.sync(command, { nothrow: true })
    ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH in .env.'
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      '--enable-unsafe-swiftshader',
    ],
  };
}
