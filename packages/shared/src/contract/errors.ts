// Error codes, their HTTP statuses, and the error type that carries them.
import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  unauthenticated: 401,
  payment_method_required: 402,
  payment_declined: 402,
  payment_owing: 402,
  blocked: 403,
  not_found: 404,
  quote_expired: 409,
  ride_limit: 409,
  invalid_state: 409,
  fee_changed: 409,
  edit_closed: 409,
  idempotency_conflict: 409,
  last_payment_method: 409,
  too_large: 413,
  outside_area: 422,
  stops_too_close: 422,
  no_route: 422,
  schedule_window: 422,
  wrong_pin: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A rejected request. `message` is shown to the rider unchanged. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorBody['details'];

  constructor(
    code: ErrorCode,
    message: string,
    details?: ErrorBody['details']
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}
