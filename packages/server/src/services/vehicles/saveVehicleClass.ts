import type { VehicleClass } from '@evenfare/shared/contract/vehicles';
import { updateCatalog } from '../areas/catalog.ts';
import type { StorageContext } from '../context.ts';

/** Creates or replaces a class. Quotes and rides keep the rates they were priced at. */
export async function saveVehicleClass(
  { db }: StorageContext,
  vehicleClass: VehicleClass
): Promise<VehicleClass> {
  const [row] = await updateCatalog(db, transaction =>
    db.VehicleClass.upsert(vehicleClass, { transaction })
  );
  return row.get({ plain: true });
}
