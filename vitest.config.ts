import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Loading the server again for each file would take longer than its tests.
    isolate: false,
    // A file can open 40 of PostgreSQL's default 100 connections.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['packages/{shared,server}/**/__tests__/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['packages/server/test/**/*.test.ts'],
          globalSetup: 'packages/server/test/support/globalSetup.ts',
        },
      },
    ],
  },
});
