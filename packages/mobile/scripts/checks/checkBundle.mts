// Builds a release bundle and compiles it to Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { resolvePackagePath } from '../mobilePackage.mts';
import { assertProductionSources } from './assertProductionSources.mts';
import { runReactNativeCli } from './runReactNativeCli.mts';

const MAX_BUNDLE_MB = 4.2;

// hermes-compiler publishes no binary for Linux on Arm.
const HERMESC_BY_SYSTEM: Record<string, string> = {
  'darwin-arm64': 'hermesc/osx-bin/hermesc',
  'darwin-x64': 'hermesc/osx-bin/hermesc',
  'linux-x64': 'hermesc/linux64-bin/hermesc',
};

function compileBytecode(bundlePath: string): string {
  const system = `${process.platform}-${process.arch}`;
  const hermesc = HERMESC_BY_SYSTEM[system];
  if (!hermesc)
    return `NOT compiled, because hermesc does not run on ${system}`;

  execFileSync(resolvePackagePath('hermes-compiler', hermesc), [
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  return 'compiled by hermesc';
}

export function checkBundle(platform: string, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(outputDirectory, `${platform}-assets`),
  });

  assertProductionSources([sourceMapPath]);
  const sizeMb = statSync(bundlePath).size / 1e6;
  assert(
    sizeMb <= MAX_BUNDLE_MB,
    `The bundle is ${sizeMb.toFixed(3)} MB, over the limit of ${MAX_BUNDLE_MB} MB`
  );
  return `${sizeMb.toFixed(2)} MB, production sources only, ${compileBytecode(bundlePath)}`;
}
