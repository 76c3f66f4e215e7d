import type { VehicleClass } from '@evenfare/shared/contract/vehicles';
import { DataTypes, type Model, type Sequelize } from 'sequelize';

type VehicleClassRow = VehicleClass & Model<VehicleClass>;

export function defineVehicleClassModel(sequelize: Sequelize) {
  return sequelize.define<VehicleClassRow>('VehicleClass', {
    id: { type: DataTypes.TEXT, primaryKey: true },
    displayName: DataTypes.TEXT,
    seats: DataTypes.INTEGER,
    baseFare: DataTypes.INTEGER,
    perKm: DataTypes.INTEGER,
    perMin: DataTypes.INTEGER,
    minFare: DataTypes.INTEGER,
    stopFee: DataTypes.INTEGER,
    currency: DataTypes.TEXT,
    active: DataTypes.BOOLEAN,
    bodyStyle: DataTypes.TEXT,
    luggageCount: DataTypes.INTEGER,
  });
}
