import { createContext, useContext } from 'react';
import type { AppPorts } from '../ports/appPorts.ts';

export const PortsContext = createContext<AppPorts | null>(null);

export function usePorts(): AppPorts {
  const ports = useContext(PortsContext);
  if (!ports) throw new Error('usePorts requires a PortsContext provider');
  return ports;
}
