// The `payments:conformance` script: runs the checks on an operator's module.
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { program } from 'commander';
import { resolveUserPath } from '../../../src/config/settings.ts';
import { CONFORMANCE_CHECKS } from './conformanceChecks.ts';
import { createProviderSession } from './providerSession.ts';

program
  .name('npm run payments:conformance --')
  .description('Check a payment provider. Use test credentials only.')
  .argument('<module>', 'a file that exports payments and createTestToken')
  .option('--currency <code>', 'the currency of every request', 'USD')
  .parse();

const modulePath = resolveUserPath(process.env, program.args[0]);
const { payments, createTestToken } = await import(
  pathToFileURL(modulePath).href
).catch(error => program.error(`Cannot load ${modulePath}: ${error.message}`));
if (!payments || !createTestToken) {
  program.error(`${modulePath} must export payments and createTestToken.`);
}

const { currency } = program.opts();
for (const [name, runCheck] of Object.entries(CONFORMANCE_CHECKS)) {
  await test(name, () =>
    runCheck(createProviderSession({ payments, createTestToken, currency }))
  );
}
