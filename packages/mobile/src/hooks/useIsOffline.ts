import { useConnectivityStore } from '../stores/connectivityStore.ts';

/** Whether our server is unreachable, whatever the system reports. */
export function useIsOffline(): boolean {
  return useConnectivityStore(state => state.reachability === 'offline');
}
