import { deleteExpiredDatasets } from '../services/cities/deleteDatasets.ts';
import { deleteExpiredVehicleReports } from '../services/vehicles/vehicleReports.ts';
import type { Job } from './job.ts';

export const cityJobs: Job[] = [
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
