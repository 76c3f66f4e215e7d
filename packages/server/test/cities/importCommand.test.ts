// Runs `npm run city:import` as an operator does, on an unmigrated database.
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import {
  createTemporaryStorage,
  deleteTemporaryStorage,
} from '../../dev/temporaryStorage.ts';
import { PROJECT_DIRECTORY } from '../../src/config/environment.ts';
import { TEST_MAP } from '../support/testCity.ts';
import { writeCityFiles } from '../support/textMap.ts';

const storage = await createTemporaryStorage();
const workingDirectory = await mkdtemp(
  path.join(tmpdir(), 'evenfare command ')
);

afterAll(async () => {
  await deleteTemporaryStorage(storage);
  await rm(workingDirectory, { recursive: true });
});

async function runImportCommand(cityFields = {}) {
  await writeCityFiles(workingDirectory, TEST_MAP, cityFields);
  return spawnSync(
    'npm',
    [
      '--prefix',
      PROJECT_DIRECTORY,
      '--silent',
      'run',
      'city:import',
      '--',
      'city.json',
    ],
    {
      cwd: workingDirectory,
      env: { ...process.env, ...storage },
      encoding: 'utf8',
    }
  );
}

test('an import prints its steps, counts and a trial route', async () => {
  expect(await runImportCommand()).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(
      /\[4\/4\].*Opened Testville.*streets: 7.*Trial route from/s
    ),
  });
});

test('a rejected file exits with its cause and no stack trace', async () => {
  expect(await runImportCommand({ timeZone: 'Eastern' })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/Unknown time zone "Eastern".*\n$/),
  });
});
