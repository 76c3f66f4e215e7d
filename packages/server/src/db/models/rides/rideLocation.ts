// The latest position reported for a ride.
import { DataTypes, type Sequelize } from 'sequelize';
import type { TableRow } from '../columns.ts';

export interface RideLocationRow extends TableRow<RideLocationRow> {
  rideId: string;
  driverId: string;
  lat: number;
  lon: number;
  heading: number;
  etaS: number;
  at: Date;
}

export function defineRideLocationModel(sequelize: Sequelize) {
  return sequelize.define<RideLocationRow>('RideLocation', {
    rideId: { type: DataTypes.UUID, primaryKey: true },
    driverId: DataTypes.UUID,
    lat: DataTypes.DOUBLE,
    lon: DataTypes.DOUBLE,
    heading: DataTypes.INTEGER,
    etaS: DataTypes.INTEGER,
    at: DataTypes.DATE,
  });
}
