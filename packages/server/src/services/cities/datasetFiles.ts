// The layout of a dataset's directory under DATA_DIR.
import path from 'node:path';
import type { StorageSettings } from '../../config/settings.ts';

export const DATASET_FORMAT_VERSION = 2;

export function getDatasetPaths(
  { dataDirectory }: StorageSettings,
  datasetId: string
) {
  const directory = path.join(dataDirectory, 'cities', datasetId);
  return {
    directory,
    routingArchivePath: path.join(directory, 'routing.tar'),
    mapTileDirectory: path.join(directory, 'map'),
  };
}
