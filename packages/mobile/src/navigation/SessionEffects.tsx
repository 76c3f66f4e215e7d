// Runs the background work of a signed-in session. It renders nothing.
import { useEffect } from 'react';
import { usePorts } from '../context/PortsContext.ts';
import { startProfileSync } from '../services/account.ts';
import { startRiderSocket } from '../services/riderSocket.ts';
import { useSessionStore } from '../stores/sessionStore.ts';

export function SessionEffects() {
  const ports = usePorts();
  const token = useSessionStore(state => state.token);

  useEffect(
    () => (token ? startRiderSocket(ports, token) : undefined),
    [ports, token]
  );
  useEffect(() => startProfileSync(), []);

  return null;
}
