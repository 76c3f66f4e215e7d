import type { Sequelize } from 'sequelize';

export function defineRideModels(_sequelize: Sequelize) {
  return {};
}
