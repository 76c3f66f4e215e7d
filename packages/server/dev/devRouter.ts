// The /dev routes: outbox, clock, simulation controls and reset.
import { createOptionalQuerySchema } from '@evenfare/shared/contract/primitives';
import { json, Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../src/middleware/parseInput.ts';
import { listVehicleClasses } from '../src/services/areas/catalog.ts';
import type { ServiceContext } from '../src/services/context.ts';
import { simulationControlsSchema, type DevState } from './devContract.ts';
import type { DevContext } from './devContext.ts';
import { runDueWork } from './runDueWork.ts';
import { resetDevData } from './seed/resetDevData.ts';
import { TEST_LOGINS } from './seed/testLogins.ts';

const MAX_ADVANCE_S = 10 * 365 * 24 * 3600;
const clockBodySchema = z.object({
  advanceS: z.number().min(0).max(MAX_ADVANCE_S),
});
const outboxQuerySchema = z.object({
  to: createOptionalQuerySchema(z.string()),
});

async function getDevState(
  context: ServiceContext,
  dev: DevContext
): Promise<DevState> {
  const { db, clock, settings } = context;
  const latestSession = await db.Session.findOne({
    order: [['lastUsedAt', 'DESC']],
  });
  const latestRider = await db.User.findByPk(latestSession?.userId);
  const vehicleClasses = await listVehicleClasses(context);
  return {
    now: clock.now().toISOString(),
    areaId: dev.area.id,
    riderPosition: dev.riderPosition,
    opsApiKey: settings.opsApiKey,
    testLogins: TEST_LOGINS,
    latestRiderContact: latestRider?.authSubject ?? null,
    vehicleClasses: vehicleClasses.filter(
      ({ currency }) => currency === dev.area.currency
    ),
    controls: dev.controls,
  };
}

export function createDevRouter(
  context: ServiceContext,
  dev: DevContext
): Router {
  const router = Router();
  router.use('/dev', json());

  router.get('/dev/state', async (_request, response) => {
    response.json(await getDevState(context, dev));
  });

  router.get('/dev/outbox', async (request, response) => {
    const { to } = parseInput(outboxQuerySchema, request.query);
    // An unescaped "+" in a query string arrives as a space.
    response.json({
      items: await dev.fakes.outbox.listEntries(to?.replaceAll(' ', '+')),
    });
  });

  router.get('/dev/clock', (_request, response) => {
    response.json({ now: dev.clock.now() });
  });

  router.post('/dev/clock', async (request, response) => {
    const { advanceS } = parseInput(clockBodySchema, request.body);
    await dev.clock.advanceBy(advanceS * 1000);
    await runDueWork(context);
    const now = dev.clock.now();
    response.set('Date', now.toUTCString()).json({ now });
  });

  router.patch('/dev/controls', (request, response) => {
    const update = parseInput(simulationControlsSchema.partial(), request.body);
    response.json(Object.assign(dev.controls, update));
  });

  router.post('/dev/reset', async (request, response) => {
    // Requiring JSON keeps a form on another website from triggering a reset.
    parseInput(z.object({}), request.body);
    await resetDevData(context, dev);
    response.status(204).end();
  });

  router.get('/dev/legal/:page', (_request, response) => {
    response
      .type('text')
      .send(
        'Set PRIVACY_POLICY_URL and TERMS_URL to the operator’s own pages.'
      );
  });

  return router;
}
