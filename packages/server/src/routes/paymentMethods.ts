// A rider's cards and wallets.
import { paymentEndpoints } from '@evenfare/shared/contract/payments';
import { presentPaymentMethod } from '../presenters/paymentMethods.ts';
import { addPaymentMethod } from '../services/paymentMethods/addPaymentMethod.ts';
import { createPaymentForm } from '../services/paymentMethods/createPaymentForm.ts';
import { deletePaymentMethod } from '../services/paymentMethods/deletePaymentMethod.ts';
import { listPaymentMethods } from '../services/paymentMethods/listPaymentMethods.ts';
import { defineRoute } from './defineRoute.ts';

export const paymentMethodRoutes = [
  defineRoute(paymentEndpoints.createPaymentForm, (context, { userId, body }) =>
    createPaymentForm(context, userId, body.returnUrl)
  ),

  defineRoute(
    paymentEndpoints.listPaymentMethods,
    async (context, { userId }) => {
      const methods = await listPaymentMethods(context, userId);
      return { items: methods.map(presentPaymentMethod) };
    }
  ),

  defineRoute(
    paymentEndpoints.addPaymentMethod,
    async (context, { userId, body }) =>
      presentPaymentMethod(await addPaymentMethod(context, userId, body.token))
  ),

  defineRoute(
    paymentEndpoints.deletePaymentMethod,
    (context, { userId, params }) =>
      deletePaymentMethod(context, userId, params.id)
  ),
];
