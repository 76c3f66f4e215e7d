import type { Sequelize } from 'sequelize';
import { definePaymentModel } from './payment.ts';
import { definePaymentMethodModel } from './paymentMethod.ts';
import { definePaymentMethodRequestModel } from './paymentMethodRequest.ts';
import { definePaymentOperationModel } from './paymentOperation.ts';

export function definePaymentModels(sequelize: Sequelize) {
  return {
    Payment: definePaymentModel(sequelize),
    PaymentMethod: definePaymentMethodModel(sequelize),
    PaymentMethodRequest: definePaymentMethodRequestModel(sequelize),
    PaymentOperation: definePaymentOperationModel(sequelize),
  };
}
