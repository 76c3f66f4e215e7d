// Runs every check of the phone builds that needs neither platform's SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { checkAndroidProject } from './checks/checkAndroidProject.mts';
import { checkBundle } from './checks/checkBundle.mts';
import { checkIosProject } from './checks/checkIosProject.mts';
import {
  checkAutolinking,
  checkCodegen,
} from './checks/checkNativeModules.mts';
import { resolveMobilePath } from './mobilePackage.mts';

const OUTPUT_DIRECTORY = resolveMobilePath('dist');

/** `check` returns a summary of what it verified, or throws. */
function runCheck(name: string, check: () => string) {
  try {
    console.log(`ok    ${name}: ${check()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${String(error)}`);
    process.exitCode = 1;
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY);

runCheck('ios project', checkIosProject);
runCheck('android project', checkAndroidProject);
for (const platform of ['ios', 'android']) {
  runCheck(`${platform} autolinking`, () => checkAutolinking(platform));
  runCheck(`${platform} codegen`, () =>
    checkCodegen(platform, OUTPUT_DIRECTORY)
  );
  runCheck(`${platform} bundle`, () => checkBundle(platform, OUTPUT_DIRECTORY));
}
