import type {
  VehicleClass,
  VehicleClassUpdate,
} from '@evenfare/shared/contract/vehicles';
import type { Transaction } from 'sequelize';
import { updateCatalog } from '../areas/catalog.ts';
import type { StorageContext } from '../context.ts';
import { createInvalidFieldError } from '../errors.ts';

/** Throws unless all open areas have the same currency. */
async function getDefaultCurrency(
  { db }: StorageContext,
  transaction: Transaction
): Promise<string> {
  const [area, otherArea] = await db.ServiceArea.findAll({
    attributes: ['currency'],
    where: { active: true },
    group: 'currency',
    transaction,
  });
  if (!area || otherArea) {
    throw createInvalidFieldError(
      'currency',
      'Give the currency of the new class.'
    );
  }
  return area.currency;
}

/** Creates or updates a class. Quotes and rides keep the rates they were priced at. */
export function saveVehicleClass(
  context: StorageContext,
  update: VehicleClassUpdate & { id: string }
): Promise<VehicleClass> {
  const { db } = context;
  return updateCatalog(db, async transaction => {
    const storedClass = await db.VehicleClass.findByPk(update.id, {
      lock: true,
      raw: true,
      transaction,
    });
    const currency =
      update.currency ??
      storedClass?.currency ??
      (await getDefaultCurrency(context, transaction));
    const [row] = await db.VehicleClass.upsert(
      {
        bodyStyle: 'sedan',
        luggageCount: null,
        ...storedClass,
        ...update,
        currency,
      },
      { transaction }
    );
    return row.get({ plain: true });
  });
}
