// The console's copy of the server state, refreshed every second and after each action.
import { create } from 'zustand';
import { fetchServerSnapshot, type ServerSnapshot } from './serverSnapshot.ts';

const SNAPSHOT_POLL_INTERVAL_MS = 1000;

interface ConsoleState {
  snapshot: ServerSnapshot | null;
  isServerReachable: boolean;
  actionError: string | null;
}

export const useConsoleStore = create<ConsoleState>(() => ({
  snapshot: null,
  isServerReachable: true,
  actionError: null,
}));

async function refreshSnapshot(): Promise<void> {
  try {
    useConsoleStore.setState({
      snapshot: await fetchServerSnapshot(),
      isServerReachable: true,
    });
  } catch {
    useConsoleStore.setState({ isServerReachable: false });
  }
}

export async function pollServer(): Promise<void> {
  await refreshSnapshot();
  setTimeout(() => void pollServer(), SNAPSHOT_POLL_INTERVAL_MS);
}

/** Shows the request's error, if any, and then the state that it left. */
export function trackAction(request: Promise<unknown>): void {
  useConsoleStore.setState({ actionError: null });
  void request
    .catch((error: Error) =>
      useConsoleStore.setState({ actionError: error.message })
    )
    .then(refreshSnapshot);
}
