import type { Sequelize } from 'sequelize';

export function defineCityModels(_sequelize: Sequelize) {
  return {};
}
