import type { Sequelize } from 'sequelize';

export function defineSupportModels(_sequelize: Sequelize) {
  return {};
}
