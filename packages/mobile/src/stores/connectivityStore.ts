// Whether our server is reachable.
import { create } from 'zustand';

/** `unconfirmed` means that a failure was seen and a probe will decide. */
type Reachability = 'online' | 'unconfirmed' | 'offline';

export const useConnectivityStore = create<{ reachability: Reachability }>(
  () => ({ reachability: 'online' })
);

export function setReachability(reachability: Reachability): void {
  if (useConnectivityStore.getState().reachability !== reachability) {
    useConnectivityStore.setState({ reachability });
  }
}

export function reportConnectionFailure(): void {
  if (useConnectivityStore.getState().reachability === 'online') {
    setReachability('unconfirmed');
  }
}

/** Calls `listener` when the server is reachable again after being offline. */
export function addReconnectListener(listener: () => void): () => void {
  return useConnectivityStore.subscribe((_state, previousState) => {
    if (previousState.reachability === 'offline') listener();
  });
}
