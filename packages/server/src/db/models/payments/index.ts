import type { Sequelize } from 'sequelize';

export function definePaymentModels(_sequelize: Sequelize) {
  return {};
}
