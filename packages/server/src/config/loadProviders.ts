// Loads the operator's provider module and checks that it is complete.
import { pathToFileURL } from 'node:url';
import type { Providers } from '../ports/providers.ts';
import type { Environment } from './environment.ts';
import { ConfigurationError, resolveUserPath } from './settings.ts';

const REQUIRED_METHODS: {
  [Name in keyof Providers]: (keyof Providers[Name])[];
} = {
  payments: [
    'createForm',
    'saveMethod',
    'removeMethod',
    'authorize',
    'capture',
    'release',
    'charge',
    'refund',
  ],
  mail: ['sendMail'],
  sms: ['sendSms'],
  push: ['sendPush'],
};

type ModuleExports = Record<string, Record<string, unknown> | undefined>;

async function importModule(modulePath: string): Promise<unknown> {
  try {
    return (await import(pathToFileURL(modulePath).href)) as unknown;
  } catch (error) {
    throw new ConfigurationError([
      `PROVIDERS_MODULE could not be loaded: ${String(error)}`,
    ]);
  }
}

function listExportProblems(moduleExports: ModuleExports): string[] {
  return Object.entries(REQUIRED_METHODS).flatMap(
    ([exportName, methodNames]) => {
      const missingNames = methodNames.filter(
        methodName =>
          typeof moduleExports[exportName]?.[methodName] !== 'function'
      );
      return missingNames.length > 0
        ? [
            `PROVIDERS_MODULE must export "${exportName}" with ${missingNames.join(', ')}.`,
          ]
        : [];
    }
  );
}

export async function loadProviders(
  environment: Environment
): Promise<Providers> {
  if (!environment.PROVIDERS_MODULE) {
    throw new ConfigurationError([
      'PROVIDERS_MODULE is not set. It names the module that exports the payments, mail, sms and push providers.',
    ]);
  }
  const moduleExports = await importModule(
    resolveUserPath(environment, environment.PROVIDERS_MODULE)
  );
  const problems = listExportProblems(moduleExports as ModuleExports);
  if (problems.length > 0) {
    throw new ConfigurationError(problems);
  }
  return moduleExports as Providers;
}
