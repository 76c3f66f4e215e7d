import type { QuoteRequest } from '@evenfare/shared/contract/quotes';
import { useQuery } from '@tanstack/react-query';
import { findTripProblem } from '../../helpers/findTripProblem.ts';
import { hasErrorCode } from '../../services/api/apiErrors.ts';
import { buildQuoteQuery } from '../../services/quotes.ts';
import { useAreas } from '../useAreas.ts';

export type QuoteState = ReturnType<typeof useQuote>;

/** A quote for `request` that renews itself when it expires. null fetches nothing. */
export function useQuote(request: QuoteRequest | null) {
  const { data: areas } = useAreas();
  const localProblem = request && areas && findTripProblem(request, areas);
  const { data, error, isFetching, refetch } = useQuery(
    buildQuoteQuery(localProblem ? null : request)
  );
  const routingProblem = hasErrorCode(error, 'no_route')
    ? {
        title: 'We can’t drive this route',
        detail: error.message,
        waypointIndex: Number(error.details?.placeIndex ?? 1),
      }
    : null;

  return {
    // After a failed renewal, `data` is the expired quote.
    result: error ? undefined : data,
    problem: localProblem ?? routingProblem,
    error: isFetching ? null : error,
    refetch: () => void refetch(),
  };
}
