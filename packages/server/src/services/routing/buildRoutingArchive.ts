// Builds Valhalla's routing tiles and packs them into a tar archive. Valhalla
// memory-maps an archive, so all threads and processes share one copy.
import { execFile, type ExecFileException } from 'node:child_process';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { create as createTar } from 'tar';
import type { CityFile } from '../cities/cityFile.ts';
import { CityImportError } from '../cities/importError.ts';
import type { MapData } from '../cities/mapData.ts';
import { ROAD_SPEEDS } from './roadSpeeds.ts';
import { loadValhalla } from './router.ts';
import { writeRoadNetwork } from './writeRoadNetwork.ts';

const runProgram = promisify(execFile);

async function findTileBuilder(): Promise<string> {
  await loadValhalla();
  const packageEntry = createRequire(import.meta.url).resolve(
    '@valhallajs/valhallajs'
  );
  const cliPath = path.join(path.dirname(packageEntry), 'bin/valhalla-cli.js');
  const { stdout } = await runProgram(process.execPath, [
    cliPath,
    'print_bin_path',
  ]);
  return path.join(stdout.trim(), 'valhalla_build_tiles');
}

async function runTileBuilder(
  config: object,
  inputPath: string
): Promise<void> {
  // Run directly, because the package's wrapper exits with 0 after a crash.
  const builderPath = await findTileBuilder();
  try {
    await runProgram(builderPath, [
      '--inline-config',
      JSON.stringify(config),
      inputPath,
    ]);
  } catch (error) {
    const { signal, code, stderr = '' } = error as ExecFileException;
    throw new CityImportError(
      `valhalla_build_tiles failed (${signal ?? code}). ${stderr.trim()}`
    );
  }
}

export async function buildRoutingArchive(
  mapData: MapData,
  drivingSide: CityFile['drivingSide'],
  archivePath: string
): Promise<void> {
  const buildDirectory = `${archivePath}.build`;
  const tileDirectory = path.join(buildDirectory, 'tiles');
  const speedsPath = path.join(buildDirectory, 'speeds.json');
  const inputPath = path.join(buildDirectory, 'roads.osm');
  await mkdir(tileDirectory, { recursive: true });
  await writeFile(speedsPath, JSON.stringify(ROAD_SPEEDS));
  await writeRoadNetwork(mapData, drivingSide, inputPath);

  await runTileBuilder(
    {
      logging: { type: '' },
      mjolnir: {
        tile_dir: tileDirectory,
        default_speeds_config: speedsPath,
        include_bicycle: false,
        include_pedestrian: false,
        // Motorway ramps keep the motorway class, so that no place snaps to one.
        reclassify_links: false,
        // Takes the driving side from each way's tags.
        data_processing: { use_admin_db: false },
      },
    },
    inputPath
  );
  await createTar(
    { file: archivePath, cwd: tileDirectory, portable: true },
    await readdir(tileDirectory)
  );
  await rm(buildDirectory, { recursive: true });
}
