// Map tiles on disk: one gzipped Mapbox Vector Tile per file.
import { access, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { getDatasetPaths } from '../cities/datasetFiles.ts';
import type { StorageContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';

const compressTile = promisify(gzip);

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

function getTilePath(directory: string, { z, x, y }: TileAddress): string {
  return path.join(directory, `${z}-${x}-${y}.mvt.gz`);
}

export async function writeMapTile(
  directory: string,
  address: TileAddress,
  tile: Uint8Array
): Promise<void> {
  await writeFile(getTilePath(directory, address), await compressTile(tile));
}

/** Returns the gzipped tile, or null where the dataset has nothing to draw. */
export async function readMapTile(
  { settings }: StorageContext,
  datasetId: string,
  address: TileAddress
): Promise<Buffer | null> {
  const { mapTileDirectory } = getDatasetPaths(settings, datasetId);
  try {
    return await readFile(getTilePath(mapTileDirectory, address));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') {
      throw error;
    }
  }
  await access(mapTileDirectory).catch(() => {
    throw createNotFoundError('map');
  });
  return null;
}
