// The latest reported position of each car.
import type { VehicleReport } from '@evenfare/shared/contract/vehicles';
import { DataTypes, type Sequelize } from 'sequelize';
import type { TableRow } from '../columns.ts';

interface VehicleRow extends TableRow<VehicleRow>, VehicleReport {
  gridCell: number;
  reportedAt: Date;
}

export function defineVehicleModel(sequelize: Sequelize) {
  return sequelize.define<VehicleRow>('Vehicle', {
    id: { type: DataTypes.TEXT, primaryKey: true },
    vehicleClassId: DataTypes.TEXT,
    lat: DataTypes.DOUBLE,
    lon: DataTypes.DOUBLE,
    gridCell: DataTypes.INTEGER,
    heading: DataTypes.INTEGER,
    available: DataTypes.BOOLEAN,
    reportedAt: DataTypes.DATE,
  });
}
