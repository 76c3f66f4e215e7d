// Fetches quotes, and replaces one that expires before the rider accepts it.
import {
  quoteEndpoints,
  type Quote,
  type QuoteRequest,
} from '@evenfare/shared/contract/quotes';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { hasErrorCode } from './api/apiErrors.ts';
import { callApi } from './api/callApi.ts';
import { queryClient } from './queryClient.ts';
import { getServerNowMs } from './serverClock.ts';

const MIN_REFETCH_INTERVAL_MS = 1000;

export interface QuoteResult {
  request: QuoteRequest;
  quote: Quote;
  /** The expired quote that `quote` replaced. */
  previousQuote: Quote | undefined;
}

export function findFareCents(
  quote: Quote | undefined,
  vehicleClassId: string
): number | undefined {
  return quote?.options.find(option => option.vehicleClassId === vehicleClassId)
    ?.fareCents;
}

function getRemainingMs(result: QuoteResult | undefined): number {
  return result ? Date.parse(result.quote.expiresAt) - getServerNowMs() : 0;
}

export function buildQuoteQuery(request: QuoteRequest | null) {
  const queryKey = ['quote', request];
  return queryOptions<QuoteResult>({
    queryKey,
    queryFn: request
      ? async () => ({
          request,
          previousQuote: queryClient.getQueryData<QuoteResult>(queryKey)?.quote,
          quote: await callApi(quoteEndpoints.createQuote, { body: request }),
        })
      : skipToken,
    // A quote books one ride, so it is never reused after it leaves the screen.
    gcTime: 0,
    staleTime: ({ state }) => (getRemainingMs(state.data) > 0 ? Infinity : 0),
    refetchInterval: ({ state }) =>
      state.status === 'success' &&
      Math.max(getRemainingMs(state.data), MIN_REFETCH_INTERVAL_MS),
  });
}

/**
 * Calls `submit` with the quote's id. If the quote has expired, it submits a new
 * one at the same fare, or returns null so the rider can review a different fare.
 */
export async function acceptQuote<Result>(
  { request, quote }: QuoteResult,
  vehicleClassId: string,
  submit: (quoteId: string) => Promise<Result>
): Promise<Result | null> {
  try {
    return await submit(quote.id);
  } catch (error) {
    if (!hasErrorCode(error, 'quote_expired')) throw error;

    const { quote: newQuote } = await queryClient.fetchQuery({
      ...buildQuoteQuery(request),
      staleTime: 0,
    });
    const newFareCents = findFareCents(newQuote, vehicleClassId);
    if (newFareCents === undefined) throw error;
    return newFareCents === findFareCents(quote, vehicleClassId)
      ? submit(newQuote.id)
      : null;
  }
}
