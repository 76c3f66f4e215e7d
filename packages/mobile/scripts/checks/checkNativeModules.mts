// Runs the autolinking and code generation steps of a native build.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { resolveMobilePath } from '../mobilePackage.mts';
import { runReactNativeCli } from './runReactNativeCli.mts';

interface PackageManifest {
  dependencies?: Record<string, string>;
  /** React Native itself has no `name` here. */
  codegenConfig?: { name?: string; includesGeneratedCode?: boolean };
}

interface AutolinkingConfig {
  project: Record<string, object | null>;
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function readManifest(directory: string): PackageManifest {
  const manifestPath = resolveMobilePath(directory, 'package.json');
  return JSON.parse(readFileSync(manifestPath, 'utf8')) as PackageManifest;
}

/** Lists the app's dependencies that contain native code. */
function listNativeModules() {
  return Object.keys(readManifest('.').dependencies ?? {}).flatMap(
    packageName => {
      const { codegenConfig } = readManifest(
        `../../node_modules/${packageName}`
      );
      return codegenConfig?.name
        ? [
            {
              packageName,
              specName: codegenConfig.name,
              includesGeneratedCode: codegenConfig.includesGeneratedCode,
            },
          ]
        : [];
    }
  );
}

export function checkAutolinking(platform: string): string {
  const config = JSON.parse(
    runReactNativeCli('config', { platform })
  ) as AutolinkingConfig;
  assert(config.project[platform], `No ${platform} project was found`);

  const nativeModules = listNativeModules();
  for (const { packageName } of nativeModules) {
    assert(
      config.dependencies[packageName]?.platforms[platform],
      `${packageName} is not linked`
    );
  }
  return `${nativeModules.length} native modules`;
}

export function checkCodegen(
  platform: string,
  outputDirectory: string
): string {
  const outputPath = path.join(outputDirectory, `${platform}-codegen`);
  runReactNativeCli('codegen', { platform, outputPath });

  const generatedPaths = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  });
  const nativeModules = listNativeModules().filter(
    nativeModule => !nativeModule.includesGeneratedCode
  );
  for (const { packageName, specName } of nativeModules) {
    assert(
      generatedPaths.some(generatedPath => generatedPath.includes(specName)),
      `No code was generated for ${packageName}`
    );
  }
  return `${nativeModules.length} specs`;
}
