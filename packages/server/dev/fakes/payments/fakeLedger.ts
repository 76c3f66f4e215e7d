// The fake provider's own books: one row for each idempotency key.
import type pg from 'pg';
import { createFakeTables } from '../fakeStore.ts';
import type { MoneyOperation } from './testCards.ts';

export interface LedgerRequest {
  key: string;
  op: MoneyOperation | 'save' | 'remove';
  /** The reference that the request creates if it succeeds. */
  ref: string;
  /** The method, hold or charge that the request acts on. */
  targetRef: string | null;
  customerId: string;
  rideId?: string;
  amountCents?: number;
  isAllowedByCard: boolean;
  now: Date;
  expiresAt: Date;
}

const DDL = `
  CREATE TABLE IF NOT EXISTS fakes.payment_requests (
    id bigserial, key text PRIMARY KEY, op text NOT NULL, ref text NOT NULL,
    target_ref text, customer_id text NOT NULL, ride_id text, amount_cents integer,
    expires_at timestamptz NOT NULL, succeeded boolean NOT NULL,
    call_count integer NOT NULL DEFAULT 1
  );
  CREATE INDEX IF NOT EXISTS payment_requests_ref ON fakes.payment_requests (ref);
  CREATE INDEX IF NOT EXISTS payment_requests_target ON fakes.payment_requests (target_ref, op);
  CREATE INDEX IF NOT EXISTS payment_requests_ride ON fakes.payment_requests (ride_id)`;

// Parameters: $4 is targetRef, $5 customerId, $7 amountCents and $10 now.
const TARGET = `
  SELECT FROM fakes.payment_requests WHERE succeeded AND ref = $4 AND customer_id = $5`;
const REQUESTS_ON_TARGET =
  'fakes.payment_requests WHERE succeeded AND target_ref = $4';
const IS_METHOD_SAVED = `EXISTS (${TARGET} AND op = 'save')
  AND NOT EXISTS (SELECT FROM ${REQUESTS_ON_TARGET} AND op = 'remove')`;
const IS_HOLD_OPEN = `EXISTS (${TARGET} AND op = 'authorize')
  AND NOT EXISTS (SELECT FROM ${REQUESTS_ON_TARGET})`;

const PRECONDITION_BY_OP: Record<LedgerRequest['op'], string> = {
  save: 'true',
  remove: 'true',
  authorize: IS_METHOD_SAVED,
  charge: IS_METHOD_SAVED,
  release: IS_HOLD_OPEN,
  capture: `${IS_HOLD_OPEN}
    AND EXISTS (${TARGET} AND amount_cents >= $7 AND expires_at > clock.now)`,
  refund: `EXISTS (
    ${TARGET} AND op IN ('capture', 'charge') AND amount_cents >= $7 +
      (SELECT coalesce(sum(amount_cents), 0) FROM ${REQUESTS_ON_TARGET})
  )`,
};

export async function createFakeLedger(store: pg.Pool) {
  await createFakeTables(store, DDL);

  /** Decides a new key, or returns the stored decision for a repeated one. */
  async function recordRequest(request: LedgerRequest) {
    const { rows } = await store.query<{
      succeeded: boolean;
      expiresAt: Date;
      callCount: number;
    }>({
      name: `fake-payment-${request.op}`,
      text: `
        INSERT INTO fakes.payment_requests AS request
          (key, op, ref, target_ref, customer_id, ride_id, amount_cents, expires_at, succeeded)
        SELECT $1, $2, $3, $4::text, $5::text, $6, $7::integer, $8,
          $9 AND ${PRECONDITION_BY_OP[request.op]}
        FROM (SELECT $10::timestamptz AS now) clock
        ON CONFLICT (key) DO UPDATE SET call_count = request.call_count + 1
        RETURNING succeeded, expires_at AS "expiresAt", call_count AS "callCount"`,
      values: [
        request.key,
        request.op,
        request.ref,
        request.targetRef,
        request.customerId,
        request.rideId,
        request.amountCents,
        request.expiresAt,
        request.isAllowedByCard,
        request.now,
      ],
    });
    const [decision] = rows;
    if (!decision) {
      throw new Error(`No row was returned for key ${request.key}`);
    }
    return decision;
  }

  /** Lists the latest 10,000 money operations that took effect, oldest first. */
  async function listEntries(rideId?: string) {
    const { rows } = await store.query<{
      op: MoneyOperation;
      amountCents: number;
    }>(
      `SELECT op, amount_cents AS "amountCents" FROM fakes.payment_requests
       WHERE succeeded AND ride_id = coalesce($1, ride_id) ORDER BY id DESC LIMIT 10000`,
      [rideId]
    );
    return rows.reverse();
  }

  async function countSavedMethods(customerId: string): Promise<number> {
    const { rows } = await store.query(
      `SELECT ref FROM fakes.payment_requests
       WHERE succeeded AND op = 'save' AND customer_id = $1
       EXCEPT SELECT target_ref FROM fakes.payment_requests WHERE op = 'remove'`,
      [customerId]
    );
    return rows.length;
  }

  return { recordRequest, listEntries, countSavedMethods };
}

export type FakeLedger = Awaited<ReturnType<typeof createFakeLedger>>;
