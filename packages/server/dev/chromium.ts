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

const DISABLED_FEATURES = [
  // Each new context would load two hidden pages for its address bar.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Playwright disables these too, but Chromium reads only the last switch.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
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
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      '--enable-unsafe-swiftshader',
    ],
  };
}
