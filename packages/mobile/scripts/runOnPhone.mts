// Builds a debug app that talks to the dev server on PORT, and launches it.
// Usage: runOnPhone.mts ios|android [options of `react-native run-PLATFORM`]
import { spawnSync } from 'node:child_process';
import { loadEnv } from 'vite';
import { REACT_NATIVE_CLI, resolveMobilePath } from './mobilePackage.mts';

function runCommand(command: string, commandArguments: string[]) {
  const { status, error } = spawnSync(command, commandArguments, {
    cwd: resolveMobilePath(),
    stdio: 'inherit',
  });
  if (error) console.error(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

const [platform, ...cliOptions] = process.argv.slice(2);
const port =
  loadEnv('development', resolveMobilePath('../..'), '').PORT || '3000';
const portSetting = `EVENFARE_DEV_PORT=${port}`;

runCommand(process.execPath, [
  REACT_NATIVE_CLI,
  `run-${platform}`,
  `--extra-params=${platform === 'android' ? `-P${portSetting}` : portSetting}`,
  ...cliOptions,
]);

// Last, because the previous command is what starts the emulator.
if (platform === 'android') {
  runCommand('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
