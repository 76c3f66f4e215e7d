import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import type { ServiceContext } from '../context.ts';
import { cancelUnassignedRides } from '../rides/cancelUnassignedRides.ts';
import { getArea, updateCatalog } from './catalog.ts';

export async function setAreaActive(
  context: ServiceContext,
  areaId: string,
  active: boolean
): Promise<ServiceArea> {
  const { db } = context;
  await updateCatalog(db, transaction =>
    db.ServiceArea.update({ active }, { where: { id: areaId }, transaction })
  );
  if (!active) {
    await cancelUnassignedRides(context, { areaId }, 'area_closed');
  }
  return getArea(context, areaId);
}
