import { execFileSync } from 'node:child_process';
import { REACT_NATIVE_CLI, resolveMobilePath } from '../mobilePackage.mts';

/** Returns the standard output. Throws if the command fails. */
export function runReactNativeCli(
  command: string,
  options: Record<string, string> = {}
): string {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`
  );
  return execFileSync(process.execPath, [REACT_NATIVE_CLI, command, ...flags], {
    cwd: resolveMobilePath(),
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
