// Vehicle classes and the positions of free cars.
import { vehicleEndpoints } from '@evenfare/shared/contract/vehicles';
import { listVehicleClasses } from '../services/areas/catalog.ts';
import { listNearbyVehicles } from '../services/vehicles/listNearbyVehicles.ts';
import { saveVehicleClass } from '../services/vehicles/saveVehicleClass.ts';
import { saveVehicleReports } from '../services/vehicles/vehicleReports.ts';
import { defineCityDataRoute, defineRoute } from './defineRoute.ts';

export const vehicleRoutes = [
  defineCityDataRoute(vehicleEndpoints.listVehicleClasses, async context => {
    const vehicleClasses = await listVehicleClasses(context);
    return { items: vehicleClasses.filter(({ active }) => active) };
  }),

  defineCityDataRoute(
    vehicleEndpoints.listNearbyVehicles,
    async (context, { query }) => ({
      items: await listNearbyVehicles(context, query),
    })
  ),

  defineRoute(vehicleEndpoints.reportVehicles, (context, { body }) =>
    saveVehicleReports(context, body.items)
  ),

  defineRoute(vehicleEndpoints.saveVehicleClass, (context, { params, body }) =>
    saveVehicleClass(context, { ...body, id: params.id })
  ),
];
