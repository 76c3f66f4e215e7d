// Points a city's service area at a new dataset, creating the area if needed.
import type { AreaPolygon } from '@evenfare/shared/contract/areas';
import { listPolygonParts } from '@evenfare/shared/geo/polygon';
import type { Transaction } from 'sequelize';
import { acquireAdvisoryLock } from '../../db/advisoryLock.ts';
import type { Database } from '../../db/database.ts';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import {
  computeBounds,
  intersectsBounds,
  padBounds,
  type Bounds,
} from './bounds.ts';

// About 20 km. Namesakes farther apart than this are different cities.
const MAX_POLYGON_SHIFT_DEGREES = 0.2;

const nameCollator = new Intl.Collator('en', {
  sensitivity: 'base',
  ignorePunctuation: true,
});

type CityIdentity = Pick<ServiceArea, 'name' | 'polygon'>;

function computePolygonBounds(polygon: AreaPolygon): Bounds {
  return computeBounds(
    listPolygonParts(polygon)
      .flat(2)
      .map(([lon = 0, lat = 0]) => ({ lat, lon }))
  );
}

function isSameCity(a: CityIdentity, b: CityIdentity): boolean {
  return (
    nameCollator.compare(a.name, b.name) === 0 &&
    intersectsBounds(
      padBounds(computePolygonBounds(a.polygon), MAX_POLYGON_SHIFT_DEGREES),
      computePolygonBounds(b.polygon)
    )
  );
}

/** An existing area keeps its `id` and `active`. */
export async function saveArea(
  db: Database,
  attributes: Omit<ServiceArea, 'id' | 'active'>,
  transaction: Transaction
): Promise<{ area: ServiceArea; isNewArea: boolean }> {
  await acquireAdvisoryLock(db, 'service_areas', transaction);
  const areaRows = await db.ServiceArea.findAll({ transaction });
  const existingRow = areaRows.find(row => isSameCity(row, attributes));
  const savedRow = existingRow
    ? await existingRow.update(attributes, { transaction })
    : await db.ServiceArea.create(attributes, { transaction });
  return { area: savedRow.get({ plain: true }), isNewArea: !existingRow };
}
