// The operations events already applied, so that a repeated id changes nothing.
import type { RideEvent } from '@evenfare/shared/contract/opsRides';
import { DataTypes, type Sequelize } from 'sequelize';
import type { TableRow } from '../columns.ts';

interface RideEventRow extends TableRow<RideEventRow> {
  rideId: string;
  id: string;
  type: RideEvent['type'];
  at: Date;
}

export function defineRideEventModel(sequelize: Sequelize) {
  return sequelize.define<RideEventRow>('RideEvent', {
    rideId: { type: DataTypes.UUID, primaryKey: true },
    id: { type: DataTypes.TEXT, primaryKey: true },
    type: DataTypes.TEXT,
    at: DataTypes.DATE,
  });
}
