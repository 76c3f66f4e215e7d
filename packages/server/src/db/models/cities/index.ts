import type { Sequelize } from 'sequelize';
import { defineCityDatasetModel } from './cityDataset.ts';
import { defineServiceAreaModel } from './serviceArea.ts';
import { defineVehicleClassModel } from './vehicleClass.ts';

export function defineCityModels(sequelize: Sequelize) {
  return {
    CityDataset: defineCityDatasetModel(sequelize),
    ServiceArea: defineServiceAreaModel(sequelize),
    VehicleClass: defineVehicleClassModel(sequelize),
  };
}
