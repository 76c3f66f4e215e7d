// The cache of server reads.
import { QueryClient } from '@tanstack/react-query';
import { combineCleanups } from '../helpers/combineCleanups.ts';
import { addReconnectListener } from '../stores/connectivityStore.ts';
import { isDefiniteRefusal } from './api/apiErrors.ts';
import { addForegroundListener } from './appState.ts';

const MAX_READ_RETRIES = 2;
const INITIAL_RETRY_DELAY_MS = 400;

// networkMode 'always': only a failed request proves that we are offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: (retryCount, error) =>
        retryCount < MAX_READ_RETRIES && !isDefiniteRefusal(error),
      retryDelay: retryCount => INITIAL_RETRY_DELAY_MS * 2 ** retryCount,
    },
    mutations: { networkMode: 'always' },
  },
});

function refetchStaleQueries() {
  void queryClient.refetchQueries(
    { type: 'active', stale: true },
    { cancelRefetch: false }
  );
}

export function startQueryRefetching(): () => void {
  return combineCleanups(
    addForegroundListener(refetchStaleQueries),
    addReconnectListener(refetchStaleQueries)
  );
}
