import { areaEndpoints, type Area } from '@evenfare/shared/contract/areas';
import type { ServiceArea } from '../db/models/cities/serviceArea.ts';
import { listUtcOffsets } from '../services/areas/utcOffsets.ts';

export function buildTilePathTemplate({
  datasetId,
}: Pick<ServiceArea, 'datasetId'>): string {
  return areaEndpoints.getMapTile.path
    .replace(':datasetId', datasetId)
    .replace(/:([zxy])/g, '{$1}');
}

export function presentArea(area: ServiceArea, now: Date): Area {
  return {
    id: area.id,
    name: area.name,
    polygon: area.polygon,
    active: area.active,
    country: area.country,
    center: area.center,
    timeZone: area.timeZone,
    utcOffsets: listUtcOffsets(area.timeZone, now),
    currency: area.currency,
    distanceUnit: area.distanceUnit,
    emergencyNumber: area.emergencyNumber,
    tilePathTemplate: buildTilePathTemplate(area),
  };
}
