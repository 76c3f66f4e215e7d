import { deleteExpiredDatasets } from '../services/cities/deleteDatasets.ts';
import { listActiveCityIndexes } from '../services/search/cityIndexCache.ts';
import { deleteExpiredVehicleReports } from '../services/vehicles/vehicleReports.ts';
import type { Job } from './job.ts';

export const cityJobs: Job[] = [
  { name: 'load-search-indexes', intervalMs: 5000, run: listActiveCityIndexes },
  {
    name: 'delete-expired-datasets',
    intervalMs: 60_000,
    run: deleteExpiredDatasets,
  },
  {
    name: 'delete-expired-vehicle-reports',
    intervalMs: 60_000,
    run: deleteExpiredVehicleReports,
  },
];
