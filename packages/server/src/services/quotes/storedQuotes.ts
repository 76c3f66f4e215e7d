// Reads, checks and eventually deletes stored quotes.
import { ApiError } from '@evenfare/shared/contract/errors';
import { addSeconds } from '@evenfare/shared/rules/instant';
import { Op, type Transaction } from 'sequelize';
import type {
  QuoteAttributes,
  QuoteRow,
  StoredQuoteOption,
} from '../../db/models/rides/quote.ts';
import type { ServiceContext } from '../context.ts';
import { createInvalidFieldError, createNotFoundError } from '../errors.ts';

// While it is kept, confirming it is `quote_expired` rather than `not_found`.
const EXPIRED_QUOTE_RETENTION_S = 24 * 3600;
// Keeps one statement within the query timeout after downtime.
const MAX_DELETED_ROW_COUNT = 10_000;

export function getOwnQuote(
  { db }: ServiceContext,
  userId: string,
  quoteId: string,
  transaction: Transaction
): Promise<QuoteRow> {
  return db.Quote.findOne({
    where: { id: quoteId, userId },
    raw: true,
    transaction,
    rejectOnEmpty: createNotFoundError('quote'),
  });
}

export function assertQuoteNotExpired(quote: QuoteAttributes, now: Date): void {
  if (now > quote.expiresAt) {
    throw new ApiError(
      'quote_expired',
      'This fare has expired. Please get a new one.'
    );
  }
}

export function getQuoteOption(
  quote: QuoteAttributes,
  vehicleClassId: string
): StoredQuoteOption {
  const option = quote.options.find(
    candidate => candidate.vehicleClassId === vehicleClassId
  );
  if (!option) {
    throw createInvalidFieldError(
      'vehicleClassId',
      'That car isn’t offered for this trip.'
    );
  }
  return option;
}

export async function deleteExpiredQuotes({
  db,
  clock,
}: ServiceContext): Promise<void> {
  const cutoff = addSeconds(clock.now(), -EXPIRED_QUOTE_RETENTION_S);
  await db.Quote.destroy({
    where: { expiresAt: { [Op.lt]: cutoff } },
    limit: MAX_DELETED_ROW_COUNT,
  });
}
