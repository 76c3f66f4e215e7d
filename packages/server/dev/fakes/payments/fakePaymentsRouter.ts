// Serves the fake provider's hosted form and its books.
import { paymentEndpoints } from '@evenfare/shared/contract/payments';
import {
  clientIdSchema,
  createOptionalQuerySchema,
  uuidSchema,
} from '@evenfare/shared/contract/primitives';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../../src/middleware/parseInput.ts';
import { FONT_FILES } from '../../../src/services/receipts/receiptFonts.ts';
import type { FakeLedger } from './fakeLedger.ts';
import { renderFormPage } from './renderFormPage.ts';

export const FORM_PATH = '/dev/payment-form';

const formQuerySchema = paymentEndpoints.createPaymentForm.body.extend({
  state: clientIdSchema,
});
const ledgerQuerySchema = z.object({
  rideId: createOptionalQuerySchema(uuidSchema),
});

export function createFakePaymentsRouter(ledger: FakeLedger): Router {
  const router = Router();

  router.get(FORM_PATH, (request, response) => {
    const { returnUrl, state } = parseInput(formQuerySchema, request.query);
    // The browser preview frames this page from another origin.
    response.removeHeader('X-Frame-Options');
    response.setHeader(
      'Content-Security-Policy',
      "default-src 'none'; font-src 'self'; style-src 'unsafe-inline'"
    );
    response.type('html').send(renderFormPage(returnUrl, state));
  });

  for (const [name, fontFile] of Object.entries(FONT_FILES)) {
    router.get(`${FORM_PATH}/${name}.ttf`, (_request, response) => {
      response.type('ttf').send(fontFile);
    });
  }

  router.get('/dev/ledger', async (request, response) => {
    const { rideId } = parseInput(ledgerQuerySchema, request.query);
    response.json({ items: await ledger.listEntries(rideId) });
  });

  return router;
}
