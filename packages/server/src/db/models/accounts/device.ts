import type { Device } from '@evenfare/shared/contract/account';
import { DataTypes, type Sequelize } from 'sequelize';
import type { TableRow } from '../columns.ts';

interface DeviceRow extends TableRow<DeviceRow> {
  token: string;
  platform: Device['platform'];
  userId: string;
  sessionId: string;
}

export function defineDeviceModel(sequelize: Sequelize) {
  return sequelize.define<DeviceRow>('Device', {
    token: { type: DataTypes.TEXT, primaryKey: true },
    platform: DataTypes.TEXT,
    userId: DataTypes.UUID,
    sessionId: DataTypes.UUID,
  });
}
